import { setTimeout as sleep } from 'node:timers/promises';
import { by, element, waitFor } from 'detox';

const TIMEOUT_MS = 15_000;

/** Longer than any screen, sheet or keyboard animation. */
const TRANSITION_DURATION_MS = 600;

export async function waitForTransition(): Promise<void> {
  await sleep(TRANSITION_DURATION_MS);
}

export async function waitUntilVisible(testId: string): Promise<void> {
  await waitFor(element(by.id(testId)))
    .toBeVisible()
    .withTimeout(TIMEOUT_MS);
}

export async function waitUntilMounted(testId: string): Promise<void> {
  await waitFor(element(by.id(testId)))
    .toExist()
    .withTimeout(TIMEOUT_MS);
}

export async function waitUntilUnmounted(testId: string): Promise<void> {
  await waitFor(element(by.id(testId)))
    .not.toExist()
    .withTimeout(TIMEOUT_MS);
}

/**
 * Waits for the element whose whole accessibility label matches. Detox's text matchers need a
 * `TextView`, which React Native's Text is not on Android.
 */
export async function waitForLabel(expectedLabel: string | RegExp): Promise<void> {
  await waitFor(element(by.label(expectedLabel)))
    .toExist()
    .withTimeout(TIMEOUT_MS);
}

export async function tapElement(testId: string): Promise<void> {
  await waitUntilVisible(testId);
  await element(by.id(testId)).tap();
}

/** Taps a control that opens or closes a screen or sheet, and waits for the animation. */
export async function tapToNavigate(testId: string): Promise<void> {
  await tapElement(testId);
  await waitForTransition();
}

/** Returns the capture groups of `pattern` in the one accessibility label that it matches. */
export async function readLabelGroups(pattern: RegExp): Promise<string[]> {
  await waitForLabel(pattern);
  const attributes = await element(by.label(pattern)).getAttributes();
  const match = 'label' in attributes ? attributes.label?.match(pattern) : null;
  if (!match) {
    throw new Error(`pattern ${pattern} does not match exactly one label`);
  }
  return match.slice(1);
}
