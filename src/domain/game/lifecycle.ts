import { convertToLocalDateTime } from '../formatting/formatDate';
import { mergePeriodEntries } from '../periods/periodMerge';
import {
  canEndPeriod,
  createSkippedPeriod,
  getLastShownPeriod,
  hasCurrentPeriodStarted,
  setCurrentPeriodEnd,
} from '../periods/periods';
import { isPlayedInSets } from '../sports/scoringSystems';
import type { ClockReading, Game, GameFacts, GameSetup } from './game';
import { chainChange, type GameChange } from './gameChange';
import { pauseClockAndDetectIdle } from './possession';

export function createGame(id: string, setup: GameSetup, reading: ClockReading): Game {
  return {
    ...setup,
    id,
    state: 'setup',
    possessionSide: null,
    openSegment: null,
    possessionMs: { 1: 0, 2: 0 },
    periodCounts: [],
    latestEvent: null,
    isIncomplete: false,
    playedAt: convertToLocalDateTime(reading.wallClockMs),
    isDateEdited: false,
    shootout: null,
    enteredResult: null,
    checkAnswers: {
      keptIdleStarts: [],
      areShotsTracked: { 1: null, 2: null },
      isScorelessConfirmed: false,
    },
    currentPeriod: 1,
    periods: [],
    lastSequence: 0,
    lastTapAt: reading.wallClockMs,
    createdAt: reading.wallClockMs,
    updatedAt: reading.wallClockMs,
    finishedAt: null,
    clockReference: reading,
  };
}

/** A period that has not started can end too: a half may pass with nothing to log. */
export function endPeriod(game: Game, timestamp: number): GameChange {
  if (!canEndPeriod(game)) {
    return { game };
  }
  const periods = hasCurrentPeriodStarted(game)
    ? setCurrentPeriodEnd(game, timestamp)
    : [...game.periods, createSkippedPeriod(timestamp)];
  return chainChange(pauseClockAndDetectIdle(game, timestamp), (pausedGame) => ({
    game: {
      ...pausedGame,
      state: 'paused',
      possessionSide: null,
      periods,
      currentPeriod: game.currentPeriod + 1,
    },
  }));
}

/** Drops each last overtime of a finished game that never started and has no event. */
function dropUnstartedOvertime(game: Game): Game {
  const lastStartedPeriod =
    game.periods.map(({ origin }) => origin !== 'skipped').lastIndexOf(true) + 1;
  const currentPeriod = Math.max(
    game.regulationPeriodCount,
    game.periodCounts.length,
    lastStartedPeriod,
  );
  if (game.state !== 'finished' || currentPeriod >= game.currentPeriod) {
    return game;
  }
  // The current period has an entry only if it has started, since Reopen puts it back in play.
  const entryCount = currentPeriod === lastStartedPeriod ? currentPeriod : currentPeriod - 1;
  return { ...game, currentPeriod, periods: game.periods.slice(0, entryCount) };
}

export function finishGame(game: Game, timestamp: number): GameChange {
  if (game.state === 'finished') {
    return { game };
  }
  return chainChange(pauseClockAndDetectIdle(game, timestamp), (pausedGame) => ({
    game: dropUnstartedOvertime({
      ...pausedGame,
      state: 'finished',
      finishedAt: timestamp,
      periods: setCurrentPeriodEnd(game, timestamp),
    }),
  }));
}

/** Finishes an unfinished game without making it a result. */
export function closeAsIncomplete(game: Game, timestamp: number): GameChange {
  return chainChange(finishGame(game, timestamp), (finishedGame) => ({
    game: { ...finishedGame, isIncomplete: true, clockReference: null },
  }));
}

/** Returns false for a game with no event, no possession and no period that started or ended. */
export function hasBeenPlayed(game: GameFacts): boolean {
  // Possession time needs no test of its own, because it lies inside a period.
  return game.periods.length > 0 || game.periodCounts.length > 0;
}

/** Closes a game that another replaces. One that was never played does not become a 0–0 draw. */
export function closeReplacedGame(game: Game, timestamp: number): GameChange {
  return hasBeenPlayed(game) ? finishGame(game, timestamp) : closeAsIncomplete(game, timestamp);
}

export function reopenGame(game: Game): GameChange {
  if (game.state !== 'finished') {
    return { game };
  }
  return {
    game: {
      ...game,
      state: 'paused',
      isIncomplete: false,
      finishedAt: null,
      periods: setCurrentPeriodEnd(game, null),
    },
  };
}

/**
 * Periods beyond regulation become overtime. A game of sets has none, and an event that was added
 * to a period ahead of the current one cannot be in an overtime.
 */
export function getMinRegulationPeriodCount(game: GameFacts): number {
  const lastPeriod = getLastShownPeriod(game);
  return isPlayedInSets(game) || lastPeriod > game.currentPeriod ? lastPeriod : 1;
}

export function changeRegulationPeriodCount(game: Game, regulationPeriodCount: number): GameChange {
  if (
    regulationPeriodCount === game.regulationPeriodCount ||
    regulationPeriodCount < getMinRegulationPeriodCount(game)
  ) {
    return { game };
  }
  const nextGame = dropUnstartedOvertime({ ...game, regulationPeriodCount });
  const isAfterLastSet = isPlayedInSets(game) && nextGame.currentPeriod > regulationPeriodCount;
  return { game: isAfterLastSet ? mergePeriodEntries(nextGame, game.currentPeriod) : nextGame };
}
