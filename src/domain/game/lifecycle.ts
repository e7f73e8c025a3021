import { convertToLocalDateTime } from '../formatting/formatDate';
import type { ClockReading, Game, GameSetup } from './game';
import { chainChange, type GameChange } from './gameChange';
import { canEndPeriod, setCurrentPeriodEnd } from './periods';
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

export function endPeriod(game: Game, timestamp: number): GameChange {
  if (!canEndPeriod(game)) {
    return { game };
  }
  return chainChange(pauseClockAndDetectIdle(game, timestamp), (pausedGame) => ({
    game: {
      ...pausedGame,
      state: 'paused',
      possessionSide: null,
      periods: setCurrentPeriodEnd(game, timestamp),
      currentPeriod: game.currentPeriod + 1,
    },
  }));
}

export function finishGame(game: Game, timestamp: number): GameChange {
  if (game.state === 'finished') {
    return { game };
  }
  return chainChange(pauseClockAndDetectIdle(game, timestamp), (pausedGame) => ({
    game: {
      ...pausedGame,
      state: 'finished',
      finishedAt: timestamp,
      periods: setCurrentPeriodEnd(game, timestamp),
    },
  }));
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
