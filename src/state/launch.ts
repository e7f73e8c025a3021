import { writeGameChange } from '../database/queries/gameWrites';
import { prepareDatabase } from '../database/prepareDatabase';
import { recoverFromReboot } from '../domain/game/gameClock';
import type { Services } from '../services/Services';
import { readClock } from './clock';
import { enforceSegmentCap } from './actions/liveActions';
import { runWrite } from './actions/runWrite';
import { createStores, type Stores } from './stores';

function recoverLiveGameClock(stores: Stores): void {
  const { liveGame } = stores.gameStore.getState();
  const game = liveGame && recoverFromReboot(liveGame, readClock(stores));
  if (game && game !== liveGame) {
    runWrite(stores, () => writeGameChange(stores.database, { game }));
    // Published even if the write fails: the stored uptime means nothing after a reboot.
    stores.gameStore.setState({ liveGame: game });
  }
}

/** Opens the database and brings the unfinished game up to date. Throws if it does not open. */
export function launchStores(services: Services): Stores {
  const database = services.openDatabase();
  prepareDatabase(database);
  const stores = createStores(services, database);
  services.systemBars.setAppearance(stores.settingsStore.getState().theme);
  recoverLiveGameClock(stores);
  enforceSegmentCap(stores);
  return stores;
}
