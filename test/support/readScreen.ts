import { screen } from '@testing-library/react-native';

function getTextContent(element) {
  return element.children
    .map((child) => (typeof child === 'string' ? child : getTextContent(child)))
    .join('');
}

export function readText(testID) {
  return getTextContent(screen.getByTestId(testID));
}

/** Returns the text of `<testIDPrefix>.1` and `<testIDPrefix>.2`. */
export function readBothTeams(testIDPrefix) {
  return [readText(`${testIDPrefix}.1`), readText(`${testIDPrefix}.2`)];
}
