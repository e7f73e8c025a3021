import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../domain/formatting/formatDate';
import { useNavigation } from '../../navigation/NavigationContext';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import type { InlineDateTimePickerProps } from '../../services/DateTimePicker';
import { useDateStyle, useStores } from '../../state/StoresContext';
import { ValueRow } from '../../ui/controls/ListRow';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { useScheme } from '../../ui/theme/theme';
import { SheetButtons } from '../sheets/SheetButtons';
import { useSystemTask } from '../useSystemTask';

interface DateRowProps {
  playedAt: string;
  /** Can return false to keep the sheet open. */
  onChange(playedAt: string): boolean | void;
  testID?: string;
}

interface DateSheetProps extends Omit<DateRowProps, 'testID'> {
  Picker: ComponentType<InlineDateTimePickerProps>;
}

function DateSheet({ Picker, playedAt, onChange }: DateSheetProps): ReactNode {
  const scheme = useScheme();
  const [value, setValue] = useState(playedAt);
  useDiscardGuard(value !== playedAt);

  function saveDate(): boolean {
    if (value === playedAt) {
      return true;
    }
    return onChange(value) !== false;
  }

  return (
    <>
      <SheetHeading title="When was it played?" />
      <View style={styles.picker}>
        <Picker value={value} onChange={setValue} scheme={scheme} />
      </View>
      <SheetButtons confirmLabel="Done" onConfirm={saveDate} />
    </>
  );
}

/** Shows a game's date, and opens the system's picker. */
export function DateRow({ playedAt, onChange, testID }: DateRowProps): ReactNode {
  const picker = useStores().services.dateTimePicker;
  const navigation = useNavigation();
  const runSystemTask = useSystemTask();
  const dateStyle = useDateStyle();

  function openPicker(): void {
    if (picker.kind === 'inline') {
      navigation.openSheet(
        <DateSheet Picker={picker.Component} playedAt={playedAt} onChange={onChange} />,
      );
      return;
    }
    Keyboard.dismiss();
    void runSystemTask('Couldn’t open the calendar', async () => {
      const pickedValue = await picker.pickDateTime(playedAt);
      if (pickedValue !== null) {
        onChange(pickedValue);
      }
    });
  }

  return (
    <ValueRow
      icon={Calendar}
      title="Date"
      value={formatDateTime(playedAt, dateStyle)}
      onPress={openPicker}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
