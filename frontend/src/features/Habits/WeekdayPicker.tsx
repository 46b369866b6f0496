import { useWindowDimensions, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../design/createStyles';
import { MIN_TARGET_SIZE, RADIUS, SCREEN_GUTTER, SPACING } from '../../design/tokens';
import { formatWeekdays, toggleWeekday, WEEKDAYS } from '../../domain/habits';

const COMPACT_CIRCLE_SIZE = 40;
const MIN_ROW_WIDTH = WEEKDAYS.length * MIN_TARGET_SIZE;

interface WeekdayPickerProps {
  weekdays: number[];
  error?: string | null;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, error, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_GUTTER;
  // Where seven touch targets do not fit, the weekend moves to a second row.
  const rowStyle = contentWidth < MIN_ROW_WIDTH ? styles.wrappingRow : styles.row;
  const circleSize =
    contentWidth < MIN_ROW_WIDTH + SPACING.xxl ? COMPACT_CIRCLE_SIZE : MIN_TARGET_SIZE;

  return (
    <Stack gap="sm">
      <View style={styles.row}>
        <Text variant="label">Days</Text>
        <Text variant="caption" color="textMuted">
          {formatWeekdays(weekdays)}
        </Text>
      </View>
      <View role="group" aria-label="Days" style={rowStyle}>
        {WEEKDAYS.map(({ value, name }) => {
          const isSelected = weekdays.includes(value);
          return (
            <Touchable
              key={value}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => {
                onChange(toggleWeekday(weekdays, value));
              }}
              style={styles.target}
            >
              <View style={[styles.circle, { width: circleSize }, isSelected && styles.selected]}>
                <Text
                  variant="label"
                  color={isSelected ? 'onAccent' : 'text'}
                  maxFontSizeMultiplier={1.5}
                >
                  {name.charAt(0)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      {error ? <FieldError message={error} /> : null}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.accent },
}));
