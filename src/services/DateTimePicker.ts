import type { ComponentType } from 'react';
import type { ColorScheme } from './device';

export interface InlineDateTimePickerProps {
  value: string;
  /** Is called after each change, before the user has confirmed it. */
  onChange(value: string): void;
  scheme: ColorScheme;
}

/** iOS draws its picker as a view. The caller supplies the sheet that confirms or cancels. */
interface InlineDateTimePicker {
  kind: 'inline';
  Component: ComponentType<InlineDateTimePickerProps>;
}

/** Android shows a date dialog and then a time dialog, each with its own OK and Cancel. */
interface DialogDateTimePicker {
  kind: 'dialog';
  /** Resolves to null if either dialog is cancelled, and rejects on failure. */
  pickDateTime(initialValue: string): Promise<string | null>;
}

/** Every value is a local time as `yyyy-MM-ddTHH:mm:ss`. A picked value has 00 seconds. */
export type DateTimePicker = InlineDateTimePicker | DialogDateTimePicker;
