import type { CSSProperties, ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { getLocalDate, getLocalInstant } from '../../../frontend/src/domain/calendarDate';
import type { DateTimePickerProps } from '../../../frontend/src/platform/DateTimePicker';

const INPUT_STYLE: CSSProperties = {
  background: 'transparent',
  borderRadius: 12,
  borderStyle: 'solid',
  borderWidth: 1,
  boxSizing: 'border-box',
  fontFamily: 'Figtree_400Regular, sans-serif',
  fontSize: 17,
  minHeight: 52,
  padding: '0 16px',
  width: '100%',
};

function getLocalTime(instant: Date): string {
  return instant.toTimeString().slice(0, 'HH:mm'.length);
}

/** An inline HTML input. Like the iOS spinner, it reports each edit and never dismisses itself. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate, accessibilityLabel, accentColor, onChange } = props;
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  function handleChange(input: HTMLInputElement): void {
    if (!input.validity.valid) {
      return;
    }
    onChange(
      mode === 'date'
        ? getLocalInstant(input.value, getLocalTime(value))
        : getLocalInstant(getLocalDate(value), input.value),
    );
  }

  return (
    <input
      required
      type={mode}
      aria-label={accessibilityLabel}
      // Uncontrolled, so that a partly typed date is not reset.
      defaultValue={mode === 'date' ? getLocalDate(value) : getLocalTime(value)}
      min={mode === 'date' && minimumDate ? getLocalDate(minimumDate) : undefined}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => {
        handleChange(event.target);
      }}
      style={{ ...INPUT_STYLE, borderColor: accentColor, colorScheme, outlineColor: accentColor }}
    />
  );
}
