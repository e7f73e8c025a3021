import { sumBy } from '../collections';
import { countTypes, getEventCounts, type EventCounts } from '../game/eventCounts';
import { getOpponent, type BySide } from '../game/sides';
import {
  getSourceSide,
  listEventMetrics,
  POSSESSION_PCT,
  type EventMetric,
  type Metric,
  type MetricSource,
} from '../statistics/metrics';
import { calculatePercentage, calculatePossessionPct } from '../statistics/totals';
import { getTracking, isMetricTracked, type Tracking } from '../statistics/tracking';
import type { GameSide } from './teamHistory';

interface TrackedGame extends GameSide {
  counts: BySide<EventCounts>;
  tracking: BySide<Tracking>;
}

/** One game's part of a figure. The denominator of a count is 1. */
interface Sample extends GameSide {
  numerator: number;
  denominator: number;
}

/** A team's percentage, or its average count in a game, over the games that tracked `metric`. */
export interface TeamFigure {
  metric: Metric;
  /** With one decimal. Null when there is no sample. */
  value: number | null;
  /** In the order of the games. */
  samples: Sample[];
}

function createSample(
  metric: Metric | EventMetric,
  { listing, side, counts }: TrackedGame,
): Sample {
  if (!('types' in metric)) {
    const numerator = listing.possessionMs[side];
    return {
      listing,
      side,
      numerator,
      denominator: numerator + listing.possessionMs[getOpponent(side)],
    };
  }
  const sourceCounts = counts[getSourceSide(metric, side)];
  return {
    listing,
    side,
    numerator: countTypes(sourceCounts, metric.types),
    denominator: metric.outOfTypes ? countTypes(sourceCounts, metric.outOfTypes) : 1,
  };
}

/** Divides the summed samples, as if their games were one long game. */
export function calculateFigureValue(metric: Metric, samples: Sample[]): number | null {
  const numerator = sumBy(samples, (sample) => sample.numerator);
  const denominator = sumBy(samples, (sample) => sample.denominator);
  // Team 2's possession rounds differently, and a single game must match its Summary.
  if (metric === POSSESSION_PCT && samples[0]?.side === 2) {
    return calculatePossessionPct({ 1: denominator - numerator, 2: numerator })[2];
  }
  if (metric.unit === 'percentage') {
    return calculatePercentage(numerator, denominator);
  }
  return denominator === 0 ? null : Math.round((numerator * 10) / denominator) / 10;
}

/** An entered result, and a game scored in another system, count by their score alone. */
export function hasStatistics({ listing }: GameSide, scoringSystemId: string): boolean {
  return listing.enteredResult === null && listing.scoringSystemId === scoringSystemId;
}

/** Returns a figure for possession and for each event metric of `source`. */
export function calculateTeamFigures(source: MetricSource, games: GameSide[]): TeamFigure[] {
  const trackedGames = games
    .filter((game) => hasStatistics(game, source.scoringSystemId))
    .map(({ listing, side }) => ({
      listing,
      side,
      counts: getEventCounts(listing),
      tracking: getTracking(listing),
    }));
  return [POSSESSION_PCT, ...listEventMetrics(source)].map((metric) => {
    const samples = trackedGames
      .filter(({ tracking, side }) => isMetricTracked(metric, tracking, side))
      .map((game) => createSample(metric, game))
      .filter(({ denominator }) => denominator > 0);
    return { metric, samples, value: calculateFigureValue(metric, samples) };
  });
}
