import { expect, test } from '@playwright/test';
import { getActive, getCenter, openScenario, startGame, tapControls } from './support/steps';

/** Freezes the timers, so that the second tap falls within the double-tap time on any machine. */
async function doubleTapControl(page, testID) {
  const { x, y } = await getCenter(page, testID);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(100);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(1000);
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on "Start 1st half" does not open the clock sheet', async ({ page }) => {
  await openScenario(page, 'empty');
  await startGame(page);

  await doubleTapControl(page, 'live.status');

  await expect(getActive(page, 'live.status')).toHaveText(/^1st half · 0:0\d$/);
  await expect(page.getByTestId('clock.minutes')).toHaveCount(0);
});

test('a double tap on "Not yet" does not start the half again', async ({ page }) => {
  await openScenario(page, 'empty');
  await startGame(page);
  await tapControls(page, 'live.endPeriod', 'dialog.confirm', 'summary.backToGame');
  await tapControls(page, 'live.possession.2');

  await doubleTapControl(page, 'toast.action');

  await expect(getActive(page, 'live.status')).toHaveText('Start 2nd half');
});

test('a change of the date just before a reload adds no time', async ({ page }) => {
  await page.goto('/');
  await startGame(page);
  await tapControls(page, 'live.possession.1');
  await expect(getActive(page, 'live.status')).toHaveText(/^1st half/);

  await page.clock.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);
  await page.reload();

  await expect(getActive(page, 'live.status')).toHaveText(/^1st half · 0:\d\d$/);
});
