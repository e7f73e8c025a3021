/**
 * A tap resolves before React has rendered its result. The delay is fixed, because headless
 * Chromium sometimes never runs an idle callback or a background task after a tap.
 */
const RENDER_DELAY_MS = 150;

/** Locates an element on the uncovered screen. Covered screens stay mounted under aria-hidden. */
export function getActive(page, testID) {
  return page.locator(`[data-testid="${testID}"]:not([aria-hidden="true"] *)`);
}

/** Taps the first match of each testID in turn. */
export async function tapControls(page, ...testIDs) {
  for (const testID of testIDs) {
    await getActive(page, testID).first().tap();
  }
}

/** In the preview, Escape stands in for Android's Back. */
export async function pressBack(page) {
  await page.keyboard.press('Escape');
}

export async function openScenario(page, scenario) {
  await page.goto(`/?scenario=${scenario}`);
  await page.getByTestId(/^app\.theme\./).waitFor();
  await page.evaluate(() => document.fonts.ready);
}

/** Opens one of `STATES`, with Reduce Motion on so that it is not captured mid-transition. */
export async function openState(page, [scenario, ...steps]) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openScenario(page, scenario);
  for (const step of steps) {
    await (typeof step === 'string' ? tapControls(page, step) : step(page));
    await page.waitForTimeout(RENDER_DELAY_MS);
  }
}

/** From History, starts Hawks against Owls after tapping each of `choiceTestIDs`. */
export async function startGame(page, ...choiceTestIDs) {
  await tapControls(page, 'history.newGame');
  await page.getByTestId('newGame.team1Name').fill('Hawks');
  await page.getByTestId('newGame.team2Name').fill('Owls');
  await tapControls(page, ...choiceTestIDs, 'newGame.start');
}

/** Waits until the control has stopped moving and takes touches, and returns its center. */
export async function getCenter(page, testID) {
  const control = getActive(page, testID).first();
  await control.hover({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps a control that shares or saves a file, and returns the path of the download. */
export async function downloadFile(page, testID) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapControls(page, testID)]);
  return download.path();
}

/** From Settings, picks `file` (a path, or a name with a buffer) to restore. */
export async function pickBackup(page, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapControls(page, 'settings.restoreBackup'),
  ]);
  await fileChooser.setFiles(file);
}
