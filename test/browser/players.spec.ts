import { expect, test } from '@playwright/test';
import { getActive, getCenter, openScenario, tapControls } from './support/steps';

/** Shorter than a sheet's slide and than the usual double-tap interval. */
const FAST_TAP_INTERVAL_MS = 150;

/** Turns on "Ask after every play" for team 1, and pauses the clock so that the test sets the pace. */
async function openAutoAskGame(page) {
  await page.clock.install();
  await openScenario(page, 'players&live=basketball');
  const statCenter = await getCenter(page, 'live.stat.1.twoPointer');
  await tapControls(page, 'live.stat.1.twoPointer', 'toast.action', 'player.autoAsk');
  const playerCenter = await getCenter(page, 'player.option');
  await tapControls(page, 'player.skip');
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.clock.runFor(1000);
  return { statCenter, playerCenter };
}

async function readScore(page) {
  return Number(await page.getByTestId('live.score.1').textContent());
}

test('"Ask after every play" loses no tap at a fast pace', async ({ page }) => {
  const { statCenter, playerCenter } = await openAutoAskGame(page);
  const initialScore = await readScore(page);

  for (let playIndex = 0; playIndex < 3; playIndex += 1) {
    await page.touchscreen.tap(statCenter.x, statCenter.y);
    await getActive(page, 'sheet').waitFor({ state: 'attached' });
    await page.clock.runFor(FAST_TAP_INTERVAL_MS / 3);
    await page.touchscreen.tap(playerCenter.x, playerCenter.y);
    await expect(getActive(page, 'toast.message')).toHaveText('Tess · 2 points');
    await page.clock.runFor(FAST_TAP_INTERVAL_MS / 3);
  }

  expect(await readScore(page)).toBe(initialScore + 6);
});

test('a player who appears under the finger takes a fast next tap, but not a bounce', async ({
  page,
}) => {
  const { playerCenter } = await openAutoAskGame(page);
  const tapPlayerCenter = () => page.touchscreen.tap(playerCenter.x, playerCenter.y);
  await tapPlayerCenter();
  await getActive(page, 'sheet').waitFor();

  await tapPlayerCenter();
  await page.clock.runFor(FAST_TAP_INTERVAL_MS);
  await expect(getActive(page, 'sheet')).toBeVisible();
  await tapPlayerCenter();

  await expect(getActive(page, 'toast.message')).toHaveText(/^Tess/);
});

test('a roster is typed without leaving the keyboard', async ({ page }) => {
  await openScenario(page, 'players');
  await tapControls(page, 'live.menu', 'menu.players');
  // After a touch, Chromium sends a mousedown that would take the focus from the new field.
  await page.getByTestId('rosters.team.2').click();

  for (const entry of ['9\nAde\n', '7\nMaya\n', '17\n\n']) {
    await expect(page.getByTestId('player.number')).toBeFocused();
    await page.keyboard.type(entry);
  }

  await expect(page.getByTestId('roster.playerRow')).toHaveText(['7Maya', '9Ade', '17#17']);
});
