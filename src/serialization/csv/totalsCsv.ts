import type { GameRecord } from '../../domain/game/game';
import { SIDES, type BySide, type Side } from '../../domain/game/sides';
import { isPlayedInSets } from '../../domain/sports/scoringSystems';
import { listMetrics, type Metric, type MetricKey } from '../../domain/statistics/metrics';
import { calculateStatisticsByPeriod } from '../../domain/statistics/statistics';
import {
  createListing,
  getTracking,
  isMetricTracked,
  type Tracking,
  type TrackingGroup,
} from '../../domain/statistics/tracking';
import type { CsvRow } from './csvWriter';
import { convertToSeconds, listLeadingCells, listResultCells } from './gameColumns';
import { FIXED_METRIC_HEADERS, TRACKING_HEADERS, type TotalsColumns } from './totalsColumns';

const FIXED_METRIC_KEYS = Object.keys(FIXED_METRIC_HEADERS);
const TRACKING_GROUPS = Object.keys(TRACKING_HEADERS) as TrackingGroup[];

/** One team in one period. It holds no events, so a whole history of them is small. */
interface TotalsEntry {
  leadingCells: CsvRow;
  resultCells: CsvRow;
  trackingCells: CsvRow;
  periodScore: number | null;
  /** Has no key for a metric that the game lacks or that Summary does not show. */
  values: Record<MetricKey, number | null>;
}

/** A group is empty when the game's system has no statistic that depends on it. */
function listTrackingCells(metrics: Metric[], tracking: Tracking): CsvRow {
  const groups = metrics.map(({ requires }) => requires);
  return TRACKING_GROUPS.map((group) => {
    const isUsed = groups.includes(group) || (group === 'shots' && groups.includes('misses'));
    return isUsed ? tracking[group] : null;
  });
}

function listShownMetrics(metrics: Metric[], tracking: BySide<Tracking>, side: Side): Metric[] {
  return metrics.filter(
    (metric) =>
      metric.group !== 'unlisted' &&
      (metric.isShownUntracked || isMetricTracked(metric, tracking, side)),
  );
}

/** Returns an entry for each team and period of the game as it stands at `timestamp`. */
export function listTotalsEntries(record: GameRecord, timestamp: number): TotalsEntry[] {
  const { game } = record;
  const metrics = listMetrics(game);
  const tracking = getTracking(createListing(record, timestamp));
  const periods = calculateStatisticsByPeriod(record, timestamp);

  return SIDES.flatMap((side): TotalsEntry[] => {
    const sideCells = {
      resultCells: listResultCells(game, side),
      trackingCells: listTrackingCells(metrics, tracking[side]),
    };
    if (game.enteredResult) {
      const periodScore = isPlayedInSets(game) ? null : game.enteredResult.score[side];
      const leadingCells = listLeadingCells(game, side, null);
      return [{ ...sideCells, leadingCells, periodScore, values: {} }];
    }
    const shownMetrics = listShownMetrics(metrics, tracking, side);
    return periods.map(({ period, statistics }) => ({
      ...sideCells,
      leadingCells: listLeadingCells(game, side, period),
      periodScore: statistics[side].points,
      values: Object.fromEntries(
        shownMetrics.map(({ key, unit }) => {
          const value = statistics[side][key] ?? null;
          return [key, unit === 'duration' ? convertToSeconds(value) : value];
        }),
      ),
    }));
  });
}

/** Returns the cells in the order of `listTotalsHeaders`. */
export function listTotalsCells(entry: TotalsEntry, columns: TotalsColumns): CsvRow {
  const getValue = (key: MetricKey): number | null => entry.values[key] ?? null;
  return [
    ...entry.leadingCells,
    ...FIXED_METRIC_KEYS.map(getValue),
    entry.periodScore,
    ...entry.resultCells,
    ...entry.trackingCells,
    ...columns.systemMetrics.map(({ key }) => getValue(key)),
    ...columns.counterMetrics.flatMap(({ key }) => [getValue(key), getValue(key) !== null]),
  ];
}
