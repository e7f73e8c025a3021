import { convertSpellToBreak } from '../../domain/game/breakAnswer';
import { setCheckAnswers, setShotsTracked } from '../../domain/game/checkAnswers';
import type { TimeRange } from '../../domain/game/game';
import { keepIdleSpells, stopAndRemoveIdleSpells } from '../../domain/game/idleAnswers';
import type { Side } from '../../domain/game/sides';
import type { Stores } from '../stores';
import { changeGame, changeGameRecord } from './gameChanges';

// The answers to game checks. Each returns false if its write failed.

export function removeIdleTime(stores: Stores, gameId: string, spells: TimeRange[]): boolean {
  const change = changeGameRecord(stores, gameId, (record, timestamp) =>
    stopAndRemoveIdleSpells(record, spells, timestamp),
  );
  return change !== null;
}

export function keepIdleTime(stores: Stores, gameId: string, spells: TimeRange[]): boolean {
  const change = changeGame(stores, gameId, (game, timestamp) =>
    keepIdleSpells(game, spells, timestamp),
  );
  return change !== null;
}

export function markIdleTimeAsBreak(stores: Stores, gameId: string, spell: TimeRange): boolean {
  const change = changeGameRecord(stores, gameId, (record, timestamp) =>
    convertSpellToBreak(record, spell, timestamp),
  );
  return change !== null;
}

export function answerShotsCheck(
  stores: Stores,
  gameId: string,
  side: Side,
  isTracked: boolean,
): boolean {
  return changeGame(stores, gameId, (game) => setShotsTracked(game, side, isTracked)) !== null;
}

export function confirmScoreless(stores: Stores, gameId: string): boolean {
  const change = changeGame(stores, gameId, (game) =>
    setCheckAnswers(game, { isScorelessConfirmed: true }),
  );
  return change !== null;
}

export function clearIdleClockNotice({ gameStore }: Stores): void {
  gameStore.setState({ idleClockNotice: null });
}
