import { readFileSync } from 'node:fs';
import { downloadFile, pickBackup, tapControls } from '../../browser/support/steps';

async function pickOwnBackupAfterDeleteAll(page) {
  const backupPath = await downloadFile(page, 'settings.saveBackup');
  await tapControls(page, 'settings.deleteAll', 'dialog.confirm');
  await page.getByTestId('toast').waitFor({ state: 'hidden' });
  await pickBackup(page, backupPath);
  await page.getByRole('button', { name: 'Restore', exact: true }).waitFor();
}

function pickText(page, text) {
  return pickBackup(page, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

/** Returns a step that saves a backup, passes each game through `editGame`, and picks the result. */
function pickEditedBackup(editGame) {
  return async (page) => {
    const backup = JSON.parse(readFileSync(await downloadFile(page, 'settings.saveBackup')));
    await page.getByTestId('toast').waitFor({ state: 'hidden' });
    await pickText(page, JSON.stringify({ ...backup, games: backup.games.map(editGame) }));
    await page.getByTestId('dialog.confirm').waitFor();
  };
}

function keepFirstEvents(game) {
  return { ...game, events: game.events.slice(0, 100), isIncomplete: game.state === 'finished' };
}

/** Stops long work at the end of its first batch. */
function stallBatches(page) {
  return page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) => (delayMs === 0 ? 0 : setTimeout(callback, delayMs));
  });
}

const NEW_GAME_ID = '00000000-0000-4000-8000-000000000001';

export const SETTINGS_STATES = {
  settings: ['season', 'tab.settings'],
  'settings-no-games': ['empty', 'tab.settings', 'settings.haptics'],
  'settings-backup-saved': [
    'season',
    'tab.settings',
    (page) => downloadFile(page, 'settings.saveBackup'),
  ],
  'settings-progress': ['season', 'tab.settings', stallBatches, 'settings.saveBackup'],
  'settings-delete-all': ['season', 'tab.settings', 'settings.deleteAll'],
  'settings-restore': ['season&games=12', 'tab.settings', pickOwnBackupAfterDeleteAll],
  'settings-restore-nothing': ['season&games=3', 'tab.settings', pickEditedBackup((game) => game)],
  'settings-restore-one-differs': [
    'season&games=1',
    'tab.settings',
    pickEditedBackup(keepFirstEvents),
    'restore.replace',
  ],
  'settings-restore-many-differ': [
    'sports',
    'tab.settings',
    pickEditedBackup((game, index) =>
      index === 0
        ? { ...game, id: NEW_GAME_ID }
        : {
            ...game,
            sport: index % 2 === 0 ? 'Other' : game.sport,
            hasScoringOverride: !game.hasScoringOverride,
          },
    ),
  ],
  'settings-restore-extremes': [
    'sport&system=gaelicFootball&longNames&finished',
    'tab.settings',
    pickEditedBackup(keepFirstEvents),
  ],
  'settings-restore-cancelled': [
    'season&plays=20',
    'tab.settings',
    pickOwnBackupAfterDeleteAll,
    stallBatches,
    'dialog.confirm',
    'progress.cancel',
  ],
  'settings-restore-rejected': ['empty', 'tab.settings', (page) => pickText(page, '{"format":')],
  'error-storage-full': ['fullDatabase'],
  'error-damaged': ['damagedDatabase'],
  'error-newer-version': ['newerDatabase'],
  'error-render': ['failedQuery'],
};
