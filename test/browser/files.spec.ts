import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { downloadFile, openScenario, pickBackup, tapControls } from './support/steps';

const PNG_WIDTH_OFFSET = 16;

function readGames(backupPath) {
  return JSON.parse(readFileSync(backupPath, 'utf8')).games;
}

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'season&games=12&plays=200');
});

test('backup, Delete all games and restore gives the same games', async ({ page }) => {
  await tapControls(page, 'tab.settings');
  const backupPath = await downloadFile(page, 'settings.saveBackup');

  await tapControls(page, 'settings.deleteAll', 'dialog.confirm');
  await pickBackup(page, backupPath);
  await page.getByText('Restore 12 games?').waitFor();
  await tapControls(page, 'dialog.confirm');

  expect(readGames(await downloadFile(page, 'settings.saveBackup'))).toEqual(readGames(backupPath));
});

test('Delete all games empties a preview whose storage is full', async ({ page }) => {
  await openScenario(page, 'season&games=1');
  await tapControls(page, 'tab.settings');
  const backup = JSON.parse(readFileSync(await downloadFile(page, 'settings.saveBackup'), 'utf8'));
  const games = Array.from({ length: 40 }, () => ({ ...backup.games[0], id: randomUUID() }));
  const buffer = Buffer.from(JSON.stringify({ ...backup, games }));
  await page.goto('/');
  await tapControls(page, 'tab.settings');
  await pickBackup(page, { name: 'backup.json', mimeType: 'application/json', buffer });
  await tapControls(page, 'dialog.confirm');
  await page.getByText(/out of storage/).waitFor();

  await tapControls(page, 'dialog.confirm', 'settings.deleteAll', 'dialog.confirm');
  await page.getByText('All games deleted').first().waitFor();
  await page.reload();

  await expect(page.getByText(/^No games yet/)).toBeVisible();
});

test('the shared picture is 1080 pixels wide', async ({ page }) => {
  await tapControls(page, 'history.gameRow', 'summary.share');

  const picture = readFileSync(await downloadFile(page, 'share.picture'));

  expect(picture.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
});

test('a shared CSV file starts with the UTF-8 byte-order mark', async ({ page }) => {
  await tapControls(page, 'history.gameRow', 'summary.share', 'share.spreadsheet');

  const csv = readFileSync(await downloadFile(page, 'share.totalsCsv'));

  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('restoring a picture names the cause', async ({ page }) => {
  await tapControls(page, 'tab.settings');

  await pickBackup(page, {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });

  await expect(page.getByText(/It may be a picture/)).toBeVisible();
});
