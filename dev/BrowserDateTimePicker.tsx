import type { ReactElement } from 'react';
import type { InlineDateTimePickerProps } from '../src/services/DateTimePicker';

const MINUTE_PRECISION_LENGTH = 'yyyy-MM-ddTHH:mm'.length;

/** The browser's own input stands in for the system picker. */
export function BrowserDateTimePicker({
  value,
  onChange,
  scheme,
}: InlineDateTimePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      data-testid="datePicker.input"
      required
      // Without a maximum, the year field accepts six digits.
      max="9999-12-31T23:59"
      defaultValue={value.slice(0, MINUTE_PRECISION_LENGTH)}
      onChange={({ target }) => {
        if (target.validity.valid) {
          onChange(`${target.value}:00`);
        }
      }}
      style={{
        colorScheme: scheme,
        minHeight: 48,
        padding: '0 16px',
        border: '1px solid GrayText',
        borderRadius: 12,
        background: 'transparent',
        font: '17px system-ui',
      }}
    />
  );
}
