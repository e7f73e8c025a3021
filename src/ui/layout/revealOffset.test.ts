import { getRevealOffset } from './revealOffset';

const FIELD = { top: 300, height: 50 };

test('a visible field causes no scroll', () => {
  expect(getRevealOffset(FIELD, { top: 20, height: 600 })).toBe(20);
});

test('a field below the viewport is shown with the buttons that follow it', () => {
  expect(getRevealOffset(FIELD, { top: 0, height: 200 })).toBe(230);
});

test('a viewport too short for the buttons shows the field', () => {
  expect(getRevealOffset(FIELD, { top: 0, height: 70 })).toBe(296);
});

test('a field above the viewport is scrolled back into it', () => {
  expect(getRevealOffset(FIELD, { top: 500, height: 200 })).toBe(296);
});
