import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import type { DateTimePicker, InlineDateTimePickerProps } from '../services/DateTimePicker';

/** In a shorter window a sheet cannot fit the calendar, so the picker shows two buttons. */
const MIN_CALENDAR_WINDOW_HEIGHT = 600;

export function createDateTimePicker(): DateTimePicker {
  return Platform.OS === 'ios'
    ? { kind: 'inline', Component: InlinePicker }
    : { kind: 'dialog', pickDateTime };
}

function InlinePicker({ value, onChange, scheme }: InlineDateTimePickerProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <SystemPicker
      mode="datetime"
      display={height < MIN_CALENDAR_WINDOW_HEIGHT ? 'compact' : 'inline'}
      style={styles.picker}
      themeVariant={scheme}
      value={parseISO(value)}
      onValueChange={(_event, date) => onChange(formatPickedDate(date))}
    />
  );
}

async function pickDateTime(initialValue: string): Promise<string | null> {
  const date = await showDialog('date', parseISO(initialValue));
  const dateTime = date && (await showDialog('time', date));
  return dateTime && formatPickedDate(dateTime);
}

function showDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function formatPickedDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm:'00'");
}

const styles = StyleSheet.create({
  // The library overwrites `width` and `height` with the native view's own size.
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
