import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../support/createTestPhone';
import { dumpDatabase } from '../support/databaseProbes';
import { givePossession, pressStat, renderLiveGame, UNDO } from '../support/gameSteps';
import { readBothSides, readText } from '../support/readScreen';
import {
  advanceTimers,
  getControl,
  pressControl,
  pressControls,
  renderApp,
} from '../support/renderApp';
import { renderRunningGame, renderUnfinishedGame } from './support/seedGames';

describe('before any team has had possession', () => {
  beforeEach(async () => {
    await renderUnfinishedGame();
  });

  test('both shares are a dash', () => {
    expect(readBothSides('live.possessionPct')).toEqual(['—', '—']);
  });

  test('Pause and Resume are disabled', () => {
    expect(getControl(/^(Pause|Resume)$/)).toBeDisabled();
  });
});

test('5 s against 75 s is 6.3% against 93.7%', async () => {
  await renderRunningGame(5 * SECOND);

  await givePossession('Owls');
  await advanceTimers(75 * SECOND);

  expect(readBothSides('live.possessionPct')).toEqual(['6.3%', '93.7%']);
});

test('a time is rounded down and its minutes run past 59', async () => {
  await renderRunningGame(61 * MINUTE + 18_999);

  expect(readText('live.clock.1')).toBe('61:18');
});

test('tapping the team in possession saves nothing', async () => {
  const phone = await renderRunningGame(5 * SECOND);
  const previousRows = dumpDatabase(phone.database);

  await pressControl('Hawks, In possession');

  expect(dumpDatabase(phone.database)).toEqual(previousRows);
  expect(phone.haptics.playPattern).not.toHaveBeenCalled();
});

test.each([
  { teamName: 'Hawks', expectedClocks: ['0:08', '0:00'] },
  { teamName: 'Owls', expectedClocks: ['0:05', '0:03'] },
])('during a pause, tapping $teamName starts its clock', async ({ teamName, expectedClocks }) => {
  await renderRunningGame(5 * SECOND);
  await pressControl('Pause');

  await givePossession(teamName);
  await advanceTimers(3 * SECOND);

  expect(readBothSides('live.clock')).toEqual(expectedClocks);
});

describe('automatic possession', () => {
  test('is off by default', async () => {
    await renderApp();

    await pressControls(['New Game', 'Both teams']);

    expect(getControl(/^Automatic possession/)).not.toBeChecked();
  });

  test.each(['One team', 'Shots only'])('is not offered with %s', async (layout) => {
    await renderApp();

    await pressControls(['New Game', layout]);

    expect(screen.queryByLabelText(/^Automatic possession/)).toBeNull();
  });

  test('can be switched on in New Game', async () => {
    await renderLiveGame({ choices: ['Both teams', /^Automatic possession/] });

    await pressStat('Owls Pass complete');

    expect(getControl('Owls, In possession')).toBeChecked();
  });

  describe('switched on in the game menu, after 10 s of Hawks possession', () => {
    beforeEach(async () => {
      await renderRunningGame(10 * SECOND);
      await pressControls(['Game menu', 'Both teams', /^Automatic possession/, 'Close']);
    });

    test('an incomplete Owls pass moves the clock to Owls', async () => {
      await pressStat('Owls Pass attempt');
      await advanceTimers(4 * SECOND);

      expect(readBothSides('live.clock')).toEqual(['0:10', '0:04']);
    });

    test('an Owls shot leaves possession with Hawks', async () => {
      await pressStat('Owls Shot on net');

      expect(getControl('Hawks, In possession')).toBeChecked();
    });

    test('undoing the pass returns its time and the possession to Hawks', async () => {
      await pressStat('Owls Pass complete');
      await advanceTimers(4 * SECOND);

      await pressControl(UNDO);
      await advanceTimers(SECOND);

      expect(readBothSides('live.clock')).toEqual(['0:15', '0:00']);
    });

    test('undoing the pass after a pause also returns its time to Hawks', async () => {
      await pressStat('Owls Pass complete');
      await advanceTimers(4 * SECOND);

      await pressControls(['Pause', UNDO]);

      expect(readBothSides('live.clock')).toEqual(['0:14', '0:00']);
    });

    test('it stops applying in the One team layout', async () => {
      await pressControls(['Game menu', 'One team', 'Close', 'Owls']);

      await pressStat('Owls Pass complete');

      expect(getControl('Hawks, In possession')).toBeChecked();
    });
  });
});
