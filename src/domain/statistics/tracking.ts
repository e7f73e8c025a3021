import { hasLongIdleSpell } from '../checks/idleSpells';
import { countTypes, getEventCounts } from '../game/eventCounts';
import type { EventType } from '../game/events';
import type { Game, GameListing, GameRecord } from '../game/game';
import { getPossessionMs } from '../game/possession';
import { getOpponent, mapSides, SIDES, type BySide, type Side } from '../game/sides';
import { hasTwoColumns } from '../setup/setupOptions';
import { listTypesWithRole } from '../sports/eventDefinitions';
import { getScoringSystem } from '../sports/scoringSystems';
import { getMetric, getSourceSide, type Metric, type MetricSource } from './metrics';
import { getMetricValues, type MetricValues } from './metricValues';
import type { SideTotals } from './totals';

// A zero and "not tracked" are different facts. This file decides which one a game shows.

/** `scoreKinds` is for a system whose primary button can stand for any score, as in volleyball. */
export type TrackingGroup =
  'shots' | 'misses' | 'passes' | 'lostPasses' | 'possession' | 'scoreKinds';

export interface Tracking extends Record<TrackingGroup, boolean> {
  counterTypes: EventType[];
}

/** Returns the listing of a game as it stands at `timestamp`, with the open segment's time. */
export function createListing(record: GameRecord, timestamp: number): Game & GameListing {
  return {
    ...record.game,
    possessionMs: getPossessionMs(record.game, timestamp),
    hasLongIdleSpell: hasLongIdleSpell(record, timestamp),
  };
}

/** Decides what was tracked for each side. It applies to the whole game and to each period. */
export function getTracking(game: GameListing): BySide<Tracking> {
  const system = getScoringSystem(game);
  const counts = getEventCounts(game);
  const hasTypes = (side: Side, types: EventType[]): boolean => countTypes(counts[side], types) > 0;
  const hasEitherSide = (types: EventType[]): boolean =>
    SIDES.some((side) => hasTypes(side, types));
  const missTypes = listTypesWithRole(system, 'miss');
  const savedTypes = listTypesWithRole(system, 'savedShot');
  const failedShotTypes = [...missTypes, ...savedTypes];
  const passTypes = listTypesWithRole(system, 'completePass', 'incompletePass');
  const ownScoreTypes = listTypesWithRole(system, 'score').filter(
    (type) =>
      !system.scoreVariants?.some((variant) => variant.type === type && variant.isByOpponent),
  );

  function inferShotTracking(side: Side): boolean {
    if (hasTypes(side, failedShotTypes)) {
      return true;
    }
    if (!hasTypes(getOpponent(side), failedShotTypes)) {
      return false;
    }
    // Where a keeper saves most shots, goals with no other shot mean that only goals were logged.
    if (savedTypes.length > 0) {
      return (
        hasTypes(side, passTypes) ||
        (hasTwoColumns(game.buttonLayout) && !hasTypes(side, ownScoreTypes))
      );
    }
    return hasTwoColumns(game.buttonLayout);
  }

  function inferScoreKindTracking(side: Side): boolean {
    const specificTypes = ownScoreTypes.filter((type) => type !== system.primaryType);
    return hasTypes(side, specificTypes);
  }

  return mapSides((side) => {
    const shots = game.checkAnswers.areShotsTracked[side] ?? inferShotTracking(side);
    const passes = hasTypes(side, passTypes);
    return {
      shots,
      misses: shots && hasEitherSide(missTypes),
      passes,
      lostPasses: passes && hasEitherSide(listTypesWithRole(system, 'incompletePass')),
      possession: game.possessionMs[1] > 0 && game.possessionMs[2] > 0 && !game.hasLongIdleSpell,
      scoreKinds: inferScoreKindTracking(side),
      counterTypes: game.counters
        .filter(({ type, sides }) => sides.includes(side) || hasTypes(side, [type]))
        .map(({ type }) => type),
    };
  });
}

export function isMetricTracked(metric: Metric, tracking: BySide<Tracking>, side: Side): boolean {
  const sourceTracking = tracking[getSourceSide(metric, side)];
  if (metric.requires === 'counter') {
    return sourceTracking.counterTypes.includes(metric.key);
  }
  return metric.requires === undefined || sourceTracking[metric.requires];
}

export function isTrackedForEitherSide(metric: Metric, tracking: BySide<Tracking>): boolean {
  return SIDES.some((side) => isMetricTracked(metric, tracking, side));
}

/** Returns the metric's values, with null for a side on which it was not tracked. */
export function getTrackedValues(
  metric: Metric,
  totals: BySide<SideTotals>,
  tracking: BySide<Tracking>,
): MetricValues {
  const values = getMetricValues(metric, totals);
  return mapSides((side) => (isMetricTracked(metric, tracking, side) ? values[side] : null));
}

/** Returns the metrics of a shared picture or text: the main ones tracked for either side. */
export function listHeadlineMetrics(game: MetricSource, tracking: BySide<Tracking>): Metric[] {
  return getScoringSystem(game)
    .headlineKeys.map((key) => getMetric(game, key))
    .filter((metric) => isTrackedForEitherSide(metric, tracking));
}
