import { readKeyPoints, recordCounts } from '../../../test/support/analysisSteps';
import {
  BASKETBALL_SETUP,
  buildEventCounts,
  buildListing,
  buildSetup,
} from '../../../test/support/builders';
import { MINUTE } from '../../../test/support/createTestPhone';
import {
  advanceTime,
  holdPossession,
  readRecord,
  startTestGame,
} from '../../../test/support/storeSteps';
import { listIdleSpells } from '../../domain/checks/idleSpells';
import { calculateTeamFigures } from '../../domain/teams/teamFigures';
import { keepIdleTime } from '../actions/corrections/checkActions';
import { endLiveGame, endLivePeriod, pausePossession } from '../actions/live/liveActions';
import { readLiveTimestamp } from '../clock';

function buildCounters(...types) {
  return types.map((type) => ({ type, isHidden: false, sides: [1, 2] }));
}

function recordPeriod(stores, team1Counts, team2Counts, durationMs = 30 * MINUTE) {
  recordCounts(stores, 1, team1Counts);
  recordCounts(stores, 2, team2Counts);
  advanceTime(stores, durationMs);
  endLivePeriod(stores);
}

function readAfterOnePeriod(team1Counts, team2Counts, setup = {}) {
  const stores = startTestGame(setup);
  recordPeriod(stores, team1Counts, team2Counts);
  return readKeyPoints(stores);
}

describe('an edge', () => {
  test('in a count names both counts', () => {
    expect(readAfterOnePeriod({ shotOnNet: 5 }, { shotOnNet: 1 })).toEqual([
      'Hawks had five shots on net to one.',
    ]);
  });

  test('that chance could give is not reported', () => {
    expect(readAfterOnePeriod({ shotOnNet: 8 }, { shotOnNet: 5 })).toEqual([]);
  });

  test('over a side whose shots were not tracked is not reported', () => {
    expect(readAfterOnePeriod({ shotOnNet: 9 }, { goal: 1 })).toEqual([]);
  });

  test('in a percentage names both percentages', () => {
    expect(
      readAfterOnePeriod(
        { passComplete: 18, passAttempt: 2 },
        { passComplete: 15, passAttempt: 15 },
      ),
    ).toEqual(['Hawks completed 90.0% of their passes, against 50.0% for Owls.']);
  });

  test('in a percentage of fewer than 20 attempts is not reported', () => {
    expect(
      readAfterOnePeriod(
        { passComplete: 18, passAttempt: 1 },
        { passComplete: 15, passAttempt: 15 },
      ),
    ).toEqual([]);
  });

  test("uses the scoring system's words", () => {
    expect(
      readAfterOnePeriod(
        { freeThrow: 18, freeThrowMiss: 2 },
        { freeThrow: 10, freeThrowMiss: 10 },
        BASKETBALL_SETUP,
      ),
    ).toContain('Hawks made 90.0% of their free throw attempts, against 50.0% for Owls.');
  });

  test.each([
    ['corner', 'Hawks had six corners to none.'],
    ['lineoutWon', 'Hawks won six lineouts to none.'],
    ['custom:Headers', 'Hawks had six “Headers” to none.'],
  ])('in the counter %s reads "%s"', (type, expected) => {
    expect(readAfterOnePeriod({ [type]: 6 }, {}, { counters: buildCounters(type) })).toEqual([
      expected,
    ]);
  });
});

describe('possession', () => {
  function startTimedGame(team1Ms, team2Ms) {
    const stores = startTestGame();
    holdPossession(stores, 1, team1Ms);
    holdPossession(stores, 2, team2Ms);
    return stores;
  }

  function keepAllIdleTime(stores) {
    const record = readRecord(stores);
    keepIdleTime(stores, record.game.id, listIdleSpells(record, readLiveTimestamp(stores)));
  }

  test.each([
    [6, 2, ['Hawks had 75.0% possession.']],
    [5, 4, []],
    [3, 1, []],
  ])('of %i and %i minutes gives %j', (team1Minutes, team2Minutes, expected) => {
    const stores = startTimedGame(team1Minutes * MINUTE, team2Minutes * MINUTE);
    pausePossession(stores);
    keepAllIdleTime(stores);

    expect(readKeyPoints(stores)).toEqual(expected);
  });

  test.each([6, 11])('is not quoted while a check asks about %i idle minutes', (minutes) => {
    const stores = startTimedGame(minutes * MINUTE, 2 * MINUTE);
    pausePossession(stores);

    expect(readKeyPoints(stores)).toEqual([]);
  });

  test('is not quoted while the clock changes it', () => {
    const stores = startTimedGame(6 * MINUTE, 2 * MINUTE);
    keepAllIdleTime(stores);

    expect(readKeyPoints(stores)).toEqual([]);
  });
});

describe('a change between periods', () => {
  test.each([
    [1, 5, 'Hawks had five shots on net in the 2nd half, up from one in the 1st half.'],
    [5, 1, 'Hawks had five shots on net in the 1st half, then one in the 2nd half.'],
  ])('from %i to %i reads "%s"', (firstCount, secondCount, expected) => {
    const stores = startTestGame();
    recordPeriod(stores, { shotOnNet: firstCount }, { shotOnNet: 3 });
    recordPeriod(stores, { shotOnNet: secondCount }, { shotOnNet: 3 });

    expect(readKeyPoints(stores)).toEqual([expected]);
  });

  test('is not reported when the tracker stopped logging shots', () => {
    const stores = startTestGame();
    recordPeriod(stores, { shotOnNet: 5 }, { shotOnNet: 5 });
    recordPeriod(stores, { goal: 1 }, { goal: 1 });

    expect(readKeyPoints(stores)).toEqual([]);
  });

  test('is not reported when one period was much shorter', () => {
    const stores = startTestGame();
    recordPeriod(stores, { shotOnNet: 6 }, { shotOnNet: 6 });
    recordPeriod(stores, { shotOnNet: 1 }, { shotOnNet: 1 }, 5 * MINUTE);

    expect(readKeyPoints(stores)).toEqual([]);
  });

  test('is not reported while the later period is in play', () => {
    const stores = startTestGame();
    recordPeriod(stores, { shotOnNet: 6 }, { shotOnNet: 6 });
    recordCounts(stores, 1, { shotOnNet: 1 });

    expect(readKeyPoints(stores)).toEqual([]);
  });
});

describe("a difference from the team's average", () => {
  function buildFigures(gameCount, counts) {
    const listing = buildListing({ periodCounts: [buildEventCounts(counts)] });
    return calculateTeamFigures(buildSetup(), Array(gameCount).fill({ listing, side: 1 }));
  }

  test.each([
    [3, ['Hawks completed 90.0% of their passes, above their usual 68.0%.']],
    [2, []],
  ])('over %i earlier games gives %j', (gameCount, expected) => {
    const stores = startTestGame();
    recordPeriod(stores, { passComplete: 27, passAttempt: 3 }, {});
    const team1Figures = buildFigures(gameCount, { passComplete: 68, passAttempt: 32 });

    expect(readKeyPoints(stores, { team1Figures })).toEqual(expected);
  });

  test('in a count is reported at full time', () => {
    const stores = startTestGame();
    recordPeriod(stores, { shotOnNet: 1 }, {});
    recordCounts(stores, 1, { shotOnNet: 1 });
    endLiveGame(stores);

    expect(readKeyPoints(stores, { team1Figures: buildFigures(3, { shotOnNet: 8 }) })).toEqual([
      'Hawks had fewer shots on net than usual: 2, against an average of 8.0.',
    ]);
  });

  test('in a count is not reported at half-time', () => {
    const stores = startTestGame();
    recordPeriod(stores, { shotOnNet: 2 }, {});

    expect(readKeyPoints(stores, { team1Figures: buildFigures(3, { shotOnNet: 8 }) })).toEqual([]);
  });

  test('in a count is not reported when only one period tracked it', () => {
    const stores = startTestGame();
    recordPeriod(stores, { shotOnNet: 2 }, {});
    recordCounts(stores, 2, { goal: 1 });
    endLiveGame(stores);

    expect(readKeyPoints(stores, { team1Figures: buildFigures(3, { shotOnNet: 8 }) })).toEqual([]);
  });
});

test('a selected period has its own key points', () => {
  const stores = startTestGame();
  recordPeriod(stores, { shotOnNet: 5 }, { shotOnNet: 1 });
  recordPeriod(stores, { shotOnNet: 3 }, { shotOnNet: 3 });

  expect(readKeyPoints(stores, { period: 1 })).toEqual([
    'Hawks had five shots on net to one in the 1st half.',
  ]);
});

test('two findings from the same events make one key point', () => {
  expect(readAfterOnePeriod({ shotOnNet: 6, shotMiss: 6 }, { shotOnNet: 1, shotMiss: 1 })).toEqual([
    'Hawks had 12 shot attempts to two.',
  ]);
});

test('only the three largest effects are kept, largest first', () => {
  const counters = buildCounters('corner', 'foul', 'yellowCard', 'tackle');

  expect(
    readAfterOnePeriod({ corner: 5, foul: 9, yellowCard: 3 }, { tackle: 7 }, { counters }),
  ).toEqual([
    'Hawks had nine fouls to none.',
    'Owls had seven tackles to none.',
    'Hawks had five corners to none.',
  ]);
});
