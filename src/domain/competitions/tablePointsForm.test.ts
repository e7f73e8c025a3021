import { findTablePointsError, parseTablePoints } from './tablePointsForm';

const FORM = { win: '3', draw: '1', loss: '0', overtimeWin: '', overtimeLoss: '0' };

test('a blank overtime field is null, and a typed 0 is 0', () => {
  expect(parseTablePoints(FORM)).toEqual({
    win: 3,
    draw: 1,
    loss: 0,
    overtimeWin: null,
    overtimeLoss: 0,
  });
});

test.each(['', '-1', '1.5', '100', '1e1', 'x'])('"%s" points for a win is rejected', (win) => {
  const form = { ...FORM, win };

  expect(findTablePointsError(form, 'win')).toBe('Enter a whole number from 0 to 99.');
  expect(parseTablePoints(form)).toBeNull();
});
