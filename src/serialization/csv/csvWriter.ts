import Papa from 'papaparse';
import { memoize } from '../../domain/memoize';
import { removeDirectionControls } from '../../domain/teams/names';
import type { Locale } from '../../services/device';
import type { TextFile } from '../../services/files';
import { escapeSpreadsheetText } from './spreadsheetText';

/** A spreadsheet reads a string as text, whatever it holds. Null is an empty cell. */
type CsvCell = string | number | boolean | null | { localDateTime: string };
export type CsvRow = CsvCell[];

const LINE_ENDING = '\r\n';
// Both separators are quoted, because LibreOffice splits at both by default.
const QUOTED_CELL = /[,;]|^'/;

function createCellFormatter(decimalSeparator: string): (cell: CsvCell) => string {
  // Most text repeats on every row of a game.
  const formatText = memoize((text: string) =>
    escapeSpreadsheetText(removeDirectionControls(text)),
  );

  return (cell) => {
    switch (typeof cell) {
      case 'string':
        return formatText(cell);
      case 'number':
        return String(cell).replace('.', decimalSeparator);
      case 'boolean':
        return cell ? 'Yes' : 'No';
      default:
        return cell === null ? '' : cell.localDateTime.slice(0, 16).replace('T', ' ');
    }
  };
}

/** Returns whole lines. A region with a decimal comma separates cells with semicolons. */
export function formatCsvRows(rows: CsvRow[], locale: Locale): string {
  const decimalSeparator = locale.getDecimalSeparator();
  const formatCell = createCellFormatter(decimalSeparator);
  const lines = Papa.unparse(
    rows.map((row) => row.map(formatCell)),
    {
      delimiter: decimalSeparator === ',' ? ';' : ',',
      newline: LINE_ENDING,
      quotes: (cell: string) => QUOTED_CELL.test(cell),
    },
  );
  return lines + LINE_ENDING;
}

/** Each of `chunks` is a result of `formatCsvRows`. */
export function joinCsvChunks(fileName: string, chunks: string[]): TextFile {
  return { fileName, mimeType: 'text/csv', text: Papa.BYTE_ORDER_MARK + chunks.join('') };
}

/** The first of `rows` is the header. */
export function createCsvFile(fileName: string, rows: CsvRow[], locale: Locale): TextFile {
  return joinCsvChunks(fileName, [formatCsvRows(rows, locale)]);
}
