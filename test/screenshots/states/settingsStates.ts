import { downloadFile, pickBackup, tapControls } from '../../browser/support/steps';

async function pickOwnBackupAfterDeleteAll(page) {
  const backupPath = await downloadFile(page, 'settings.saveBackup');
  await tapControls(page, 'settings.deleteAll', 'dialog.confirm');
  await page.getByTestId('toast').waitFor({ state: 'hidden' });
  await pickBackup(page, backupPath);
  await page.getByRole('button', { name: 'Restore', exact: true }).waitFor();
}

const TRUNCATED_FILE = {
  name: 'backup.json',
  mimeType: 'application/json',
  buffer: Buffer.from('{"format":'),
};

export const SETTINGS_STATES = {
  settings: ['season', 'tab.settings'],
  'settings-no-games': ['empty', 'tab.settings', 'settings.haptics'],
  'settings-backup-saved': [
    'season',
    'tab.settings',
    (page) => downloadFile(page, 'settings.saveBackup'),
  ],
  'settings-progress': [
    'season',
    'tab.settings',
    (page) =>
      page.evaluate(() => {
        window.setTimeout = () => 0;
      }),
    'settings.saveBackup',
  ],
  'settings-delete-all': ['season', 'tab.settings', 'settings.deleteAll'],
  'settings-restore': ['season&games=12', 'tab.settings', pickOwnBackupAfterDeleteAll],
  'settings-restore-rejected': [
    'empty',
    'tab.settings',
    (page) => pickBackup(page, TRUNCATED_FILE),
  ],
  'error-storage-full': ['fullDatabase'],
  'error-damaged': ['damagedDatabase'],
  'error-newer-version': ['newerDatabase'],
  'error-render': ['failedQuery'],
};
