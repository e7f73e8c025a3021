import { FONTS } from '../theme/tokens';
import { fitText, omitMiddleWords } from './fitText';
import { estimateTextWidth } from './textWidth';

const FONT = { fontFamily: FONTS.semiBold, fontSize: 16 };

function fitInWidth(text, width, overrides) {
  return fitText(text, {
    ...FONT,
    minFontSize: 11,
    width,
    maxLines: 1,
    siblingTexts: [],
    ...overrides,
  });
}

function fitNames(names, width) {
  return names.map((name) => fitInWidth(name, width, { siblingTexts: names }));
}

test('text that fits is unchanged', () => {
  expect(fitInWidth('Hawks', 100)).toEqual({ text: 'Hawks', fontSize: 16 });
});

test('empty text is unchanged', () => {
  expect(fitInWidth('', 0)).toEqual({ text: '', fontSize: 16 });
});

test('text wraps before it shrinks', () => {
  expect(fitInWidth('Lakeview Lions', 80, { maxLines: 2 })).toEqual({
    text: 'Lakeview Lions',
    fontSize: 16,
  });
});

test('a word that is wider than the line shrinks although a second line is free', () => {
  expect(fitInWidth('Wolverhampton', 100, { maxLines: 2 })).toEqual({
    text: 'Wolverhampton',
    fontSize: 12.5,
  });
});

test('a line break after a hyphen is explicit', () => {
  expect(fitInWidth('Saint-Étienne', 70, { maxLines: 2 }).text).toBe('Saint-\nÉtienne');
});

test('text is truncated at its end when minFontSize is too large', () => {
  expect(fitInWidth('Wolverhampton', 70).text).toBe('Wolverha…');
});

test('a truncation keeps each emoji whole', () => {
  expect(fitInWidth('🇩🇰👩🏽‍🚀🇩🇰👩🏽‍🚀', 45).text).toBe('🇩🇰👩🏽‍🚀…');
});

test.each([
  {
    names: ['Riverside United U12 Red', 'Riverside United U12 Blue'],
    expected: ['…U12 Red', '…U12 Blue'],
  },
  { names: ['Manchester United', 'Manchester City'], expected: ['…United', '…City'] },
  { names: ['Riverside United', 'Riverside United B'], expected: ['Riverside…', '…United B'] },
])('$names are truncated to $expected', ({ names, expected }) => {
  expect(fitNames(names, 66).map((fit) => fit.text)).toEqual(expected);
});

describe.each([
  [['Wolverhampton1', 'Wolverhampton2']],
  [['Riverside U12 Wanderers Academy', 'Riverside U13 Wanderers Academy']],
  [['Saint-Germain-en-Laye Nord', 'Saint-Germain-en-Laye Sud']],
  [['Riverside U12 Red', 'Riverside U12 Blue', 'Northgate U12 Red', 'Northgate U12 Blue']],
])('at every width, %j', (names) => {
  const widths = Array.from({ length: 50 }, (_, index) => 48 + 4 * index);

  test('stay distinct', () => {
    const ambiguousWidths = widths.filter(
      (width) => new Set(fitNames(names, width).map((fit) => fit.text)).size < names.length,
    );

    expect(ambiguousWidths).toEqual([]);
  });

  test('fit', () => {
    const exceededWidths = widths.filter((width) =>
      fitNames(names, width).some(
        ({ text, fontSize }) => estimateTextWidth(text, { ...FONT, fontSize }) > width,
      ),
    );

    expect(exceededWidths).toEqual([]);
  });
});

test('omitMiddleWords keeps the first word and as many last words as fit', () => {
  const width = estimateTextWidth('Undid… U12 Red Goal', FONT);

  const text = omitMiddleWords('Undid Riverside United U12 Red Goal', {
    ...FONT,
    width,
    maxLines: 1,
  });

  expect(text).toBe('Undid… U12 Red Goal');
});
