import { calculateTeamTotals, getPointsByType } from '../../../../test/support/sportCases';
import { ULTIMATE } from './ultimate';

test('the released point values are unchanged', () => {
  expect(getPointsByType(ULTIMATE)).toEqual({ goal: 1, passComplete: 0, passAttempt: 0 });
});

test('18 completions and 2 turnovers are 90%', () => {
  const totals = calculateTeamTotals(ULTIMATE, { passComplete: 18, passAttempt: 2 });

  expect(totals).toMatchObject({ passPct: 90 });
});
