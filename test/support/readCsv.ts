import Papa from 'papaparse';

/** Returns an object for each row of a CSV file, keyed by the headers. */
export function parseCsvRows({ text }) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

export function listCsvCells(file, headers) {
  return parseCsvRows(file).map((row) => headers.map((header) => row[header]));
}
