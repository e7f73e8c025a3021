import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { createDateTimePicker } from './createDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = '2027-03-05T18:30:45';
const INITIAL_DATE = new Date(2027, 2, 5, 18, 30, 45);
const PICKED_DAY = new Date(2027, 2, 6, 18, 30);
const PICKED_DATE = new Date(2027, 2, 6, 9, 5, 45);

describe('on iOS', () => {
  function renderPicker({ onChange = jest.fn(), windowHeight = 844 } = {}) {
    jest.replaceProperty(Platform, 'OS', 'ios');
    Dimensions.set({ window: { ...Dimensions.get('window'), height: windowHeight } });
    const { Component } = createDateTimePicker();
    render(<Component value={INITIAL_VALUE} onChange={onChange} scheme="dark" />);
  }

  test('the value is read as local time', () => {
    renderPicker();

    expect(screen.root.props.value).toEqual(INITIAL_DATE);
  });

  test('a change is reported as local time with 00 seconds', () => {
    const onChange = jest.fn();
    renderPicker({ onChange });

    fireEvent(screen.root, 'valueChange', {}, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith('2027-03-06T09:05:00');
  });

  test.each([
    [844, 'inline'],
    [320, 'compact'],
  ])('a window %i points high shows the %s style', (windowHeight, expectedDisplay) => {
    renderPicker({ windowHeight });

    expect(screen.root.props.display).toBe(expectedDisplay);
  });
});

describe('on Android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  /** Each dialog is confirmed unless `overrides` has another response for its mode. */
  function pickDateTime(overrides = {}) {
    const responses = {
      date: ({ onValueChange }) => onValueChange({}, PICKED_DAY),
      time: ({ onValueChange }) => onValueChange({}, PICKED_DATE),
      ...overrides,
    };
    jest.replaceProperty(Platform, 'OS', 'android');
    openDialog.mockReset().mockImplementation((dialog) => responses[dialog.mode](dialog));
    return createDateTimePicker().pickDateTime(INITIAL_VALUE);
  }

  test('the time dialog opens on the day that the date dialog returned', async () => {
    await pickDateTime();

    expect(openDialog.mock.calls).toMatchObject([
      [{ mode: 'date', value: INITIAL_DATE }],
      [{ mode: 'time', value: PICKED_DAY }],
    ]);
  });

  test('confirming both dialogs resolves to local time with 00 seconds', async () => {
    await expect(pickDateTime()).resolves.toBe('2027-03-06T09:05:00');
  });

  test.each(['date', 'time'])('cancelling the %s dialog resolves to null', async (mode) => {
    await expect(pickDateTime({ [mode]: ({ onDismiss }) => onDismiss() })).resolves.toBeNull();
  });

  test('a dialog that cannot open rejects', async () => {
    const result = pickDateTime({ date: ({ onError }) => onError(new Error('No activity')) });

    await expect(result).rejects.toThrow('No activity');
  });
});
