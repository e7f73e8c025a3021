import { expect, test } from '@playwright/test';
import { SUMMARY_STATES } from '../screenshots/states/summaryStates';
import { DEVICES, emulateDevice } from './support/devices';
import { getActive, openState, tapControls } from './support/steps';

function countLines(locator) {
  return locator.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return new Set(Array.from(range.getClientRects(), ({ top }) => top)).size;
  });
}

async function expectOneLine(page, testID, text) {
  await expect(getActive(page, testID)).toHaveText(text);
  expect(await countLines(getActive(page, testID))).toBe(1);
}

test.describe('on the smallest phone', () => {
  test.beforeEach(async ({ page }) => {
    await emulateDevice(page, DEVICES.small);
    await openState(page, SUMMARY_STATES['summary-one-clock']);
  });

  test('100.0% possession is on one line', async ({ page }) => {
    await expectOneLine(page, 'summary.possessionPct.1', '100.0%');
  });

  test("a long word is whole in Summary's header", async ({ page }) => {
    await expectOneLine(page, 'summary.teamName.1', 'Wolverhampton');
  });

  test('a long word is whole in the shared picture', async ({ page }) => {
    await tapControls(page, 'summary.share');

    await expectOneLine(page, 'share.teamName.1', 'Wolverhampton');
  });
});
