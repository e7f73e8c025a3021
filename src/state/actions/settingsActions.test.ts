import {
  launchTestStores,
  recordEvents,
  relaunchStores,
  startTestGame,
} from '../../../test/support/storeSteps';
import { setHapticsEnabled, setTheme } from './settingsActions';

test('settings survive a relaunch', () => {
  const stores = launchTestStores();

  setTheme(stores, 'dark');
  setHapticsEnabled(stores, false);

  expect(relaunchStores(stores).settingsStore.getState()).toMatchObject({
    theme: 'dark',
    isHapticsEnabled: false,
  });
});

test('the haptics setting silences taps', () => {
  const stores = startTestGame();
  setHapticsEnabled(stores, false);

  recordEvents(stores, 1, 'goal');

  expect(stores.services.haptics.playPattern).not.toHaveBeenCalled();
});
