import { expect, test } from '@playwright/test';
import { getActive, getCenter, openScenario, startGame, tapControls } from './support/steps';

test.describe('after a reload in the middle of a game', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await startGame(page);
    await tapControls(page, 'live.possession.2', 'live.stat.2.goal', 'live.stat.2.passComplete');
    await page.reload();
  });

  test('the counts are kept', async ({ page }) => {
    await expect(page.getByTestId('live.score.2')).toHaveText('1');
    await expect(page.getByTestId('live.count.2.passComplete')).toHaveText('1');
  });

  test('the clock is still running', async ({ page }) => {
    const clock = page.getByTestId('live.clock.2');

    await expect(clock).not.toHaveText(await clock.innerText());
  });

  test('Undo takes back the last tap', async ({ page }) => {
    await tapControls(page, 'live.undo');

    await expect(page.getByTestId('live.count.2.passComplete')).toHaveText('0');
  });

  test('the game ends with its Summary', async ({ page }) => {
    await tapControls(page, 'live.endGame', 'dialog.confirm');

    await expect(page.getByTestId('summary.goals.2')).toHaveText('1');
  });
});

test.describe('the network', () => {
  async function trackGame(page) {
    await startGame(page);
    await tapControls(
      page,
      'live.possession.1',
      'live.stat.1.goal',
      'live.endGame',
      'dialog.confirm',
    );
    await tapControls(page, 'summary.back', 'tab.settings', 'tab.teams', 'teams.teamRow');
  }

  async function openWithAllFonts(page) {
    await page.goto('/');
    await page.getByTestId('history.empty').waitFor();
    await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  }

  test("serves only the preview's own files at launch", async ({ page, baseURL }) => {
    const origins = new Set();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));

    await openWithAllFonts(page);

    expect([...origins]).toEqual([baseURL]);
  });

  test('gets no request while a game is tracked offline', async ({ page, context }) => {
    await openWithAllFonts(page);
    const urls = [];
    page.on('request', (request) => urls.push(request.url()));
    page.on('websocket', (socket) => urls.push(socket.url()));
    await context.setOffline(true);

    await trackGame(page);

    expect(urls).toEqual([]);
  });
});

test.describe('touches', () => {
  test.beforeEach(async ({ page }) => {
    await openScenario(page, 'empty');
  });

  test('100 fast taps are 100 events', async ({ page }) => {
    await startGame(page);
    const { x, y } = await getCenter(page, 'live.stat.1.passComplete');

    for (let tapIndex = 0; tapIndex < 100; tapIndex += 1) {
      await page.touchscreen.tap(x, y);
    }

    await expect(page.getByTestId('live.count.1.passComplete')).toHaveText('100');
  });

  test('two thumbs on two buttons both count', async ({ page, context }) => {
    await startGame(page, 'layout.bothTeams');
    const leftThumb = { id: 1, ...(await getCenter(page, 'live.stat.1.passComplete')) };
    const rightThumb = { id: 2, ...(await getCenter(page, 'live.stat.2.shotMiss')) };
    const session = await context.newCDPSession(page);

    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [leftThumb],
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [leftThumb, rightThumb],
    });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(page.getByTestId('live.count.1.passComplete')).toHaveText('1');
    await expect(page.getByTestId('live.count.2.shotMiss')).toHaveText('1');
  });

  test('the second tap of a double tap does not press the control beneath', async ({ page }) => {
    await startGame(page);
    const possessionButtonCenter = await getCenter(page, 'live.possession.1');
    await tapControls(page, 'live.summary');
    const backButtonCenter = await getCenter(page, 'summary.backToGame');
    const overlap = {
      x: possessionButtonCenter.x,
      y: (possessionButtonCenter.y + backButtonCenter.y) / 2,
    };
    // A paused clock keeps the two taps within the double-tap interval on a slow machine.
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60_000);

    await page.touchscreen.tap(overlap.x, overlap.y);
    await getActive(page, 'live.possession.1').waitFor();
    await page.touchscreen.tap(overlap.x, overlap.y);
    await page.clock.resume();
    await tapControls(page, 'live.stat.1.goal');
    await expect(page.getByTestId('live.score.1')).toHaveText('1');

    await expect(page.getByTestId('live.pauseResume')).toBeDisabled();
  });
});
