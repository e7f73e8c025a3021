import { expect, test } from '@playwright/test';
import { STATES } from '../screenshots/states';
import { DEVICES, emulateDevice } from './support/devices';
import { openState } from './support/steps';
import { listTextFaults } from './support/textFaults';

const ANDROID_PHONE = {
  width: 360,
  height: 740,
  insets: { top: 24, right: 0, bottom: 24, left: 0 },
};
const TEXT_DEVICES = [DEVICES.phone, ANDROID_PHONE, DEVICES.small, DEVICES.smallLandscape];

for (const [stateName, state] of Object.entries(STATES)) {
  test(`no text is broken, clipped or too small in ${stateName}`, async ({ page }) => {
    await emulateDevice(page, DEVICES.phone);
    await openState(page, state);

    const faults = [];
    for (const device of TEXT_DEVICES) {
      await emulateDevice(page, device);
      faults.push(...(await listTextFaults(page)));
    }

    expect(faults).toEqual([]);
  });
}
