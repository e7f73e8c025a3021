export const DEVICES = {
  small: { width: 320, height: 568, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  phone: { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  smallLandscape: { width: 568, height: 320, insets: { top: 0, right: 0, bottom: 0, left: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, right: 0, bottom: 20, left: 0 } },
};

/** Sets the window size and the safe-area insets. Call it before opening the app. */
export async function emulateDevice(page, { width, height, insets }) {
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
