import { screen } from '@testing-library/react-native';
import { launchStores } from '../../../src/state/launch';
import { createPickedFile } from '../../support/createTestPhone';
import { advanceTimers, pressControl } from '../../support/renderApp';
import { exportBackupText } from '../../support/storeSteps';
import { createPhoneWithGames, renderWithGames } from './seedGames';

export const SAVE_BACKUP = /^Save a backup/;

export async function renderSettings(games) {
  const phone = await renderWithGames(games);
  await pressControl('Settings');
  return phone;
}

/** Fires the timers at which long work yields, until the progress sheet closes. */
export async function waitForTransfer() {
  while (screen.queryByRole('progressbar')) {
    await advanceTimers(1);
  }
}

export async function saveBackup(phone) {
  await pressControl(SAVE_BACKUP);
  await waitForTransfer();
  return phone.fileService.saveFile.mock.lastCall[0].text;
}

/** Returns the text of a backup that another phone made of `games`. */
export async function createBackupText(games) {
  const textPromise = exportBackupText(launchStores(createPhoneWithGames(games)));
  await jest.runAllTimersAsync();
  return textPromise;
}

export async function pickBackup(phone, text) {
  phone.fileService.pickFile.mockResolvedValue(createPickedFile(text));
  await pressControl('Restore from a backup');
  await waitForTransfer();
}
