import { calculateTeamTotals, getPointsByType } from '../../../../test/support/sportCases';
import { NETBALL } from './netball';

test('the released point values are unchanged', () => {
  expect(getPointsByType(NETBALL)).toEqual({
    goal: 1,
    shotMiss: 0,
    passComplete: 0,
    passAttempt: 0,
  });
});

test('12 goals and 8 misses are 60%', () => {
  const totals = calculateTeamTotals(NETBALL, { goal: 12, shotMiss: 8 });

  expect(totals).toMatchObject({ shootingPct: 60 });
});

test('there is no Save %', () => {
  const totals = calculateTeamTotals(NETBALL, {}, { goal: 12, shotMiss: 8 });

  expect(totals).not.toHaveProperty('savePct');
});
