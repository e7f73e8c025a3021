import { getEventDefinition } from '../../../domain/sports/eventDefinitions';
import { getScoringSystem, SCORING_SYSTEMS } from '../../../domain/sports/scoringSystems';
import { getButtonMetrics, getStatButtonValues } from './statButtonValues';

function getValues(scoringSystemId, type, counts) {
  const game = { scoringSystemId, counters: [] };
  const definition = getEventDefinition(getScoringSystem(game), type);
  return getStatButtonValues(getButtonMetrics(game, definition), counts);
}

test('a percentage with nothing to divide by is a lone dash', () => {
  expect(getValues('goals', 'goal', {}).detail).toBe('—');
});

test('a detail can hold several metrics', () => {
  const counts = { conversion: 2, penaltyGoal: 1, kickMiss: 1 };

  expect(getValues('rugbyUnion', 'kickMiss', counts).detail).toBe('3 of 4 kicked');
});

test('an own goal counts on the Goal button but not in its percentage', () => {
  expect(getValues('goals', 'goal', { ownGoal: 1 })).toEqual({ count: 1, detail: '—' });
});

describe.each(SCORING_SYSTEMS)('after one tap, each button of $name', ({ id, events }) => {
  const values = events.map(({ type }) => getValues(id, type, { [type]: 1 }));

  test('shows a count of 1', () => {
    expect(values.filter(({ count }) => count !== 1)).toEqual([]);
  });

  test('has no placeholder left in its detail', () => {
    expect(values.filter(({ detail }) => detail?.includes('{'))).toEqual([]);
  });
});
