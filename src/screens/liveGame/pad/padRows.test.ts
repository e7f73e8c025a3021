import { BUTTON_LAYOUTS } from '../../../domain/game/game';
import { createCounters } from '../../../domain/setup/gameCounters';
import { SCORING_SYSTEMS } from '../../../domain/sports/scoringSystems';
import { listOpponentTypes, listPadRows } from './padRows';

const COUNTER_TYPES = ['corner', 'foul', 'yellowCard', 'redCard'];

function listRowTypes(scoringSystemId, buttonLayout, counterCount = 0) {
  const counters = createCounters(COUNTER_TYPES.slice(0, counterCount), { buttonLayout });
  return listPadRows({ scoringSystemId, buttonLayout, counters }).map(({ types }) => types);
}

describe.each(SCORING_SYSTEMS)('$name', (system) => {
  test('never has more than five rows', () => {
    const rowCounts = BUTTON_LAYOUTS.flatMap((layout) =>
      [0, 1, 2, 3, 4].map((counterCount) => listRowTypes(system.id, layout, counterCount).length),
    );

    expect(Math.max(...rowCounts)).toBeLessThanOrEqual(5);
  });

  test.each(['oneTeam', 'bothTeams', 'myTeam'])('has every button once in %s', (layout) => {
    const expectedTypes = [...system.events.map(({ type }) => type), ...COUNTER_TYPES];

    expect(listRowTypes(system.id, layout, 4).flat().sort()).toEqual(expectedTypes.sort());
  });
});

test('Shots only leaves out the passes', () => {
  expect(listRowTypes('netball', 'shotsOnly')).toEqual([['shotMiss'], ['goal']]);
});

test('a column pairs its buttons when counters take its rows', () => {
  expect(listRowTypes('goals', 'bothTeams', 4)).toEqual([
    ['yellowCard', 'redCard'],
    ['corner', 'foul'],
    ['goal'],
    ['shotMiss', 'shotOnNet'],
    ['passAttempt', 'passComplete'],
  ]);
});

test('a hidden counter has no button', () => {
  const counters = [{ type: 'corner', isHidden: true, sides: [1, 2] }];

  const rows = listPadRows({ scoringSystemId: 'goals', buttonLayout: 'oneTeam', counters });

  expect(rows.flatMap(({ types }) => types)).not.toContain('corner');
});

test('team 2 has only the scoring buttons in My team', () => {
  const types = listOpponentTypes({ scoringSystemId: 'basketball' });

  expect(types).toEqual(['twoPointer', 'threePointer', 'freeThrow']);
});
