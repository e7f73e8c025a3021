import { formatDecimal } from '../formatting/format';
import { getScoringSystem, isPlayedInSets } from '../sports/scoringSystems';
import { calculatePercentage } from '../statistics/totals';
import { getDistinctOvertimePoints, type Competition } from './competition';
import type { Standing } from './standings';

/** A column of a table, for the page, the picture, the text and the CSV. */
export interface StandingColumn {
  title: string;
  /** The title in full. */
  name: string;
  kind: 'count' | 'signed' | 'decimal';
  getValue(standing: Standing): number | null;
  /** Set for a column that a phone's table has no width for. */
  isDetail?: true;
  /** Set for a count of wins, draws or losses. */
  isResultCount?: true;
}

function createColumn(
  title: string,
  name: string,
  getValue: StandingColumn['getValue'],
  options: Partial<Pick<StandingColumn, 'kind' | 'isDetail' | 'isResultCount'>> = {},
): StandingColumn {
  return { title, name, getValue, kind: 'count', ...options };
}

const RESULT_COUNT = { isResultCount: true } as const;
const PLAYED = createColumn('P', 'Played', (team) => team.played);
const WON = createColumn('W', 'Won', (team) => team.won, RESULT_COUNT);
const DRAWN = createColumn('D', 'Drawn', (team) => team.drawn, RESULT_COUNT);
const LOST = createColumn('L', 'Lost', (team) => team.lost, RESULT_COUNT);
const SPLIT_WON = [
  createColumn('W', 'Won', (team) => team.won - team.overtimeWon, RESULT_COUNT),
  createColumn('OTW', 'Overtime wins', (team) => team.overtimeWon, RESULT_COUNT),
];
const SPLIT_LOST = [
  createColumn('L', 'Lost', (team) => team.lost - team.overtimeLost, RESULT_COUNT),
  createColumn('OTL', 'Overtime losses', (team) => team.overtimeLost, RESULT_COUNT),
];
const SCORED = createColumn('F', 'For', (team) => team.scored, { isDetail: true });
const CONCEDED = createColumn('A', 'Against', (team) => team.conceded, { isDetail: true });
const DIFFERENCE = createColumn('+/−', 'Difference', (team) => team.scored - team.conceded, {
  kind: 'signed',
});
const RATIO = createColumn(
  '%',
  'Percentage',
  (team) => calculatePercentage(team.scored, team.conceded),
  { kind: 'decimal' },
);
const ADJUSTMENT = createColumn('Adj', 'Adjustment', (team) => team.adjustment, { kind: 'signed' });
const POINTS = createColumn('Pts', 'Points', (team) => team.points);

/** Overtime results get columns when they have points of their own, so that each row adds up. */
export function listStandingColumns(
  competition: Competition,
  standings: Standing[],
): StandingColumn[] {
  const { overtimeWin, overtimeLoss } = getDistinctOvertimePoints(competition);
  const isDrawUnusual =
    isPlayedInSets(competition) || overtimeWin !== null || overtimeLoss !== null;
  return [
    PLAYED,
    ...(overtimeWin === null ? [WON] : SPLIT_WON),
    ...(isDrawUnusual && standings.every((team) => team.drawn === 0) ? [] : [DRAWN]),
    ...(overtimeLoss === null ? [LOST] : SPLIT_LOST),
    SCORED,
    CONCEDED,
    getScoringSystem(competition).ranksByScoreRatio ? RATIO : DIFFERENCE,
    ...(standings.some((team) => team.adjustment !== 0) ? [ADJUSTMENT] : []),
    POINTS,
  ];
}

/** Formats as "+3", "0" or "−3". */
export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

export function formatStandingValue(
  { kind, getValue }: StandingColumn,
  standing: Standing,
): string {
  const value = getValue(standing);
  if (kind === 'decimal' || value === null) {
    return formatDecimal(value);
  }
  return kind === 'signed' ? formatSignedNumber(value) : String(value);
}
