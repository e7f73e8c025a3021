import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Pressable } from './Pressable';

test('only Android is offered the activate action', () => {
  render(<Pressable label="Goal" onPress={() => {}} />);

  expect(screen.getByRole('button').props.accessibilityActions).toEqual(
    Platform.select({ android: [{ name: 'activate' }], ios: [] }),
  );
});

test.each([
  { actionName: 'activate', isDisabled: false, expectedCalls: ['onPress'] },
  { actionName: 'longpress', isDisabled: false, expectedCalls: ['onLongPress'] },
  { actionName: 'activate', isDisabled: true, expectedCalls: [] },
  { actionName: 'longpress', isDisabled: true, expectedCalls: [] },
])(
  'the $actionName action calls $expectedCalls when isDisabled is $isDisabled',
  ({ actionName, isDisabled, expectedCalls }) => {
    const calls = [];
    render(
      <Pressable
        label="Goal"
        isDisabled={isDisabled}
        onPress={() => calls.push('onPress')}
        longPressAction={{ label: 'Delete', onLongPress: () => calls.push('onLongPress') }}
      />,
    );

    screen.getByRole('button').props.onAccessibilityAction({ nativeEvent: { actionName } });

    expect(calls).toEqual(expectedCalls);
  },
);
