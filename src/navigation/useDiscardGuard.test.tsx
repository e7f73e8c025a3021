import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Platform, TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { listHeadings } from '../../test/support/readScreen';
import { enterText, pressControl, runAction } from '../../test/support/renderApp';
import { createNavigation } from './navigation';
import { NavigationContext, useNavigationState } from './NavigationContext';
import { SheetHost } from './SheetHost';
import { StackScreen } from './StackScreen';
import { useDiscardGuard } from './useDiscardGuard';

const PROMPT_HEADINGS = ['Discard your changes?'];

let navigation;

function Form({ label }) {
  const [text, setText] = useState('');
  useDiscardGuard(text !== '');
  return <TextInput aria-label={label} value={text} onChangeText={setText} />;
}

function FormScreen() {
  return (
    <StackScreen entry={useNavigationState((state) => state.stack[0])}>
      <View testID="screen">
        <Form label="screen" />
      </View>
    </StackScreen>
  );
}

function openFormSheet() {
  return runAction(() => navigation.openSheet(<Form label="sheet" />));
}

function pressScrim() {
  return runAction(() =>
    fireEvent.press(screen.getByTestId('sheet.scrim', { includeHiddenElements: true })),
  );
}

beforeEach(() => {
  navigation = createNavigation([{ name: 'newGame' }]);
  render(
    <NavigationContext value={navigation}>
      <FormScreen />
      <SheetHost toastOverlay={null} />
    </NavigationContext>,
    { wrapper: GestureHandlerRootView },
  );
});

describe.each([
  { label: 'screen', openForm: async () => {} },
  { label: 'sheet', openForm: openFormSheet },
])('on a $label', ({ label, openForm }) => {
  beforeEach(openForm);

  test('Back closes an unchanged form', async () => {
    await runAction(navigation.goBack);

    expect(screen.queryByLabelText(label)).toBeNull();
  });

  test('the escape gesture asks before it discards typed text', async () => {
    await enterText(label, 'Hawks');

    await runAction(() => fireEvent(screen.getByTestId(label), 'accessibilityEscape'));

    expect(listHeadings()).toEqual(PROMPT_HEADINGS);
  });

  describe('after Back with typed text', () => {
    beforeEach(async () => {
      await enterText(label, 'Hawks');
      await runAction(navigation.goBack);
    });

    test('Keep editing keeps the text', async () => {
      await pressControl('Keep editing');

      expect(screen.getByLabelText(label)).toHaveDisplayValue('Hawks');
    });

    test('a second Back closes only the prompt', async () => {
      await runAction(navigation.goBack);

      expect(listHeadings()).toEqual([]);
      expect(screen.getByLabelText(label)).toHaveDisplayValue('Hawks');
    });

    test('Discard closes the form', async () => {
      await pressControl('Discard');

      expect(listHeadings()).toEqual([]);
      expect(screen.queryByLabelText(label)).toBeNull();
    });
  });
});

describe('on a sheet with typed text', () => {
  beforeEach(async () => {
    await openFormSheet();
    await enterText('sheet', 'Hawks');
  });

  test('Close asks', async () => {
    await pressControl('Close');

    expect(listHeadings()).toEqual(PROMPT_HEADINGS);
  });

  test('a tap on the scrim asks', async () => {
    await pressScrim();

    expect(listHeadings()).toEqual(PROMPT_HEADINGS);
  });

  test('a tap on the scrim leaves the form shown while the keyboard is open', async () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

    await pressScrim();

    expect(screen.getByLabelText('sheet')).toHaveDisplayValue('Hawks');
  });

  test('closeSheet does not ask', async () => {
    await runAction(navigation.closeSheet);

    expect(screen.queryByTestId('sheet')).toBeNull();
  });
});

test('a screen’s typed text does not guard the sheet above it', async () => {
  await enterText('screen', 'Hawks');
  await openFormSheet();

  await runAction(navigation.goBack);

  expect(screen.queryByTestId('sheet')).toBeNull();
});

if (Platform.OS === 'ios') {
  test('the edge swipe asks before it discards typed text', async () => {
    await enterText('screen', 'Hawks');

    await runAction(() =>
      fireGestureHandler(getByGestureTestId('edgeSwipe'), [{ translationX: 250, velocityX: 0 }]),
    );

    expect(listHeadings()).toEqual(PROMPT_HEADINGS);
  });
}
