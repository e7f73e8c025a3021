import { expect, test } from '@playwright/test';
import { listButtonLayouts } from '../../src/domain/setup/setupOptions';
import { SCORING_SYSTEMS } from '../../src/domain/sports/scoringSystems';
import { LIVE_STATES, openLiveGame } from '../screenshots/states/liveStates';
import { DEVICES, emulateDevice } from './support/devices';
import { listLiveFaults } from './support/liveFaults';
import { areOverlapping, measureControls } from './support/measurements';
import { openState, pressBack, startGame, tapControls } from './support/steps';

const PHONES = [DEVICES.small, DEVICES.smallLandscape, DEVICES.phone];
const OTHER_DEVICES = [
  DEVICES.landscape,
  DEVICES.tablet,
  { width: 1180, height: 820, insets: DEVICES.tablet.insets },
  { width: 360, height: 780, insets: { top: 24, right: 0, bottom: 48, left: 0 } },
];

async function chooseLayout(page, layout) {
  await tapControls(page, 'live.menu', `layout.${layout}`);
  await pressBack(page);
  await page.getByTestId('sheet').waitFor({ state: 'detached' });
}

/** The status badge follows its text and gives way to a toast. Every other control is fixed. */
async function measureFixedControls(page) {
  const controls = await measureControls(page);
  return controls.filter(({ name }) => !/^(toast\.|live\.status|live\.clockOptions)/.test(name));
}

/** Returns the faults of every layout of the open game, on each of `devices`. */
async function listLayoutFaults(page, scoringSystemId, devices) {
  const faults = [];
  for (const layout of listButtonLayouts({ scoringSystemId })) {
    await chooseLayout(page, layout);
    for (const device of devices) {
      await emulateDevice(page, device);
      const prefix = `${layout} at ${device.width} x ${device.height}`;
      faults.push(...(await listLiveFaults(page, device)).map((fault) => `${prefix}: ${fault}`));

      const previousControls = await measureFixedControls(page);
      await page
        .getByTestId(/^live\.stat\./)
        .last()
        .tap();
      await expect.poll(() => measureFixedControls(page), prefix).toEqual(previousControls);
    }
  }
  return faults;
}

for (const { id, name } of SCORING_SYSTEMS) {
  for (const counterCount of [0, 4]) {
    test(`${name} with ${counterCount} counters fits every phone and stays still`, async ({
      page,
    }) => {
      await openState(page, [
        `sport&system=${id}&counters=${counterCount}&longNames`,
        openLiveGame,
      ]);

      expect(await listLayoutFaults(page, id, PHONES)).toEqual([]);
    });
  }
}

for (const [name, devices] of Object.entries({ phones: PHONES, 'other devices': OTHER_DEVICES })) {
  test(`three-digit scores and four-digit counts fit ${name}`, async ({ page }) => {
    await openState(page, ['extremes']);

    expect(await listLayoutFaults(page, 'goals', devices)).toEqual([]);
  });
}

for (const device of PHONES) {
  test.describe(`at ${device.width} x ${device.height}`, () => {
    test.beforeEach(({ page }) => emulateDevice(page, device));

    test('no control moves with the state of the game', async ({ page }) => {
      const measureRectangles = async () =>
        (await measureFixedControls(page)).map(({ rectangle }) => rectangle);
      await openState(page, ['extremes']);
      const expectedRectangles = await measureRectangles();

      await openState(page, ['empty', startGame]);

      for (const testID of [
        'live.selectTeam.1',
        'live.possession.2',
        'live.stat.2.goal',
        'live.pauseResume',
        'live.undo',
      ]) {
        await tapControls(page, testID);
        await expect.poll(measureRectangles).toEqual(expectedRectangles);
      }
    });

    test('a long Undo toast covers neither score', async ({ page }) => {
      await openState(page, ['extremes', 'live.undo']);
      const measure = (locator) =>
        locator.evaluate((element) => element.getBoundingClientRect().toJSON());

      const toast = await measure(page.getByTestId('toast'));
      const scoreboard = await measure(page.getByTestId('live').getByRole('heading'));

      expect(areOverlapping(toast, scoreboard)).toBe(false);
    });

    test('the possession buttons tell similar names apart', async ({ page }) => {
      await openState(page, LIVE_STATES['live-similar-names']);

      await expect(page.getByTestId(/^live\.possession\.\d$/)).toContainText(['Red', 'Blue']);
    });

    test('"End quarter" is not cut', async ({ page }) => {
      await openState(page, LIVE_STATES['live-basketball-not-started']);

      await expect(page.getByTestId('live.endPeriod')).toHaveText('End quarter');
    });
  });
}

test('no control of the game menu moves when a choice is made', async ({ page }) => {
  await openState(page, ['live', 'live.menu', 'layout.oneTeam']);
  const expectedControls = await measureControls(page);

  for (const testID of [
    'layout.bothTeams',
    'layout.automaticPossession',
    'layout.myTeam',
    'menu.swapSides',
  ]) {
    await tapControls(page, testID);
    expect(await measureControls(page)).toEqual(expectedControls);
  }
});
