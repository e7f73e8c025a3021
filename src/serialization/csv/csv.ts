import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';
import type { Game, GameRecord } from '../../domain/game/game';
import { getProgressLabel } from '../../domain/game/gameStatus';
import { getPeriodName } from '../../domain/game/periods';
import { getOpponent, SIDES, type Side } from '../../domain/game/sides';
import { listEventEntries } from '../../domain/game/timeline';
import { getEventDefinition } from '../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { GOALS } from '../../domain/sports/systems/goals';
import { listMetrics } from '../../domain/statistics/metrics';
import { getMetricValues } from '../../domain/statistics/metricValues';
import { calculateStatisticsByPeriod } from '../../domain/statistics/statistics';
import { getDistinctName } from '../../domain/teams/names';
import type { TextFile } from '../../services/files';

type CsvRow = (string | number | null)[];

const FORMULA_PREFIX = /^[=+\-@\t\r]/;
const COMMON_HEADERS = ['Game ID', 'Date', 'Sport', 'Status', 'Team', 'Opponent', 'Period'];

function createCsvFile(fileName: string, rows: CsvRow[]): TextFile {
  const csv = Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX, newline: '\r\n' });
  return { fileName, mimeType: 'text/csv', text: `${Papa.BYTE_ORDER_MARK}${csv}\r\n` };
}

function listCommonCells(game: Game, side: Side, period: number): CsvRow {
  return [
    game.id,
    formatISO(game.createdAt),
    game.sport,
    getProgressLabel(game),
    getDistinctName(game.teams, side),
    getDistinctName(game.teams, getOpponent(side)),
    getPeriodName(game, period),
  ];
}

// Durations are written in seconds, because a spreadsheet reads "29:10" as hours and minutes.
function convertToSeconds(durationMs: number | null): number | null {
  return durationMs === null ? null : durationMs / 1000;
}

const METRICS = listMetrics({ scoringSystemId: GOALS.id, counters: [] }).filter(
  ({ group }) => group !== 'unlisted',
);

/** Returns a row for each team and period of the game as it stands at `timestamp`. */
export function listTotalsRows(record: GameRecord, timestamp: number): CsvRow[] {
  const periods = calculateStatisticsByPeriod(record, timestamp);
  return SIDES.flatMap((side) =>
    periods.map(({ period, statistics }) => [
      ...listCommonCells(record.game, side, period),
      ...METRICS.map((metric) => {
        const value = getMetricValues(metric, statistics)[side];
        return metric.unit === 'duration' ? convertToSeconds(value) : value;
      }),
    ]),
  );
}

export function createTotalsCsv(fileName: string, rows: CsvRow[]): TextFile {
  const metricHeaders = METRICS.map(({ unit, label }) =>
    unit === 'duration' ? `${label} (s)` : label,
  );
  return createCsvFile(fileName, [[...COMMON_HEADERS, ...metricHeaders], ...rows]);
}

export function createEventsCsv(fileName: string, record: GameRecord): TextFile {
  const headers = [
    ...COMMON_HEADERS,
    'Time in period (s)',
    'Event',
    'Added later',
    'Team score',
    'Opponent score',
  ];
  const rows = listEventEntries(record).map((entry) => [
    ...listCommonCells(record.game, entry.side, entry.period),
    convertToSeconds(entry.elapsedMs),
    getEventDefinition(getScoringSystem(record.game), entry.type).label,
    entry.isCorrection ? 'Yes' : 'No',
    entry.score[entry.side],
    entry.score[getOpponent(entry.side)],
  ]);
  return createCsvFile(fileName, [headers, ...rows]);
}
