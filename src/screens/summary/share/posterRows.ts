import type { ReportRow } from '../../../domain/statistics/gameReport';

const LEADING_ROW_COUNT = 2;

/** Keeps `maxCount` rows, in order: the first two, then percentages, which say more than counts. */
export function selectPosterRows(rows: ReportRow[], maxCount: number): ReportRow[] {
  const isPreferred = (row: ReportRow, index: number): boolean =>
    index < LEADING_ROW_COUNT || row.metric.unit === 'percentage';
  const selectedRows = [
    ...rows.filter(isPreferred),
    ...rows.filter((row, index) => !isPreferred(row, index)),
  ].slice(0, Math.max(0, maxCount));
  return rows.filter((row) => selectedRows.includes(row));
}
