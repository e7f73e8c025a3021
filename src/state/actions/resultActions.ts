import { linkCompetition } from '../../database/queries/competitionQueries';
import { insertGame } from '../../database/queries/gameWrites';
import { formatScoreline } from '../../domain/formatting/formatScore';
import type { Game } from '../../domain/game/game';
import { createGame } from '../../domain/game/lifecycle';
import type { ResultFields } from '../../domain/game/resultForm';
import { readClock } from '../clock';
import type { Stores } from '../stores';
import { showToast } from './feedback';
import { changeGame, invalidateQueries } from './gameChanges';
import { tryWrite } from './runWrite';

// Each action returns false if its write failed.

/** Stores a finished game that has no events. It leaves the live game and the last names alone. */
export function addResult(stores: Stores, fields: ResultFields): boolean {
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
  if (isSaved) {
    invalidateQueries(stores);
    showToast(stores, { kind: 'success', message: `Saved ${formatScoreline(game)}` });
  }
  return isSaved;
}

export function updateResult(stores: Stores, gameId: string, fields: ResultFields): boolean {
  const change = changeGame(stores, gameId, (game) => ({
    game: linkCompetition(stores.database, { ...game, ...fields }),
  }));
  return change !== null;
}
