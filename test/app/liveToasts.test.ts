import { fireEvent, screen } from '@testing-library/react-native';
import { addPlayer } from '../../src/state/actions/teams/rosterActions';
import { MINUTE, SECOND } from '../support/createTestPhone';
import { givePossession, pressStat } from '../support/gameSteps';
import { readBothSides, readText } from '../support/readScreen';
import { advanceTimers, pressControl, runAction } from '../support/renderApp';
import {
  holdPossession,
  logEvents,
  renderRunningGame,
  renderUnfinishedGame,
  renderWithGames,
} from './support/seedGames';

const VOLLEYBALL = {
  scoringSystemId: 'volleyball',
  regulationPeriodCount: 3,
  buttonLayout: 'bothTeams',
};

describe('the Who? action after a goal', () => {
  beforeEach(async () => {
    await renderRunningGame();
    await pressStat('Hawks Goal');
  });

  test('lasts 8 seconds', async () => {
    await advanceTimers(8 * SECOND - 1);
    expect(readText('toast.action')).toBe('Who?');

    await advanceTimers(1);
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('stays through a change of possession and a pass', async () => {
    await givePossession('Owls');
    await pressStat('Owls Pass complete');

    expect(readText('toast.message')).toBe('Hawks Goal');
  });

  test('is withdrawn by a shot', async () => {
    await pressStat('Hawks Shot (miss)');

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('is replaced by the status badge when it is dismissed', async () => {
    await pressControl(/^Dismiss/);

    expect(screen.getByTestId('live.status')).toBeOnTheScreen();
  });
});

test('idle time is offered before Who?', async () => {
  const steps = [holdPossession(2, MINUTE), holdPossession(1, 5 * MINUTE)];
  await renderWithGames([{ steps, isFinished: false }]);

  await pressStat('Hawks Goal');

  expect(readText('toast.action')).toBe('Remove it');
});

describe('the 25th point of a set', () => {
  beforeEach(async () => {
    const addHawksPlayer = (stores) => addPlayer(stores, 'Hawks', { shirtNumber: '7', name: null });
    await renderUnfinishedGame({
      ...VOLLEYBALL,
      steps: [addHawksPlayer, logEvents(1, 'point', 24)],
    });
    await pressStat('Hawks Kill');
  });

  test('offers End set before Who?', () => {
    expect(readText('toast.action')).toBe('End set');
  });

  test('does not end the set by itself', async () => {
    await advanceTimers(MINUTE);

    await pressStat('Hawks Point');

    expect(readBothSides('live.score')).toEqual(['26', '0']);
  });

  test.each(['toast.action', 'live.endPeriod'])(
    'can still end the set through %s after a point of the next one',
    async (testID) => {
      await advanceTimers(MINUTE);
      await pressStat('Owls Point');

      await runAction(() => fireEvent.press(screen.getByTestId(testID)));
      await pressControl('At 25–0');

      expect(readText('live.endedSets')).toBe('25–0');
      expect(readBothSides('live.score')).toEqual(['0', '1']);
    },
  );

  test('withdraws its offer when the set is ended from the bottom bar', async () => {
    await runAction(() => fireEvent.press(screen.getByTestId('live.endPeriod')));

    await pressControl('End set 1');

    expect(screen.queryByTestId('toast')).toBeNull();
  });
});
