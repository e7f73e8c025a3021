import { buildEventCounts, buildGame } from '../../../test/support/builders';
import { getSetPointLabel, getSetStatus } from './sets';

/** `setScores` reads "25-23 10-8", and its last set is in play. */
function buildMatch(setScores, regulationPeriodCount = 3) {
  const periodCounts = setScores
    .split(' ')
    .map((score) => buildEventCounts(...score.split('-').map((text) => ({ point: Number(text) }))));
  return buildGame({
    scoringSystemId: 'volleyball',
    regulationPeriodCount,
    periodCounts,
    currentPeriod: periodCounts.length,
  });
}

test.each([
  ['23-10', null],
  ['24-23', 'Set point'],
  ['24-24', null],
  ['26-27', 'Set point'],
  ['25-23', null],
  ['25-23 24-20', 'Match point'],
  ['25-23 20-24', 'Set point'],
  ['25-23 10-25 14-11', 'Match point'],
])('the label at %s is %s', (setScores, expectedLabel) => {
  expect(getSetPointLabel(buildMatch(setScores))).toBe(expectedLabel);
});

test('a set is won at 25 points and two clear', () => {
  expect(getSetStatus(buildMatch('23-25'))).toEqual({ side: 2, isWon: true, decidesMatch: false });
});

test('the deciding set is won at 15', () => {
  const status = getSetStatus(buildMatch('25-23 10-25 15-13'));

  expect(status).toEqual({ side: 1, isWon: true, decidesMatch: true });
});

test('the third set of five is not won at 15', () => {
  expect(getSetStatus(buildMatch('25-23 10-25 15-13', 5))).toBeNull();
});

test('a game that is not played in sets has no set status', () => {
  expect(getSetStatus(buildGame({ periodCounts: [buildEventCounts({ goal: 25 })] }))).toBeNull();
});
