import { expect, test } from '@playwright/test';
import { DEVICES, emulateDevice } from './support/devices';
import { measureControls } from './support/measurements';
import { getActive, openScenario, tapControls } from './support/steps';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const PATHS = {
  History: [],
  'New Game': ['history.newGame'],
  'the color sheet': ['history.newGame', 'newGame.team1Color'],
  'the counters sheet': ['history.newGame', 'newGame.counters'],
  'Add a result': ['history.addResult', 'result.decision.shootout'],
  Summary: ['history.gameRow'],
  'a timeline correction': ['history.gameRow', 'summary.pane.timeline', 'timeline.row'],
  'Edit Game': ['history.gameRow', 'summary.edit'],
  Share: ['history.gameRow', 'summary.share'],
  "a team's page": ['tab.teams', 'teams.teamRow'],
  Settings: ['tab.settings'],
};

for (const [screenName, testIDs] of Object.entries(PATHS)) {
  test(`every control of ${screenName} is at least 48 by 48 on the smallest phone`, async ({
    page,
  }) => {
    await emulateDevice(page, DEVICES.small);
    await openScenario(page, 'season&games=3');

    await tapControls(page, ...testIDs);

    const controls = await measureControls(page);
    expect(
      controls.filter(
        ({ rectangle }) => Math.round(Math.min(rectangle.width, rectangle.height)) < 48,
      ),
    ).toEqual([]);
  });
}

test('a form is at most 640 wide on a tablet', async ({ page }) => {
  await emulateDevice(page, DEVICES.tablet);
  await openScenario(page, 'season&games=1');

  await tapControls(page, 'history.newGame');

  await expect(page.getByTestId('newGame.start')).toHaveCSS('width', '640px');
});

test('a desktop window shows the app at phone size', async ({ browser }) => {
  const page = await browser.newPage({ viewport: { width: 1440, height: 900 }, hasTouch: false });

  await openScenario(page, 'empty');

  expect(await page.getByTestId('app.theme.light').boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
  await page.close();
});

test.describe('at the end of a history of 500 games', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.setFixedTime(new Date(2027, 0, 9, 12));
    await openScenario(page, 'season&games=500&plays=20');
    const list = page.getByTestId('history.list');
    const oldestGame = page.getByRole('button', { name: /Sun 27 Mar 2022/ });
    await expect(async () => {
      const distanceFromEnd = await list.evaluate((element) => {
        const distance = element.scrollHeight - element.clientHeight - element.scrollTop;
        element.scrollTop = element.scrollHeight;
        return distance;
      });
      expect(await oldestGame.count()).toBe(1);
      expect(distanceFromEnd).toBeLessThan(1);
    }).toPass({ intervals: [50] });
  });

  test('the last row is clear of the New Game button', async ({ page }) => {
    const row = await getActive(page, 'history.gameRow').last().boundingBox();
    const button = await page.getByTestId('history.newGame').boundingBox();

    expect(row.y + row.height).toBeLessThanOrEqual(button.y);
  });

  test('only the rows near the window are mounted', async ({ page }) => {
    expect(await getActive(page, 'history.gameRow').count()).toBeLessThan(100);
  });
});
