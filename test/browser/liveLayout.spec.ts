import { expect, test } from '@playwright/test';
import { DEVICES, emulateDevice } from './support/devices';
import { areOverlapping, listClippedTexts, measureControls } from './support/measurements';
import { openScenario, pressBack, startGame, tapControls } from './support/steps';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const LIVE_DEVICES = {
  ...DEVICES,
  narrowAndroid: { width: 360, height: 780, insets: { ...NO_INSETS, top: 24, bottom: 48 } },
  smallLandscape: { width: 568, height: 320, insets: NO_INSETS },
  tabletLandscape: { width: 1180, height: 820, insets: DEVICES.tablet.insets },
};

const DEVICES_WITH_SHORT_ROWS = ['small', 'landscape', 'smallLandscape'];

async function openPage(browser, device, scenario) {
  const page = await browser.newPage({ reducedMotion: 'reduce' });
  await emulateDevice(page, device);
  await openScenario(page, scenario);
  return page;
}

for (const [deviceName, device] of Object.entries(LIVE_DEVICES)) {
  for (const layout of ['oneTeam', 'bothTeams', 'shotsOnly']) {
    test.describe(`${layout} on ${deviceName}, with 30-character names and four-digit counts`, () => {
      test.describe.configure({ mode: 'default' });
      let page;
      let controls;

      test.beforeAll(async ({ browser }) => {
        page = await openPage(browser, device, 'extremes');
        await tapControls(page, 'live.menu', `layout.${layout}`);
        await pressBack(page);
        await page.getByTestId('sheet').waitFor({ state: 'detached' });
        controls = await measureControls(page);
      });

      test.afterAll(() => page.close());

      test('every control is inside the safe area', () => {
        const { width, height, insets } = device;
        const outsideControls = controls.filter(
          ({ rectangle }) =>
            rectangle.left < insets.left ||
            rectangle.top < insets.top ||
            rectangle.right > width - insets.right ||
            rectangle.bottom > height - insets.bottom,
        );

        expect(outsideControls).toEqual([]);
      });

      test('no control overlaps another', () => {
        const overlappingControls = controls.filter((control) =>
          controls.some(
            (other) => other !== control && areOverlapping(control.rectangle, other.rectangle),
          ),
        );

        expect(overlappingControls).toEqual([]);
      });

      test('every control is large enough', () => {
        const hasShortRows = layout === 'bothTeams' && DEVICES_WITH_SHORT_ROWS.includes(deviceName);
        const smallControls = controls.filter(
          ({ name, rectangle }) =>
            rectangle.width < 48 ||
            rectangle.height < (hasShortRows && name.startsWith('live.stat.') ? 44 : 48),
        );

        expect(smallControls).toEqual([]);
      });

      test('no text is clipped', async () => {
        expect(await listClippedTexts(page)).toEqual([]);
      });

      test('a toast covers no control', async () => {
        await tapControls(page, 'live.undo');

        const toast = await page
          .getByTestId('toast')
          .evaluate((element) => element.getBoundingClientRect().toJSON());

        expect(controls.filter(({ rectangle }) => areOverlapping(rectangle, toast))).toEqual([]);
      });

      test('the controls are where they are in every state of a new game', async ({ browser }) => {
        const newGamePage = await openPage(browser, device, 'empty');
        await startGame(newGamePage, `layout.${layout}`);
        const expectedRectangles = controls.map(({ rectangle }) => rectangle);
        const measureRectangles = async () =>
          (await measureControls(newGamePage)).map(({ rectangle }) => rectangle);

        await expect.poll(measureRectangles).toEqual(expectedRectangles);
        for (const testID of ['live.possession.2', 'live.stat.2.goal', 'live.pauseResume']) {
          await tapControls(newGamePage, testID);
          expect(await measureRectangles()).toEqual(expectedRectangles);
        }
        await newGamePage.close();
      });
    });
  }
}
