import { writeGameChange } from '../../../database/queries/gameWrites';
import { runInTransaction } from '../../../database/transaction';
import type { ClockReading, Game } from '../../../domain/game/game';
import { recordWallClockChange, recoverFromReboot } from '../../../domain/game/gameClock';
import { readClock } from '../../clock';
import type { Stores } from '../../stores';

function updateClockReference(
  stores: Stores,
  getNextGame: (game: Game, reading: ClockReading) => Game,
): void {
  const { database, gameStore, services } = stores;
  const { liveGame } = gameStore.getState();
  const game = liveGame && getNextGame(liveGame, readClock(stores));
  if (!game || game === liveGame) {
    return;
  }
  try {
    runInTransaction(database, () => writeGameChange(database, liveGame, { game }));
  } catch (error) {
    // No toast: the user made no tap that they could try again.
    services.logError(error);
  }
  // Published even if the write failed, because the stored reference is out of date.
  gameStore.setState({ liveGame: game });
}

/** Call at launch, before anything reads the live game's time. */
export function recoverLiveGameClock(stores: Stores): void {
  updateClockReference(stores, recoverFromReboot);
}

/** Stores a change of the phone's clock, which a later launch could otherwise count as time. */
export function saveWallClockChange(stores: Stores): void {
  updateClockReference(stores, recordWallClockChange);
}
