import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../src/app/App';
import { createTestPhone } from './createTestPhone';

const CONTROL_ROLES = ['button', 'radio', 'switch', 'tab'];

/** Returns a test phone whose clocks follow Jest's fake timers. */
export function createAppPhone() {
  return createTestPhone(() => jest.now());
}

/** Runs `action`, then the promises and microtasks that it started. No time passes. */
export async function runAction(action) {
  await act(async () => action());
  await act(async () => jest.runAllTicks());
}

export async function renderApp(phone = createAppPhone()) {
  render(<App services={phone} />);
  await runAction(() => {});
  return phone;
}

/** Force-quits the app, runs `whileClosed`, and launches the app again on the same phone. */
export async function relaunchApp(phone, whileClosed = () => {}) {
  screen.unmount();
  whileClosed();
  await renderApp(phone);
}

/** Advances the clocks and fires the timers that are due. */
export async function advanceTimers(durationMs) {
  await runAction(() => jest.advanceTimersByTime(durationMs));
}

export async function setAppState(status) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await runAction(() => listeners.forEach((listener) => listener(status)));
}

/** Finds the one visible control whose label matches `name`. `getByRole` also matches inner text. */
export function getControl(name) {
  const controls = screen
    .queryAllByLabelText(name)
    .filter((element) => CONTROL_ROLES.includes(element.props.accessibilityRole));
  if (controls.length !== 1) {
    throw new Error(`Expected 1 visible control labelled ${name}, found ${controls.length}`);
  }
  return controls[0];
}

export async function pressControl(name) {
  const control = getControl(name);
  // In Jest, Touchable responds even while disabled.
  expect(control).toBeEnabled();
  await runAction(() => fireEvent.press(control));
}

export async function pressControls(names) {
  for (const name of names) {
    await pressControl(name);
  }
}

export async function longPressControl(name) {
  await runAction(() => fireEvent(getControl(name), 'longPress'));
}

/** Presses twice before React renders the result of the first press. */
export async function doublePressControl(name) {
  const control = getControl(name);
  await runAction(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export async function enterText(label, text) {
  await runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function pressReturnKey(label) {
  await runAction(() => fireEvent(screen.getByLabelText(label), 'submitEditing'));
}

/** Returns false if the app would exit. */
export async function pressSystemBack(phone) {
  let isHandled;
  await runAction(() => {
    isHandled = phone.backHandler.emitBack();
  });
  return isHandled;
}
