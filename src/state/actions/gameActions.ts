import { linkCompetition } from '../../database/queries/competitionQueries';
import { deleteUndefinedEvents } from '../../database/queries/eventQueries';
import { deleteGame, finishDamagedGame, insertGame } from '../../database/queries/gameWrites';
import { updateLastTeamNames } from '../../database/queries/settingsQueries';
import { deleteGameTotals } from '../../database/queries/totalsQueries';
import type { GameSetup } from '../../domain/game/game';
import type { GameChange } from '../../domain/game/gameChange';
import { closeReplacedGame, createGame, reopenGame } from '../../domain/game/lifecycle';
import { mapSides, type BySide } from '../../domain/game/sides';
import { changeSetup, type SetupChanges } from '../../domain/setup/setupChanges';
import { readClock } from '../clock';
import { getInitialSelectedSide, getUnfinishedGame, type Stores } from '../stores';
import { changeGame, commitChanges, writeTransition } from '../writes/gameChanges';
import { changeGameAndReload, tryWriteAndReload } from '../writes/reloadStores';
import { setSelectedSide } from './live/liveActions';

// Each action returns false if its write failed.

/** Finishes the unfinished game, if any, and writes the next one in the same transaction. */
function replaceLiveGame(stores: Stores, writeNextGame: () => GameChange): boolean {
  const unfinishedGame = getUnfinishedGame(stores.gameStore.getState());
  const changes = commitChanges(stores, () => {
    if (unfinishedGame) {
      return [writeTransition(stores, unfinishedGame.id, closeReplacedGame), writeNextGame()];
    }
    finishDamagedGame(stores.database);
    return [writeNextGame()];
  });
  if (changes) {
    setSelectedSide(stores, getInitialSelectedSide(stores.gameStore.getState().liveGame));
  }
  return changes !== null;
}

export function startGame(stores: Stores, setup: GameSetup): boolean {
  return replaceLiveGame(stores, () => {
    const game = createGame(
      stores.services.createId(),
      linkCompetition(stores.database, setup),
      readClock(stores),
    );
    insertGame(stores.database, game);
    updateLastTeamNames(
      stores.database,
      mapSides((side) => setup.teams[side].name),
    );
    return { game };
  });
}

export function reopenFinishedGame(stores: Stores, gameId: string): boolean {
  if (getUnfinishedGame(stores.gameStore.getState())?.id === gameId) {
    return true;
  }
  return replaceLiveGame(stores, () => {
    deleteGameTotals(stores.database, gameId);
    return writeTransition(stores, gameId, reopenGame);
  });
}

export function changeGameSetup(stores: Stores, gameId: string, changes: SetupChanges): boolean {
  const savedChange = changeGameAndReload(stores, gameId, (game) => {
    const change = changeSetup(game, changes);
    if (change.game.scoringSystemId !== game.scoringSystemId) {
      deleteUndefinedEvents(stores.database, change.game);
    }
    return { ...change, game: linkCompetition(stores.database, change.game) };
  });
  return savedChange !== null;
}

/** The date then no longer follows the first period's start. */
export function setGameDate(stores: Stores, gameId: string, playedAt: string): boolean {
  const change = changeGame(stores, gameId, (game) => ({
    game: { ...game, playedAt, isDateEdited: true },
  }));
  return change !== null;
}

/** A null `shootout` removes it. */
export function setShootout(
  stores: Stores,
  gameId: string,
  shootout: BySide<number> | null,
): boolean {
  return changeGame(stores, gameId, (game) => ({ game: { ...game, shootout } })) !== null;
}

export function removeGame(stores: Stores, gameId: string): boolean {
  return tryWriteAndReload(stores, () => deleteGame(stores.database, gameId));
}
