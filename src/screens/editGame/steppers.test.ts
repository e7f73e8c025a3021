import { SCORING_SYSTEMS } from '../../domain/sports/scoringSystems';
import { GOALS } from '../../domain/sports/systems/goals';
import { POINTS } from '../../domain/sports/systems/points';
import { findDecrementError, listSteppers } from './steppers';

const STEPPERS = listSteppers(GOALS, []);

function findError(key, counts) {
  const stepper = STEPPERS.find((candidate) => candidate.key === key);
  return findDecrementError(STEPPERS, stepper, counts, 'Hawks');
}

test.each(SCORING_SYSTEMS)('each button of $name has a stepper whose total counts it', (system) => {
  const steppers = listSteppers(system, []).filter(({ type, countedTypes }) =>
    countedTypes.includes(type),
  );

  expect(steppers.map(({ type }) => type)).toEqual(system.events.map(({ type }) => type));
});

test('counters follow the steppers of the system', () => {
  const labels = listSteppers(POINTS, ['foul', 'custom:Lobs']).map(({ label }) => label);

  expect(labels).toEqual(['1-pointers', '2-pointers', '3-pointers', 'Fouls', 'Lobs']);
});

test.each([
  ['goals', { ownGoal: 1 }],
  ['shotsOnNet', { goal: 1, shotOnNet: 1 }],
  ['shotAttempts', { shotMiss: 1 }],
  ['passAttempts', {}],
])('%s with %j has no error', (key, counts) => {
  expect(findError(key, counts)).toBeNull();
});

test.each([
  ['shotsOnNet', { goal: 1 }, 'Goals'],
  ['shotsOnNet', { emptyNetGoal: 1, ownGoal: 1 }, 'Goals'],
  ['shotAttempts', { goal: 1 }, 'Goals'],
  ['shotAttempts', { goal: 1, shotOnNet: 1 }, 'Shots on net'],
  ['shotAttempts', { ownGoal: 1, shotOnNet: 1 }, 'Shots on net'],
  ['passAttempts', { passComplete: 2 }, 'Passes completed'],
])('lowering %s with only %j names %s as the total to lower first', (key, counts, label) => {
  expect(findError(key, counts)).toContain(`Lower ${label} first`);
});
