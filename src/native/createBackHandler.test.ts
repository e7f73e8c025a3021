import { BackHandler } from 'react-native';
import { createBackHandler } from './createBackHandler';

const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);
});

test('addListener subscribes to the hardware Back event', () => {
  const listener = jest.fn();

  createBackHandler().addListener(listener);

  expect(BackHandler.addEventListener).toHaveBeenCalledWith('hardwareBackPress', listener);
});

test('the returned function removes the subscription', () => {
  const unsubscribe = createBackHandler().addListener(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
