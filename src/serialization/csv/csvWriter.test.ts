import { isolateName } from '../../domain/teams/names';
import { createCsvFile, formatCsvRows } from './csvWriter';

const ENGLISH = { getDecimalSeparator: () => '.' };
const GERMAN = { getDecimalSeparator: () => ',' };
const ROW = ['Hawks', 33.3, -2, true, null, { localDateTime: '2027-03-06T15:05:59' }];

function formatLine(row, locale = ENGLISH) {
  return formatCsvRows([row], locale).trimEnd();
}

test('a file has a byte-order mark and CRLF line endings', () => {
  expect(createCsvFile('a.csv', [['Team'], ['Hawks']], ENGLISH).text).toBe(
    '\uFEFFTeam\r\nHawks\r\n',
  );
});

test('a region with a decimal point gets commas between cells', () => {
  expect(formatLine(ROW)).toBe('Hawks,33.3,-2,Yes,,2027-03-06 15:05');
});

test('a region with a decimal comma gets semicolons between cells', () => {
  expect(formatLine(ROW, GERMAN)).toBe('Hawks;"33,3";-2;Yes;;2027-03-06 15:05');
});

test.each([
  [ENGLISH, '"a,b","a;b","a ""b"""'],
  [GERMAN, '"a,b";"a;b";"a ""b"""'],
])('a cell with either separator or a quote is quoted (%#)', (locale, expectedLine) => {
  expect(formatLine(['a,b', 'a;b', 'a "b"'], locale)).toBe(expectedLine);
});

test.each([
  ...['=1+1', '+1', '-1', '@home', 'TRUE', 'Wahr'],
  ...['00', '1860', '1e5', '50%', '$5', '(5)'],
  ...['1-08', '8/15', '12.18', '12:30', '5 pm', 'June 2027', 'Mar-27', '6. März'],
  ...['Sunday, May 3, 2026', 'Sonntag, 3. Mai 2026'],
])('the text %s gets an apostrophe', (text) => {
  expect(formatLine([text])).toBe(`"'${text}"`);
});

test.each([
  ...['Ünïon', 'Owls 🦉', 'May', 'Team 1', 'Juniors 2', 'U12', '5A', '1. FC Köln', '1860 München'],
  ...['Matchday 3', '1st half', '#00', '2–1', '1-08 (11) – 0-09 (9)'],
])('the text %s is unchanged', (text) => {
  expect(formatLine([text])).toBe(text);
});

test('a right-to-left name has no direction controls', () => {
  expect(formatLine([isolateName('الأهلي')])).toBe('الأهلي');
});
