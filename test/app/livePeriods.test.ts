import { HOUR, MINUTE, SECOND } from '../support/createTestPhone';
import { endFirstHalf, endGame, givePossession, pressStat } from '../support/gameSteps';
import { listVisibleScreens, readBothSides, readText } from '../support/readScreen';
import { advanceTimers, getControl, pressControl, pressControls } from '../support/renderApp';
import {
  advanceClock,
  END_PERIOD,
  logEvents,
  renderRunningGame,
  renderSummary,
  renderUnfinishedGame,
} from './support/seedGames';

/** Returns the steps that start and end `periodCount` periods. */
function completePeriods(periodCount) {
  return Array.from({ length: periodCount }, () => [logEvents(1, 'shotMiss'), END_PERIOD]).flat();
}

describe('the status badge', () => {
  test.each([
    { regulationPeriodCount: 2, endedCount: 0, expectedStatus: 'Start 1st half' },
    { regulationPeriodCount: 2, endedCount: 2, expectedStatus: 'Start overtime' },
    { regulationPeriodCount: 4, endedCount: 1, expectedStatus: 'Start 2nd quarter' },
  ])(
    'reads $expectedStatus after $endedCount of $regulationPeriodCount periods',
    async ({ regulationPeriodCount, endedCount, expectedStatus }) => {
      await renderUnfinishedGame({ regulationPeriodCount, steps: completePeriods(endedCount) });

      expect(readText('live.status')).toBe(expectedStatus);
    },
  );

  test('starts the period and no possession clock', async () => {
    await renderUnfinishedGame();

    await pressControl('Start 1st half');
    await advanceTimers(5 * SECOND);

    expect(readText('live.status')).toBe('1st half · 0:05');
    expect(readBothSides('live.clock')).toEqual(['0:00', '0:00']);
  });

  test('shows match point and no time in a set', async () => {
    const steps = [logEvents(1, 'point', 25), END_PERIOD, logEvents(1, 'point', 24)];

    await renderUnfinishedGame({ scoringSystemId: 'volleyball', regulationPeriodCount: 3, steps });

    expect(readText('live.status')).toBe('Set 2 · Match point');
  });

  test('drops its time 6 hours after the last tap', async () => {
    await renderUnfinishedGame({ steps: [logEvents(1, 'goal'), advanceClock(6 * HOUR - SECOND)] });

    await advanceTimers(SECOND);

    expect(readText('live.status')).toBe('1st half');
  });

  test('counts from the first tap, without possession', async () => {
    await renderUnfinishedGame();
    await advanceTimers(5 * MINUTE);

    await pressStat('Hawks Shot (miss)');
    await advanceTimers(65 * SECOND);

    expect(readText('live.status')).toBe('1st half · 1:05');
  });

  test('reads Paused after Pause', async () => {
    await renderRunningGame();

    await pressControl('Pause');

    expect(readText('live.status')).toContain('Paused');
  });

  test('includes stoppages in the elapsed time', async () => {
    await renderRunningGame(10 * SECOND);
    await pressControl('Pause');
    await advanceTimers(20 * SECOND);

    await pressControl('Resume');

    expect(readText('live.status')).toBe('1st half · 0:30');
  });

  test('does not read Paused in a reopened game that never tracked possession', async () => {
    await renderSummary({ steps: [logEvents(1, 'goal'), advanceClock(MINUTE)] });

    await pressControl('Reopen');

    expect(readText('live.status')).toBe('1st half · 1:00');
  });
});

describe('the period action', () => {
  test.each([
    { regulationPeriodCount: 1, expectedLabel: 'Overtime' },
    { regulationPeriodCount: 2, expectedLabel: 'End half' },
    { regulationPeriodCount: 3, expectedLabel: 'End period' },
    { regulationPeriodCount: 4, expectedLabel: 'End quarter' },
  ])(
    'is an enabled "$expectedLabel" before the first of $regulationPeriodCount periods starts',
    async ({ regulationPeriodCount, expectedLabel }) => {
      await renderUnfinishedGame({ regulationPeriodCount });

      expect(getControl(expectedLabel)).toBeEnabled();
    },
  );

  test('leaves the clock running when cancelled', async () => {
    await renderRunningGame();

    await pressControls(['End half', 'Cancel']);

    expect(getControl('Hawks, In possession')).toBeChecked();
  });

  test('opens Summary for the period that ended', async () => {
    await renderRunningGame();

    await pressControls(['End half', 'End 1st half']);

    expect(listVisibleScreens()).toEqual(['summary']);
  });
});

describe('after a 10-minute half-time', () => {
  beforeEach(async () => {
    await renderRunningGame(30 * SECOND);
    await endFirstHalf();
    await advanceTimers(10 * MINUTE);
  });

  test('the clocks have not moved', () => {
    expect(readBothSides('live.clock')).toEqual(['0:30', '0:00']);
  });

  test('no team has possession to resume', () => {
    expect(getControl(/^(Pause|Resume)$/)).toBeDisabled();
  });

  test('the 2nd half counts from its first tap', async () => {
    await givePossession('Owls');
    await advanceTimers(10 * SECOND);

    expect(readText('live.status')).toBe('2nd half · 0:10');
  });

  test('"Not yet" takes back a stray possession tap', async () => {
    await givePossession('Owls');
    await advanceTimers(3 * SECOND);

    await pressControl('Not yet');

    expect(readText('live.status')).toBe('Start 2nd half');
    expect(readBothSides('live.clock')).toEqual(['0:30', '0:00']);
  });
});

describe('overtime', () => {
  test.each([
    { endedCount: 1, expectedStatus: 'Overtime · 0:00' },
    { endedCount: 2, expectedStatus: 'Overtime 2 · 0:00' },
  ])('starts at the next tap as "$expectedStatus"', async ({ endedCount, expectedStatus }) => {
    await renderUnfinishedGame({ steps: [...completePeriods(endedCount), logEvents(1, 'goal')] });

    await pressControls(['Overtime', 'Go to overtime', 'Back to game']);
    await pressStat('Hawks Shot (miss)');

    expect(readText('live.status')).toBe(expectedStatus);
  });

  test('is not offered in the 12th period', async () => {
    await renderUnfinishedGame({ steps: [...completePeriods(11), logEvents(1, 'goal')] });

    expect(readText('live.status')).toContain('Overtime 10');
    expect(getControl('Overtime')).toBeDisabled();
  });
});

describe('End Game', () => {
  test('leaves the clock running when cancelled', async () => {
    await renderRunningGame();

    await pressControls(['End Game', 'Cancel']);

    expect(getControl('Hawks, In possession')).toBeChecked();
  });

  test('stops the clock', async () => {
    await renderRunningGame(30 * SECOND);

    await endGame();
    await advanceTimers(MINUTE);

    expect(readBothSides('summary.possessionTime')).toEqual(['0:30', '0:00']);
  });
});
