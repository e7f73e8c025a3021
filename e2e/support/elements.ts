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

export async function waitForText(testId: string, expectedText: string): Promise<void> {
  await waitFor(element(by.id(testId)))
    .toHaveText(expectedText)
    .withTimeout(TIMEOUT_MS);
}

export async function waitForElementWithText(expectedText: string): Promise<void> {
  await waitFor(element(by.text(expectedText)))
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

export async function readText(testId: string): Promise<string> {
  await waitUntilMounted(testId);
  const attributes = await element(by.id(testId)).getAttributes();
  if (!('text' in attributes) || attributes.text === undefined) {
    throw new Error(`testID ${testId} does not match exactly one text element`);
  }
  return attributes.text;
}
