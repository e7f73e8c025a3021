import { buildSetup } from '../../../test/support/builders';
import { getMetric } from './metrics';
import { getBarFractions, getLeadingSide } from './metricValues';

test.each([
  ['goals', 1, 2, 2],
  ['goals', 2, 2, null],
  ['shotsMissed', 5, 1, null],
  ['passPct', 80, null, null],
  ['possessionMs', 30_900, 30_100, null],
])('for %s at %p against %p the leader is %p', (key, team1Value, team2Value, expected) => {
  expect(getLeadingSide(getMetric(buildSetup(), key), { 1: team1Value, 2: team2Value })).toBe(
    expected,
  );
});

test.each([
  ['goals', 3, 1, { 1: 0.75, 2: 0.25 }],
  ['goals', 0, 0, { 1: 0, 2: 0 }],
  ['passPct', 80, null, { 1: 0.8, 2: 0 }],
])('for %s at %p against %p the bars are %j', (key, team1Value, team2Value, expected) => {
  expect(getBarFractions(getMetric(buildSetup(), key), { 1: team1Value, 2: team2Value })).toEqual(
    expected,
  );
});
