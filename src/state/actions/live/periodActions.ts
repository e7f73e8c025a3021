import { changeRegulationPeriodCount } from '../../../domain/game/lifecycle';
import { setPeriodClock } from '../../../domain/periods/periodClock';
import { mergeIntoPreviousPeriod } from '../../../domain/periods/periodMerge';
import { cancelPeriodStart, startPeriod } from '../../../domain/periods/periodStart';
import { playHaptic } from '../../feedback';
import type { Stores } from '../../stores';
import { changeGame, changeGameRecord, changeLiveGame } from '../../writes/gameChanges';

// Each action returns false if its write failed.

export function startLivePeriod(stores: Stores): boolean {
  const isSaved = changeLiveGame(stores, startPeriod) !== null;
  if (isSaved) {
    playHaptic(stores, 'possession');
  }
  return isSaved;
}

/** Removes the current period's possession and returns to the break before it. */
export function returnToBreak(stores: Stores, gameId: string): boolean {
  return changeGameRecord(stores, gameId, cancelPeriodStart) !== null;
}

export function setTimePlayed(
  stores: Stores,
  gameId: string,
  period: number,
  playedMs: number,
): boolean {
  const change = changeGameRecord(stores, gameId, (record, timestamp) =>
    setPeriodClock(record, period, playedMs, timestamp),
  );
  return change !== null;
}

/** Joins `period`, with its events and possession, to the period before it. */
export function returnToPreviousPeriod(stores: Stores, gameId: string, period: number): boolean {
  const change = changeGameRecord(stores, gameId, (record) =>
    mergeIntoPreviousPeriod(record, period),
  );
  return change !== null;
}

export function setRegulationPeriodCount(stores: Stores, gameId: string, count: number): boolean {
  return changeGame(stores, gameId, (game) => changeRegulationPeriodCount(game, count)) !== null;
}
