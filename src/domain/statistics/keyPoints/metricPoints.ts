import { sumBy } from '../../collections';
import { formatDecimal, formatPercentage } from '../../formatting/format';
import type { GameFacts } from '../../game/game';
import { isResult } from '../../game/score';
import { getOpponent, mapSides, SIDES, type BySide, type Side } from '../../game/sides';
import { isPlayedInSets } from '../../sports/scoringSystems';
import { getDistinctName } from '../../teams/names';
import type { TeamFigure } from '../../teams/teamFigures';
import type { GameAnalysis } from '../gameAnalysis';
import { formatMetricValue } from '../metricValues';
import type { PeriodStatistics, ScopeStatistics } from '../statistics';
import type { KeyPoint } from './keyPoint';
import {
  getEffect,
  isTrackedInPeriod,
  listComparedMetrics,
  listSources,
  measureMetric,
  type ComparedMetric,
} from './measurements';
import { describeCount, describePercentage, getPeriodSuffix, spellCount } from './phrases';

const MIN_EARLIER_GAME_COUNT = 3;
/** Counts are compared only if the shorter period lasted this fraction of the longer one. */
const MIN_PERIOD_DURATION_RATIO = 2 / 3;
/** Among two teams' four counters, some change between periods by chance alone. */
const COUNTER_CHANGE_WEIGHT = 0.6;

interface Subject {
  analysis: GameAnalysis;
  scope: ScopeStatistics;
  metric: ComparedMetric;
  side: Side;
}

/** What a key point says after the team's name. */
interface Finding extends Pick<KeyPoint, 'figure' | 'effect'> {
  predicate: string;
}

function findEdge({ analysis, scope, metric, side }: Subject): Finding | null {
  const { game } = analysis;
  const own = measureMetric(analysis, scope, metric, side);
  const other = measureMetric(analysis, scope, metric, getOpponent(side));
  if (!own || !other || own.value <= other.value) {
    return null;
  }
  const effect = getEffect(metric, own, other);
  const suffix = getPeriodSuffix(game, scope.period);
  if (metric.unit === 'count') {
    const ownPhrase = describeCount(metric, spellCount(own.value));
    return {
      effect,
      figure: `${own.value}–${other.value}`,
      predicate: `${ownPhrase} to ${spellCount(other.value)}${suffix}`,
    };
  }
  const opponentName = getDistinctName(game.teams, getOpponent(side));
  const comparison =
    metric.group === 'possession'
      ? ''
      : `, against ${formatPercentage(other.value)} for ${opponentName}`;
  return {
    effect,
    figure: formatPercentage(own.value),
    predicate: `${describePercentage(game, metric, own.value)}${suffix}${comparison}`,
  };
}

/** Returns the durations of the regulation periods that have ended, in period order. */
function listEndedDurations({ periods, regulationPeriodCount }: GameFacts): number[] {
  return periods
    .slice(0, regulationPeriodCount)
    .flatMap(({ startedAt, endedAt }) => (endedAt === null ? [] : endedAt - startedAt));
}

/** Returns the period before the scope's and the scope's. The full game uses its last ended one. */
function findComparablePeriods({
  analysis: { game, periods },
  scope,
}: Subject): [PeriodStatistics, PeriodStatistics] | null {
  const durations = listEndedDurations(game);
  const period = scope.period ?? durations.length;
  const earlier = periods[period - 2];
  const later = periods[period - 1];
  const isDecidingSet = isPlayedInSets(game) && period === game.regulationPeriodCount;
  if (!earlier || !later || period > durations.length || isDecidingSet) {
    return null;
  }
  const pair = durations.slice(period - 2, period);
  return Math.min(...pair) >= MIN_PERIOD_DURATION_RATIO * Math.max(...pair)
    ? [earlier, later]
    : null;
}

function findChange(subject: Subject): Finding | null {
  const { analysis, metric, side } = subject;
  const [before, after] = (findComparablePeriods(subject) ?? []).map((scope) => {
    const measurement = measureMetric(analysis, scope, metric, side);
    return measurement && isTrackedInPeriod(analysis, scope, metric, side)
      ? { ...measurement, suffix: getPeriodSuffix(analysis.game, scope.period) }
      : null;
  });
  if (!before || !after) {
    return null;
  }
  const effect =
    getEffect(metric, before, after) * (metric.group === 'counters' ? COUNTER_CHANGE_WEIGHT : 1);
  const isRise = after.value > before.value;
  if (metric.unit === 'percentage') {
    const afterPhrase = describePercentage(analysis.game, metric, after.value);
    return {
      effect,
      figure: formatPercentage(after.value),
      predicate: `${afterPhrase}${after.suffix}, ${isRise ? 'up' : 'down'} from ${formatPercentage(before.value)}${before.suffix}`,
    };
  }
  // The plural noun goes with the larger count.
  const beforeAmount = spellCount(before.value);
  const afterAmount = spellCount(after.value);
  return {
    effect,
    figure: `${isRise ? '+' : '−'}${Math.abs(after.value - before.value)}`,
    predicate: isRise
      ? `${describeCount(metric, afterAmount)}${after.suffix}, up from ${beforeAmount}${before.suffix}`
      : `${describeCount(metric, beforeAmount)}${before.suffix}, then ${afterAmount}${after.suffix}`,
  };
}

/** A count compares with an average only if it was tracked through a game of the usual length. */
function isWholeGameCount({ analysis, metric, side }: Subject): boolean {
  const { game, periods } = analysis;
  return (
    isResult(game) &&
    !isPlayedInSets(game) &&
    periods.length === game.regulationPeriodCount &&
    periods.every((period) => isTrackedInPeriod(analysis, period, metric, side))
  );
}

function findDifferenceFromAverage(subject: Subject, earlierFigures: TeamFigure[]): Finding | null {
  const { analysis, scope, metric, side } = subject;
  const own = measureMetric(analysis, scope, metric, side);
  const { value = null, samples = [] } =
    earlierFigures.find((figure) => figure.metric.key === metric.key) ?? {};
  const isCount = metric.unit === 'count';
  const isComparable = scope.period === null && (!isCount || isWholeGameCount(subject));
  if (!own || value === null || samples.length < MIN_EARLIER_GAME_COUNT || !isComparable) {
    return null;
  }
  const attemptCount = sumBy(samples, ({ denominator }) => denominator);
  const isAbove = own.value > value;
  return {
    effect: getEffect(metric, own, { value, attemptCount }),
    figure: formatMetricValue(metric, own.value),
    predicate: isCount
      ? `${describeCount(metric, isAbove ? 'more' : 'fewer')} than usual: ${own.value}, against an average of ${formatDecimal(value)}`
      : `${describePercentage(analysis.game, metric, own.value)}, ${isAbove ? 'above' : 'below'} their usual ${formatPercentage(value)}`,
  };
}

/** Returns every edge, change between periods and difference from an average, however small. */
export function listMetricPoints(
  analysis: GameAnalysis,
  scope: ScopeStatistics,
  earlierFigures: BySide<TeamFigure[]>,
): KeyPoint[] {
  const subjects = listComparedMetrics(analysis).flatMap((metric) =>
    SIDES.map((side) => ({ analysis, scope, metric, side })),
  );
  const names = mapSides((side) => getDistinctName(analysis.game.teams, side));
  return subjects.flatMap((subject) => {
    const { metric, side } = subject;
    return [
      findEdge(subject),
      findChange(subject),
      findDifferenceFromAverage(subject, earlierFigures[side]),
    ]
      .filter((finding) => finding !== null)
      .map(({ figure, effect, predicate }) => ({
        side,
        figure,
        effect,
        sentence: `${names[side]} ${predicate}.`,
        sources: listSources(metric),
      }));
  });
}
