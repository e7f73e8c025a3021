import { buildTrackedListing } from '../../../test/support/builders';
import { getMetric } from './metrics';
import { calculateTotals } from './totals';
import { getTrackedValues, getTracking, listHeadlineMetrics } from './tracking';

function readGroup(group, ...gameArguments) {
  const tracking = getTracking(buildTrackedListing(...gameArguments));
  return [tracking[1][group], tracking[2][group]];
}

function readValues(key, ...gameArguments) {
  const game = buildTrackedListing(...gameArguments);
  const totals = calculateTotals(game, game.periodCounts[0], game.possessionMs);
  return Object.values(getTrackedValues(getMetric(game, key), totals, getTracking(game)));
}

describe('shots', () => {
  test.each(['shotOnNet', 'shotMiss'])('are tracked for a side with a %s', (type) => {
    expect(readGroup('shots', { [type]: 1 }, {})).toEqual([true, false]);
  });

  test('are not tracked when only goals were logged', () => {
    expect(readGroup('shots', { goal: 3 }, { goal: 1 })).toEqual([false, false]);
  });

  test('are not tracked when only goals and passes were logged', () => {
    expect(readGroup('shots', { goal: 1, passComplete: 1 }, { passComplete: 1 })).toEqual([
      false,
      false,
    ]);
  });

  test.each([
    ['a completed pass', 'oneTeam', { goal: 1, passComplete: 1 }, true],
    ['an incomplete pass', 'oneTeam', { passAttempt: 1 }, true],
    ['no score', 'bothTeams', {}, true],
    ['no score', 'shotsOnly', {}, true],
    ['no score', 'oneTeam', {}, false],
    ['no score', 'myTeam', {}, false],
    ['only a goal', 'bothTeams', { goal: 1 }, false],
    ['only an own goal', 'bothTeams', { ownGoal: 1 }, true],
  ])(
    'of a side with %s in the %s layout, whose opponent has a saved shot',
    (_description, buttonLayout, counts, expected) => {
      expect(readGroup('shots', { shotOnNet: 1 }, counts, { buttonLayout })[1]).toBe(expected);
    },
  );

  test.each([
    [true, 'oneTeam'],
    [false, 'bothTeams'],
  ])('follow the game check answer %p against the %s layout', (answer, buttonLayout) => {
    const checkAnswers = { areShotsTracked: { 1: null, 2: answer } };

    expect(readGroup('shots', { shotMiss: 5 }, {}, { buttonLayout, checkAnswers })[1]).toBe(answer);
  });
});

describe('misses', () => {
  test('are not tracked when neither side has one', () => {
    expect(readGroup('misses', { shotOnNet: 1 }, { shotOnNet: 1 })).toEqual([false, false]);
  });

  test('are tracked for both sides when either has one', () => {
    expect(readGroup('misses', { shotOnNet: 1 }, { shotMiss: 1 })).toEqual([true, true]);
  });

  test('are not tracked for a side whose shots are not', () => {
    expect(readGroup('misses', { shotMiss: 1 }, { goal: 1 })).toEqual([true, false]);
  });
});

describe('passes', () => {
  test('are tracked for a side with a pass', () => {
    expect(readGroup('passes', { passComplete: 1 }, {})).toEqual([true, false]);
  });

  test('have no percentage without an incomplete pass', () => {
    expect(readValues('passPct', { passComplete: 2 }, { passComplete: 1 })).toEqual([null, null]);
  });

  test('have a percentage once either side has an incomplete pass', () => {
    expect(readValues('passPct', { passComplete: 2 }, { passAttempt: 1 })).toEqual([100, 0]);
  });
});

describe('possession', () => {
  test.each([
    [{ 1: 1, 2: 1 }, true],
    [{ 1: 60_000, 2: 0 }, false],
    [{ 1: 0, 2: 0 }, false],
  ])('with the times %j is tracked: %p', (possessionMs, expected) => {
    expect(readGroup('possession', {}, {}, { possessionMs })).toEqual([expected, expected]);
  });

  test('is not tracked while a long idle spell is unanswered', () => {
    const overrides = { possessionMs: { 1: 1, 2: 1 }, hasLongIdleSpell: true };

    expect(readGroup('possession', {}, {}, overrides)).toEqual([false, false]);
  });
});

describe('shooting in a system without saves', () => {
  const scoringSystemId = 'basketball';

  test('has no percentage when only scores were logged', () => {
    const overrides = { scoringSystemId, buttonLayout: 'bothTeams' };

    expect(readValues('fieldGoalPct', { twoPointer: 1 }, { twoPointer: 1 }, overrides)).toEqual([
      null,
      null,
    ]);
  });

  test.each([
    ['bothTeams', 100],
    ['oneTeam', null],
    ['myTeam', null],
  ])('in the %s layout gives a side without a miss %p', (buttonLayout, expected) => {
    const values = readValues(
      'fieldGoalPct',
      { twoPointer: 1, twoPointerMiss: 1 },
      { twoPointer: 1 },
      { scoringSystemId, buttonLayout },
    );

    expect(values).toEqual([50, expected]);
  });

  test('in the shotsOnly layout tracks a side without a miss', () => {
    const overrides = { scoringSystemId: 'netball', buttonLayout: 'shotsOnly' };

    expect(readValues('shootingPct', { shotMiss: 1 }, { goal: 1 }, overrides)).toEqual([0, 100]);
  });
});

describe('a counter', () => {
  function readCorners(sides, team2Counts) {
    const counters = [{ type: 'corner', isHidden: false, sides }];
    return readValues('corner', { corner: 2 }, team2Counts, { counters });
  }

  test('is 0 for a side that had its button', () => {
    expect(readCorners([1, 2], {})).toEqual([2, 0]);
  });

  test('is not tracked for a side that never had its button', () => {
    expect(readCorners([1], {})).toEqual([2, null]);
  });

  test('is tracked for a side that got an event from a correction', () => {
    expect(readCorners([1], { corner: 1 })).toEqual([2, 1]);
  });
});

test('kinds of point are tracked only for a side that has one', () => {
  const overrides = { scoringSystemId: 'volleyball' };

  expect(readValues('ace', { kill: 1 }, { point: 1 }, overrides)).toEqual([0, null]);
});

test("Save % needs the opponent's shots", () => {
  expect(readValues('savePct', { goal: 1, shotOnNet: 3 }, { goal: 2 })).toEqual([null, 75]);
});

test.each([
  ['only goals', { goal: 3 }, []],
  ["one side's saved shots", { shotOnNet: 1 }, ['shotsOnNet']],
])('the headline metrics of a game with %s', (_description, counts, expectedKeys) => {
  const game = buildTrackedListing(counts, { goal: 1 });

  expect(listHeadlineMetrics(game, getTracking(game)).map(({ key }) => key)).toEqual(expectedKeys);
});
