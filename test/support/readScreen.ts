import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

const SCREEN_ID_PATTERN =
  /^(history|teams|settings|newGame|live|summary|edit|team|roster|player|competition|result|howToTrack|damagedGame)$/;

function getTextContent(element) {
  return element.children
    .map((child) => (typeof child === 'string' ? child : getTextContent(child)))
    .join('');
}

function getLabel({ props }) {
  return props.accessibilityLabel ?? props['aria-label'];
}

export function readText(testID) {
  return getTextContent(screen.getByTestId(testID));
}

/** Returns the text of `<testIDPrefix>.1` and `<testIDPrefix>.2`. */
export function readBothSides(testIDPrefix) {
  return [readText(`${testIDPrefix}.1`), readText(`${testIDPrefix}.2`)];
}

/** Returns the testID of every screen that a screen reader can reach. */
export function listVisibleScreens() {
  return screen.queryAllByTestId(SCREEN_ID_PATTERN).map((element) => element.props.testID);
}

/** Returns the labels that match `pattern`, in the order in which they are drawn. */
export function listLabels(pattern) {
  return screen.queryAllByLabelText(pattern).map(getLabel);
}

export function listHeadings() {
  return screen
    .queryAllByRole('heading')
    .map((element) => getLabel(element) ?? getTextContent(element));
}

/** Returns what a screen reader says for each accessible view: its label, or else its text. */
export function listAccessibleNames() {
  return screen.root
    .findAll(({ type, props }) => typeof type === 'string' && props.accessible === true)
    .filter((element) => !isHiddenFromAccessibility(element))
    .map((element) => getLabel(element) ?? getTextContent(element));
}

/** Returns every mounted native button, including hidden ones and any that has no role. */
export function listNativeButtons() {
  return screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && 'onButtonPress' in props,
  );
}

/** Returns the label of the text field on which the app last called `focus`. */
export function getFocusedFieldLabel() {
  const input = TextInput.prototype.focus.mock.contexts.at(-1);
  return input && getLabel(input);
}
