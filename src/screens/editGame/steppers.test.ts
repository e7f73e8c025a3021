import { buildEventCounts } from '../../../test/support/builders';
import { findDecrementError, STEPPERS } from './steppers';

function findStepper(total) {
  return STEPPERS.find((stepper) => stepper.total === total);
}

test.each([
  ['goals', 'goal'],
  ['shotsOnNet', 'shotOnNet'],
  ['shotAttempts', 'shotMiss'],
  ['passesCompleted', 'passComplete'],
  ['passAttempts', 'passAttempt'],
])('%s can be lowered while a %s event exists', (total, type) => {
  const counts = buildEventCounts({ [type]: 1 })[1];

  expect(findDecrementError(findStepper(total), counts, 'Hawks')).toBeNull();
});

test.each([
  ['shotsOnNet', { goal: 1 }, 'Goals'],
  ['shotAttempts', { goal: 1 }, 'Goals'],
  ['shotAttempts', { goal: 1, shotOnNet: 1 }, 'Shots on net'],
  ['passAttempts', { passComplete: 2 }, 'Passes completed'],
])('lowering %s with only %j names %s as the total to lower first', (total, teamCounts, label) => {
  const counts = buildEventCounts(teamCounts)[1];

  expect(findDecrementError(findStepper(total), counts, 'Hawks')).toContain(`Lower ${label} first`);
});
