import { prepareDatabase } from '../database/prepareDatabase';
import type { Services } from '../services/Services';
import { recoverLiveGameClock } from './actions/live/clockActions';
import { enforceSegmentCap } from './actions/live/liveActions';
import { createStores, type Stores } from './stores';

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
