import { buildEventCounts, buildListing } from '../../../../test/support/builders';
import { getPointsByType } from '../../../../test/support/sportCases';
import { getScore } from '../../game/score';
import { VOLLEYBALL } from './volleyball';

test('the released point values are unchanged', () => {
  expect(getPointsByType(VOLLEYBALL)).toEqual({ point: 1, kill: 1, ace: 1, blockPoint: 1 });
});

test('25–23, 10–25, 15–13 is won 2–1, despite fewer points', () => {
  const periodCounts = [
    [25, 23],
    [10, 25],
    [15, 13],
  ].map(([first, second]) => buildEventCounts({ point: first }, { point: second }));

  expect(getScore(buildListing({ scoringSystemId: VOLLEYBALL.id, periodCounts }))).toEqual({
    1: 2,
    2: 1,
  });
});
