import { expect, test } from '@playwright/test';
import { DEVICES, emulateDevice } from './support/devices';
import { getActive, getCenter, openScenario, tapControls } from './support/steps';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a layout diagram stays in place when its tap removes a row of a scrolled form', async ({
  page,
}) => {
  await emulateDevice(page, DEVICES.phone);
  await openScenario(page, 'empty');
  await tapControls(page, 'history.newGame', 'layout.bothTeams');
  await getActive(page, 'newGame.competition').evaluate((row) => row.scrollIntoView());
  const center = await getCenter(page, 'layout.myTeam');

  await page.touchscreen.tap(center.x, center.y);

  await expect(page.getByTestId('layout.automaticPossession')).toBeHidden();
  expect(await getCenter(page, 'layout.myTeam')).toEqual(center);
});

test('each result of a round takes two chips, two scores and Save and add another', async ({
  page,
}) => {
  await emulateDevice(page, DEVICES.phone);
  await openScenario(page, 'league');
  await tapControls(page, 'tab.teams', 'teams.competitionRow');
  await page.getByRole('button', { name: 'Add a result' }).tap();

  for (let index = 0; index < 8; index += 1) {
    // Unlike a phone, a browser focuses a touched button after its handler has run.
    await page
      .getByTestId('result.recentTeam.1')
      .nth(index % 4)
      .click();
    await page
      .getByTestId('result.recentTeam.2')
      .nth((index + 1) % 4)
      .click();
    await expect(page.getByTestId('result.score.1')).toBeFocused();
    await page.keyboard.type(`${index}\n1`);
    await tapControls(page, 'result.saveAndAddAnother');
  }

  await expect(page.getByTestId('result.saved')).toContainText('8 results saved');
});
