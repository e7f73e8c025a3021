import { Appearance, StatusBar } from 'react-native';
import { createSystemBars } from './createSystemBars';

const device = { setNavigationBarLight: jest.fn() };
const systemBars = createSystemBars(device);

test.each([
  ['light', 'dark-content'],
  ['dark', 'light-content'],
] as const)('a %s background gets the %s status bar', (backgroundScheme, expectedStyle) => {
  const setBarStyle = jest.spyOn(StatusBar, 'setBarStyle').mockImplementation();

  systemBars.setStatusBarScheme(backgroundScheme);

  expect(setBarStyle).toHaveBeenLastCalledWith(expectedStyle);
});

test.each([
  ['light', true],
  ['dark', false],
] as const)('the navigation bar matches a %s background', (backgroundScheme, expectedIsLight) => {
  systemBars.setNavigationBarScheme(backgroundScheme);

  expect(device.setNavigationBarLight).toHaveBeenLastCalledWith(expectedIsLight);
});

test.each([
  ['system', 'auto'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('the %s preference sets the %s color scheme', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  systemBars.setAppearance(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
