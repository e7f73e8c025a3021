import { getScoreHeading, type ScoreHeading } from '../formatting/scoreHeading';
import type { GameFacts, GameRecord } from '../game/game';
import { SIDES, type BySide } from '../game/sides';
import { listShownPeriods } from '../periods/periods';
import type { PlayerDirectory } from '../players/playerNames';
import { listScorerLines, type ScorerLine } from '../players/scorerLines';
import { isPlayedInSets } from '../sports/scoringSystems';
import type { Metric } from './metrics';
import type { MetricValues } from './metricValues';
import { calculateStatistics } from './statistics';
import { createListing, getTrackedValues, getTracking, listHeadlineMetrics } from './tracking';

export interface ReportRow {
  metric: Metric;
  values: MetricValues;
}

/** What a shared picture and shared text say about a game or one of its periods. */
export interface GameReport {
  game: GameFacts;
  heading: ScoreHeading;
  scorerLines: BySide<ScorerLine[]>;
  /** The periods whose scores the heading does not already give. */
  scoredPeriods: number[];
  /** Tracked figures only, most important first. */
  rows: ReportRow[];
}

interface ReportOptions {
  /** Null for the full game. */
  period: number | null;
  timestamp: number;
  playerDirectory: PlayerDirectory;
}

export function createGameReport(
  record: GameRecord,
  { period, timestamp, playerDirectory }: ReportOptions,
): GameReport {
  const { game } = record;
  const statistics = calculateStatistics(record, period, timestamp);
  const tracking = getTracking(createListing(record, timestamp));
  const periods = listShownPeriods(game);
  const isTracked = game.enteredResult === null;
  const hasPeriodScores =
    isTracked && period === null && (periods.length > 1 || isPlayedInSets(game));
  return {
    game,
    heading: getScoreHeading(game, period),
    scorerLines: listScorerLines(record, playerDirectory, period),
    scoredPeriods: hasPeriodScores ? periods : [],
    rows: (isTracked ? listHeadlineMetrics(game, tracking) : [])
      .map((metric) => ({ metric, values: getTrackedValues(metric, statistics, tracking) }))
      .filter(({ values }) => SIDES.some((side) => values[side] !== null)),
  };
}
