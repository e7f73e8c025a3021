import { linkCompetition } from '../../database/queries/competitionQueries';
import { insertGame } from '../../database/queries/gameWrites';
import type { Game } from '../../domain/game/game';
import { createGame } from '../../domain/game/lifecycle';
import type { ResultFields } from '../../domain/setup/resultForm';
import { readClock } from '../clock';
import { showToast } from '../feedback';
import type { Stores } from '../stores';
import { changeGame, invalidateQueries } from '../writes/gameChanges';
import { tryWrite } from '../writes/runWrite';

/**
 * Stores a finished game that has no events, and leaves the live game and the last names alone.
 * Returns null if the write failed.
 */
export function addResult(stores: Stores, fields: ResultFields): Game | null {
  const { database, services } = stores;
  const reading = readClock(stores);
  const game: Game = {
    ...createGame(services.createId(), fields, reading),
    ...fields,
    state: 'finished',
    isDateEdited: true,
    finishedAt: reading.wallClockMs,
    clockReference: null,
  };
  const isSaved = tryWrite(stores, () => insertGame(database, linkCompetition(database, game)));
  if (!isSaved) {
    return null;
  }
  invalidateQueries(stores);
  showToast(stores, { kind: 'success', message: 'Result saved' });
  return game;
}

/** Returns false if the write failed. */
export function updateResult(stores: Stores, gameId: string, fields: ResultFields): boolean {
  const change = changeGame(stores, gameId, (game) => ({
    game: linkCompetition(stores.database, { ...game, ...fields }),
  }));
  return change !== null;
}
