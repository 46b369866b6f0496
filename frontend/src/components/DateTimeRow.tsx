import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { type ComponentType, type ReactElement, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { createStyles } from '../design/createStyles';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../design/tokens';
import { useTheme } from '../design/useTheme';
import { type CalendarDate, getLocalDate, getLocalInstant } from '../domain/calendarDate';
import { getClockTime } from '../domain/dateFormat';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The pickers take an instant, so a time is placed on a date without a daylight saving change.
const CONVERTERS = {
  date: { parse: (date: string) => getLocalInstant(date), format: getLocalDate },
  time: { parse: (time: string) => getLocalInstant('2020-01-15', time), format: getClockTime },
};

interface PickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  accessibilityLabel: string;
  accentColor: string;
  onChange: (instant: Date) => void;
  onDismiss: () => void;
}

interface DateTimeRowProps {
  /** The DateTimePicker service. */
  Picker: ComponentType<PickerProps>;
  mode: PickerProps['mode'];
  label: string;
  icon: LucideIcon;
  /** `YYYY-MM-DD` or `HH:mm`, according to mode; null when it is not set. */
  value: string | null;
  /** Becomes the value when the picker opens while value is null. */
  defaultValue: string;
  minimumDate?: CalendarDate;
  emptyLabel?: string;
  formatValue: (value: string) => string;
  onChange: (value: string | null) => void;
}

/** An optional date or time that the member can set, change and clear. */
export function DateTimeRow(props: DateTimeRowProps): ReactElement {
  const { Picker, mode, label, icon, value, defaultValue, minimumDate, onChange } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  // Cancelling Android's dialog must also withdraw the default that opening it stored.
  const isValueProvisional = useRef(false);
  const valueLabel = value === null ? (props.emptyLabel ?? 'Off') : props.formatValue(value);

  function togglePicker(): void {
    Keyboard.dismiss();
    isValueProvisional.current = value === null;
    if (value === null) onChange(defaultValue);
    setIsOpen(!isOpen);
  }

  function selectInstant(instant: Date): void {
    isValueProvisional.current = false;
    onChange(CONVERTERS[mode].format(instant));
  }

  function dismissPicker(): void {
    if (isValueProvisional.current) onChange(null);
    setIsOpen(false);
  }

  function clearValue(): void {
    onChange(null);
    setIsOpen(false);
  }

  return (
    <Stack gap="sm">
      <View style={styles.frame}>
        <Touchable
          aria-label={`${label}, ${valueLabel}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={[styles.toggle, value === null && styles.emptyToggle]}
        >
          <Icon icon={icon} />
          <Row gap="xs" justify="space-between" isFlexible isWrapping>
            <Text>{label}</Text>
            <Text variant="label" color={value === null ? 'textMuted' : 'accent'}>
              {valueLabel}
            </Text>
          </Row>
        </Touchable>
        {value !== null && (
          <IconButton
            icon={X}
            variant="quiet"
            label={`Remove ${label.toLowerCase()}`}
            onPress={clearValue}
          />
        )}
      </View>
      {isOpen && (
        <Picker
          mode={mode}
          value={CONVERTERS[mode].parse(value ?? defaultValue)}
          minimumDate={minimumDate ? getLocalInstant(minimumDate) : undefined}
          accessibilityLabel={`Choose a ${mode}`}
          accentColor={colors.accent}
          onChange={selectInstant}
          onDismiss={dismissPicker}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT - 2,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  emptyToggle: { paddingRight: SPACING.lg },
}));
