import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../support/createTestPhone';
import { pressStat } from '../support/gameSteps';
import { getFocusedFieldLabel, readBothSides } from '../support/readScreen';
import {
  advanceTimers,
  enterText,
  getControl,
  pressControl,
  pressControls,
  pressReturnKey,
} from '../support/renderApp';
import { listRows, renderTimeline, TWO_HALVES } from './support/correctionScreens';
import { holdPossession, renderRunningGame } from './support/seedGames';

describe('a closed possession', () => {
  beforeEach(async () => {
    await renderTimeline(TWO_HALVES);
    await pressControls(['Possession', 'Possession, Hawks, 0:00, 0:10']);
  });

  test('is given to the other team', async () => {
    await pressControls(['Owls', 'Done', 'Stats']);

    expect(readBothSides('summary.possessionTime')).toEqual(['0:20', '0:40']);
  });

  test('is removed', async () => {
    await pressControls(['Remove', 'Stats']);

    expect(readBothSides('summary.possessionTime')).toEqual(['0:20', '0:30']);
  });

  test('moves the focus from Minutes to Seconds on Return', async () => {
    await pressReturnKey('Minutes');

    expect(getFocusedFieldLabel()).toBe('Seconds');
  });

  test.each([
    { seconds: '11', message: /Enter 0:10 or less. The next possession starts then/ },
    { seconds: '1.5', message: /whole minutes and seconds/ },
    { seconds: '-1', message: /whole minutes and seconds/ },
  ])('rejects a length of $seconds seconds', async ({ seconds, message }) => {
    await enterText('Seconds', seconds);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getControl('Done')).toBeDisabled();
  });
});

test('shortening a clock left running through a 10-minute half-time restores the split', async () => {
  await renderTimeline([
    holdPossession(1, 2 * MINUTE),
    holdPossession(2, MINUTE + 10 * MINUTE),
    holdPossession(1, MINUTE),
  ]);
  await pressControls(['Possession', /^Possession, Owls/]);

  await enterText('Minutes', '1');
  await pressControls(['Done', 'Stats']);

  expect(readBothSides('summary.possessionPct')).toEqual(['75.0%', '25.0%']);
});

describe('during a game', () => {
  beforeEach(async () => {
    await renderRunningGame(10 * SECOND);
  });

  test('the running possession keeps counting', async () => {
    await pressControls(['Summary', 'Timeline', 'Possession']);

    await advanceTimers(5 * SECOND);

    expect(listRows()).toEqual(['Possession, Hawks, 0:00, 0:15, still running']);
  });

  test('the running possession can be paused and corrected', async () => {
    await pressControls([
      'Summary',
      'Timeline',
      'Possession',
      /still running/,
      'Pause and correct',
    ]);

    await enterText('Seconds', '4');
    await pressControl('Done');

    expect(listRows()).toEqual(['Possession, Hawks, 0:00, 0:04']);
  });

  test('Live Game shows a corrected goal at once', async () => {
    await pressStat('Hawks Goal');

    await pressControls(['Summary', 'Timeline', /^Goal,/, 'Owls', 'Done', 'Back to game']);

    expect(readBothSides('live.score')).toEqual(['0', '1']);
  });

  test('Resume continues for the team to which the last possession was reassigned', async () => {
    await pressControls(['Pause', 'Summary', 'Timeline', 'Possession', /^Possession, Hawks/]);

    await pressControls(['Owls', 'Done', 'Back to game', 'Resume']);
    await advanceTimers(5 * SECOND);

    expect(readBothSides('live.clock')).toEqual(['0:00', '0:15']);
  });
});
