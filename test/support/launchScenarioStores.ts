import { loadScenario } from '../../dev/scenarios';
import { launchStores } from '../../src/state/launch';
import { createTestPhone } from './createTestPhone';

/** Returns stores with the games of a preview scenario, such as "sports" or "season&games=5". */
export function launchScenarioStores(scenario) {
  const phone = createTestPhone();
  loadScenario(phone.database, phone.clock, new URLSearchParams(`scenario=${scenario}`));
  return launchStores(phone);
}
