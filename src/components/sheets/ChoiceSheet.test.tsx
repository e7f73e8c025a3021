import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getControl, pressControl, runAction } from '../../../test/support/renderApp';
import { createNavigation } from '../../navigation/navigation';
import { NavigationContext } from '../../navigation/NavigationContext';
import { SheetHost } from '../../navigation/SheetHost';
import { ChoiceSheet } from './ChoiceSheet';

const OPTIONS = [
  { value: 2, label: 'Halves' },
  { value: 4, label: 'Quarters' },
];

async function openChoiceSheet(onSelect) {
  const navigation = createNavigation([]);
  render(
    <NavigationContext value={navigation}>
      <SheetHost toastOverlay={null} />
    </NavigationContext>,
    { wrapper: GestureHandlerRootView },
  );
  await runAction(() =>
    navigation.openSheet(
      <ChoiceSheet
        title="Played in"
        options={OPTIONS}
        value={2}
        onSelect={onSelect}
        testIDPrefix="periods"
      />,
    ),
  );
}

test('the current option is checked', async () => {
  await openChoiceSheet(() => {});

  expect(getControl('Halves')).toBeChecked();
});

test('a press selects its option and closes the sheet', async () => {
  const onSelect = jest.fn();
  await openChoiceSheet(onSelect);

  await pressControl('Quarters');

  expect(onSelect.mock.calls).toEqual([[4]]);
  expect(screen.queryByTestId('sheet')).toBeNull();
});

test('the sheet stays open when onSelect returns false', async () => {
  await openChoiceSheet(() => false);

  await pressControl('Quarters');

  expect(screen.getByTestId('sheet')).toBeOnTheScreen();
});
