// CSV has no cell types, so a spreadsheet guesses each one from the text, quoted or not.

const FORMULA_PREFIX = /^[=+\-@\t\r]/;
const BOOLEAN = /^(true|false|wahr|falsch|waar|onwaar|vrai|faux|verdadei?ro|vero|falso)$/i;
const NUMERIC_TEXT = /^\(?[\d\s.,:/%'’+\-$£€¥]+\)?$/;
/** An exponent, the T of an ISO time, or a 12-hour suffix. */
const NUMERIC_LETTERS = /\d[et][+-]?\d|\d\s*[ap]m$|\d\s+[ap]$/gi;
/** Matches only before another word, which can be a month, so that "Matchday 3" is not a date. */
const LEADING_WEEKDAY = /^(\p{L}+(day|tag|dag|di)|mittwoch)[\s,](?=.*\p{L})/iu;
const MIN_MONTH_ABBREVIATION_LENGTH = 3;

const MONTH_NAMES = [
  'january february march april may june july august september october november december',
  'jänner märz mrz mai juni juli oktober dezember',
  'januari februari maart mrt mei augustus',
  'marts maj augusti desember',
  'janvier février mars avril juin juillet août septembre octobre novembre décembre',
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  'gennaio febbraio aprile maggio giugno luglio settembre ottobre dicembre',
  'janeiro fevereiro março maio junho julho setembro outubro novembro dezembro',
].flatMap((names) => names.split(' '));

function isMonthName(word: string): boolean {
  const prefix = word.toLowerCase();
  return (
    prefix.length >= MIN_MONTH_ABBREVIATION_LENGTH &&
    MONTH_NAMES.some((name) => name.startsWith(prefix))
  );
}

function isNumberOrDate(text: string): boolean {
  if (!/\d/.test(text)) {
    return false;
  }
  const remainder = text
    .replace(LEADING_WEEKDAY, '')
    .replace(NUMERIC_LETTERS, '0')
    .replace(/\p{L}+/gu, (word) => (isMonthName(word) ? '' : word));
  return NUMERIC_TEXT.test(remainder);
}

/** Adds a leading apostrophe if a spreadsheet would read `text` as anything but text. */
export function escapeSpreadsheetText(text: string): string {
  const isConverted = FORMULA_PREFIX.test(text) || BOOLEAN.test(text) || isNumberOrDate(text);
  return isConverted ? `'${text}` : text;
}
