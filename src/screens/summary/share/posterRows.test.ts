import { selectPosterRows } from './posterRows';

const ROWS = ['percentage', 'count', 'count', 'count', 'percentage'].map((unit) => ({
  metric: { unit },
}));

test.each([
  [5, [0, 1, 2, 3, 4]],
  [4, [0, 1, 2, 4]],
  [3, [0, 1, 4]],
  [-1, []],
])('a limit of %i keeps the rows %j', (maxCount, expectedIndexes) => {
  expect(selectPosterRows(ROWS, maxCount).map((row) => ROWS.indexOf(row))).toEqual(expectedIndexes);
});
