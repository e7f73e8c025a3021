import { isLivePeriod, isWithinPeriod } from '../periods/periods';
import { getScoringSystem } from '../sports/scoringSystems';
import { isTimedEvent } from './events';
import type { EnteredResult, Game, GameRecord } from './game';
import { MAX_SEGMENT_MS } from './possession';
import { calculateGoalPoints, getLeader, isResult } from './score';
import { SIDES } from './sides';

// A game that fails here is left out of backups, so each rule must hold for every game that any
// version of the app could store. Voided rows count nowhere and can lie outside their period.

export type Inconsistency =
  | 'sharedColor'
  | 'stateMismatch'
  | 'periodOrder'
  | 'eventOrder'
  | 'eventOutsidePeriod'
  | 'segmentDuration'
  | 'segmentOverlap'
  | 'segmentOutsidePeriod';

function isNonDecreasing(values: number[]): boolean {
  return values.every((value, index) => value >= (values[index - 1] ?? value));
}

function isStateValid({ game, segments }: GameRecord): boolean {
  const isFinished = game.state === 'finished';
  const hasUsedClock = game.possessionSide !== null || segments.some(({ isVoided }) => !isVoided);
  return (
    isFinished === (game.finishedAt !== null) &&
    Math.max(game.finishedAt ?? 0, game.lastTapAt) <= game.updatedAt &&
    (isFinished || !game.isIncomplete) &&
    !(game.state === 'setup' && hasUsedClock)
  );
}

function areGoalCountsValid(game: Game, { score, goalCounts }: EnteredResult): boolean {
  const system = getScoringSystem(game);
  if (system.scoreFormat.kind !== 'goalsAndPoints') {
    return goalCounts === null;
  }
  return (
    goalCounts !== null &&
    SIDES.every((side) => calculateGoalPoints(system, goalCounts[side]) <= score[side])
  );
}

function isResultValid({ game, events, segments }: GameRecord): boolean {
  const { shootout, enteredResult } = game;
  if (shootout !== null && getLeader(shootout) === null) {
    return false;
  }
  return (
    enteredResult === null ||
    (isResult(game) &&
      events.length + segments.length === 0 &&
      areGoalCountsValid(game, enteredResult))
  );
}

function arePeriodsValid(game: Game): boolean {
  const { periods, currentPeriod, createdAt, updatedAt } = game;
  // The first period can start before `createdAt`, if the user joined late and set the clock.
  const boundaries = periods.flatMap(({ startedAt, endedAt }) => [startedAt, endedAt ?? updatedAt]);
  return (
    (currentPeriod === periods.length || currentPeriod === periods.length + 1) &&
    createdAt <= updatedAt &&
    isNonDecreasing([...boundaries, updatedAt]) &&
    periods.every(
      ({ startedAt, endedAt, origin }, index) =>
        (endedAt === null) === isLivePeriod(game, index + 1) &&
        (origin !== 'skipped' || (endedAt === startedAt && index + 1 < currentPeriod)),
    )
  );
}

function findGameInconsistency(record: GameRecord): Inconsistency | null {
  const { game } = record;
  if (game.teams[1].color === game.teams[2].color) {
    return 'sharedColor';
  }
  if (!isStateValid(record) || !isResultValid(record)) {
    return 'stateMismatch';
  }
  return arePeriodsValid(game) ? null : 'periodOrder';
}

function findEventInconsistency({ game, events }: GameRecord): Inconsistency | null {
  if (!isNonDecreasing([...events.map((event) => event.occurredAt), game.updatedAt])) {
    return 'eventOrder';
  }
  const lastPeriod = Math.max(game.regulationPeriodCount, game.currentPeriod);
  const isEachInPeriod = events.every((event) =>
    isTimedEvent(event)
      ? isWithinPeriod(game, event.period, event.occurredAt)
      : event.isVoided || event.period <= lastPeriod,
  );
  return isEachInPeriod ? null : 'eventOutsidePeriod';
}

function findSegmentInconsistency({ game, segments }: GameRecord): Inconsistency | null {
  let previousEnd = 0;
  for (const { period, startedAt, endedAt, isVoided } of segments) {
    const end = endedAt ?? startedAt;
    if (end < startedAt || end - startedAt > MAX_SEGMENT_MS) {
      return 'segmentDuration';
    }
    if (isVoided) {
      continue;
    }
    if (startedAt < previousEnd && endedAt !== startedAt) {
      return 'segmentOverlap';
    }
    if (!isWithinPeriod(game, period, startedAt) || !isWithinPeriod(game, period, end)) {
      return 'segmentOutsidePeriod';
    }
    previousEnd = Math.max(previousEnd, endedAt ?? Infinity);
  }
  return null;
}

/** Returns the first violated rule that spans several fields or rows, or null if all hold. */
export function findInconsistency(record: GameRecord): Inconsistency | null {
  return (
    findGameInconsistency(record) ??
    findEventInconsistency(record) ??
    findSegmentInconsistency(record)
  );
}
