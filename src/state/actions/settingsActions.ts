import { updateSettings } from '../../database/queries/settingsQueries';
import type { Settings, ThemePreference } from '../../domain/settings';
import { playHaptic } from '../feedback';
import type { Stores } from '../stores';
import { tryWrite } from '../writes/runWrite';

export function saveSettings(stores: Stores, changes: Partial<Settings>): boolean {
  const settings = { ...stores.settingsStore.getState(), ...changes };
  const isSaved = tryWrite(stores, () => updateSettings(stores.database, settings));
  if (isSaved) {
    stores.settingsStore.setState(settings);
  }
  return isSaved;
}

export function setTheme(stores: Stores, theme: ThemePreference): void {
  const isSaved = saveSettings(stores, { theme });
  if (isSaved) {
    stores.services.systemBars.setAppearance(theme);
  }
}

export function setHapticsEnabled(stores: Stores, isHapticsEnabled: boolean): void {
  const isSaved = saveSettings(stores, { isHapticsEnabled });
  if (isSaved) {
    playHaptic(stores, 'stat');
  }
}
