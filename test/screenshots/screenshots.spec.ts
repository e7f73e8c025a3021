import { expect, test } from '@playwright/test';
import { DEVICES, emulateDevice } from '../browser/support/devices';
import { openState } from '../browser/support/steps';
import { STATES } from './states';

for (const [deviceName, device] of Object.entries(DEVICES)) {
  for (const [stateName, state] of Object.entries(STATES)) {
    test(`${deviceName}/${stateName}`, async ({ page }) => {
      await emulateDevice(page, device);
      await openState(page, state);

      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await expect(page.getByTestId(`app.theme.${colorScheme}`)).toBeVisible();
        await page.screenshot({
          path: `screenshots/${deviceName}/${stateName}-${colorScheme}.png`,
        });
      }
    });
  }
}
