import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { runAction } from '../../test/support/renderApp';
import { createNavigation } from './navigation';
import { NavigationContext } from './NavigationContext';
import { SheetHost } from './SheetHost';

const KEYBOARD_HEIGHT = 250;

let navigation;

function emitKeyboardEvent(eventName) {
  const screenY = initialWindowMetrics.frame.height - KEYBOARD_HEIGHT;
  return runAction(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));
}

beforeEach(() => {
  navigation = createNavigation([]);
  render(
    <NavigationContext value={navigation}>
      <SheetHost toastOverlay={null} />
    </NavigationContext>,
    { wrapper: GestureHandlerRootView },
  );
});

describe('a sheet that opens while the keyboard is showing', () => {
  beforeEach(async () => {
    await emitKeyboardEvent('keyboardDidShow');
    await runAction(() => navigation.openSheet(<View />));
  });

  test('is above the keyboard on Android, which sends no further event', () => {
    const expectedMargin = Platform.OS === 'android' ? KEYBOARD_HEIGHT : 0;

    expect(screen.getByTestId('sheet')).toHaveStyle({ marginBottom: expectedMargin });
  });

  test('returns to the bottom of the window when the keyboard hides', async () => {
    await emitKeyboardEvent('keyboardDidHide');

    expect(screen.getByTestId('sheet')).toHaveStyle({ marginBottom: 0 });
  });
});

test('a rapid sheet does not reuse the views of an animated sheet', async () => {
  await runAction(() => navigation.openSheet(<View />));
  const animatedPanel = screen.getByTestId('sheet');

  await runAction(() => navigation.openSheet(<View />, { isRapid: true }));

  expect(animatedPanel).not.toBeOnTheScreen();
});
