import { expect, test } from '@playwright/test';
import { DEVICES, emulateDevice } from './support/devices';
import { getActive, openState, startGame, tapControls } from './support/steps';

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test(`a sheet that is scrolled to its end can be closed on ${deviceName}`, async ({ page }) => {
    await emulateDevice(page, device);
    await openState(page, ['empty', startGame, 'live.menu']);

    await getActive(page, 'menu.howToTrack').evaluate((row) => row.scrollIntoView());

    await expect(getActive(page, 'sheet.close')).toBeInViewport({ ratio: 1 });
    await tapControls(page, 'sheet.close');
    await expect(page.getByTestId('sheet')).toHaveCount(0);
  });
}
