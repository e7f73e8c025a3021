import { isPass, isTimedEvent, type StatEvent } from '../game/events';
import type { ClosedSegment, Game, GameRecord, PossessionSegment } from '../game/game';
import { chainChange, type GameChange } from '../game/gameChange';
import { isClosedSegment } from '../game/possession';
import { updateEvent } from '../game/recording';
import {
  getPeriodStart,
  hasCurrentPeriodStarted,
  isWithinPeriod,
  replacePeriod,
} from '../periods/periods';
import { getKeptPlayers } from '../players/attribution';
import { getScoringSystem, isPlayedInSets } from '../sports/scoringSystems';
import { findNeighbors, getPossessionSide, replaceSegment } from './segmentCorrections';
import { isOpenedBy } from './undo';

// Each rule here takes `earlierGame`, the game just before the removal, when that is still known.
// It holds what the voided row does not: the period's start, and whether the clock was running.

/**
 * Returns `game` with `period` started by `startedAt`, as if a tap had been made then. Returns it
 * unchanged if the user set that period's clock, or if `startedAt` belongs to another period.
 */
function startPeriodBy(game: Game, period: number, startedAt: number): Game {
  const current = game.periods[period - 1];
  const earliestStart = period === 1 ? -Infinity : (game.periods[period - 2]?.endedAt ?? Infinity);
  const endedAt = current ? current.endedAt : game.finishedAt;
  const hasStarted =
    current?.origin === 'manual' || (current?.origin === 'tap' && current.startedAt <= startedAt);
  const isBeyondLastSet = isPlayedInSets(game) && period > game.regulationPeriodCount;
  const isInRange = startedAt >= earliestStart && startedAt <= (endedAt ?? Infinity);
  if (hasStarted || isBeyondLastSet || !isInRange) {
    return game;
  }
  const periods = replacePeriod(game, period, { startedAt, endedAt, origin: 'tap' });
  // End Game drops an overtime that has lost its rows, so `period` can follow the current one.
  return { ...game, periods, currentPeriod: Math.max(game.currentPeriod, period) };
}

/** Returns `game` with `period` started in time for a row at `timestamp`, where that is possible. */
function restorePeriodStart(
  game: Game,
  period: number,
  timestamp: number,
  earlierGame: Game | null,
): Game {
  const earlierStart = earlierGame && getPeriodStart(earlierGame, period);
  return startPeriodBy(game, period, earlierStart ?? timestamp);
}

/** Makes a voided event count again. If its period no longer holds its time, it is a correction. */
export function restoreEvent(game: Game, event: StatEvent, earlierGame: Game | null): GameChange {
  const { period, occurredAt } = event;
  const startedGame = restorePeriodStart(game, period, occurredAt, earlierGame);
  const isCorrection = event.isCorrection || !isWithinPeriod(startedGame, period, occurredAt);
  const nextGame = isCorrection ? game : startedGame;
  return updateEvent(nextGame, event, {
    // The scoring system can have changed while the event was voided.
    ...getKeptPlayers(getScoringSystem(game), event, event),
    isVoided: false,
    isCorrection,
    period: Math.min(period, Math.max(nextGame.regulationPeriodCount, nextGame.currentPeriod)),
  });
}

/** Returns the part of a voided segment that is within its period and overlaps no other, or null. */
function clipSegment(record: GameRecord, segment: ClosedSegment): ClosedSegment | null {
  const period = record.game.periods[segment.period - 1];
  const { previous, next } = findNeighbors(record, segment);
  if (!period || previous?.endedAt === null) {
    return null;
  }
  const startedAt = Math.max(segment.startedAt, period.startedAt, previous?.endedAt ?? -Infinity);
  const endedAt = Math.min(
    segment.endedAt,
    period.endedAt ?? Infinity,
    next?.startedAt ?? Infinity,
  );
  const isWhole = startedAt === segment.startedAt && endedAt === segment.endedAt;
  return isWhole || endedAt > startedAt
    ? { ...segment, startedAt, endedAt, isVoided: false }
    : null;
}

/** Makes as much of a voided segment count again as is free. Has no effect if none of it is. */
export function restoreSegment(
  record: GameRecord,
  segment: ClosedSegment,
  earlierGame: Game | null,
): GameChange {
  const game = restorePeriodStart(record.game, segment.period, segment.startedAt, earlierGame);
  const clippedSegment = clipSegment({ ...record, game }, segment);
  if (!clippedSegment) {
    return { game: record.game };
  }
  if (findNeighbors(record, segment).next) {
    return replaceSegment(game, segment, clippedSegment);
  }
  const isRunning =
    earlierGame?.openSegment?.sequence === segment.sequence &&
    game.periods[segment.period - 1]?.endedAt === null;
  const possessionSide =
    earlierGame && hasCurrentPeriodStarted(game)
      ? earlierGame.possessionSide
      : getPossessionSide(game, segment);
  return replaceSegment(
    { ...game, possessionSide },
    segment,
    isRunning ? { ...clippedSegment, endedAt: null } : clippedSegment,
  );
}

/** Gives `segment` the time that Undo returned to `extendedSegment`, up to that side's next pass. */
function splitExtendedSegment(
  record: GameRecord,
  event: StatEvent,
  segment: ClosedSegment,
  extendedSegment: PossessionSegment,
): GameChange {
  const pass = record.events
    .filter(({ sequence, side }) => sequence > event.sequence && side === extendedSegment.side)
    .filter((candidate) => isTimedEvent(candidate) && isPass(candidate.type))
    .find(
      ({ occurredAt }) =>
        occurredAt >= segment.startedAt && occurredAt < (extendedSegment.endedAt ?? Infinity),
    );
  const endedAt = pass?.occurredAt ?? extendedSegment.endedAt;
  const splitChange = chainChange(
    replaceSegment(record.game, extendedSegment, {
      ...extendedSegment,
      endedAt: segment.startedAt,
    }),
    (game) => replaceSegment(game, segment, { ...segment, endedAt, isVoided: false }),
  );
  return chainChange(splitChange, (game) => {
    if (pass) {
      const sequence = game.lastSequence + 1;
      return replaceSegment({ ...game, lastSequence: sequence }, null, {
        ...extendedSegment,
        sequence,
        startedAt: pass.occurredAt,
        openedBy: { eventSequence: pass.sequence, previousState: 'running' },
      });
    }
    return findNeighbors(record, segment).next
      ? { game }
      : { game: { ...game, possessionSide: getPossessionSide(game, segment) } };
  });
}

function restoreAutomaticPossession(
  record: GameRecord,
  event: StatEvent,
  earlierGame: Game | null,
): GameChange {
  const segment = record.segments
    .filter(isClosedSegment)
    .find((candidate) => candidate.isVoided && isOpenedBy(candidate, event));
  if (!segment) {
    return { game: record.game };
  }
  const { previous } = findNeighbors(record, segment);
  const isCoveredByOpponent =
    previous?.period === segment.period &&
    previous.side !== segment.side &&
    (previous.endedAt ?? Infinity) > segment.startedAt;
  return isCoveredByOpponent
    ? splitExtendedSegment(record, event, segment, previous)
    : restoreSegment(record, segment, earlierGame);
}

/** Restores a voided event, and the automatic change of possession that Undo reverted with it. */
export function restoreEventAndPossession(
  record: GameRecord,
  event: StatEvent,
  earlierGame: Game | null,
): GameChange {
  return chainChange(restoreEvent(record.game, event, earlierGame), (game) =>
    restoreAutomaticPossession({ ...record, game }, event, earlierGame),
  );
}
