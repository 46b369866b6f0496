import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ColorToken } from '../../../design/colors';
import { createStyles } from '../../../design/createStyles';
import { RADIUS, SPACING } from '../../../design/tokens';
import { useTheme } from '../../../design/useTheme';
import { type DayState, FREE_DAY_COUNT } from '../../../domain/pathDays';
import type { Root } from '../../../domain/roots';
import type { PathDay } from '../usePathProgress';

/** The space around the drawn square. It is part of the touch target. */
export const CELL_INSET = 4;
const RING_WIDTH = 2;
const MAX_FONT_SCALE = 1.3;

interface CellColors {
  fill: ColorToken;
  content: ColorToken;
}

function getCellColors(state: DayState, root: Root): CellColors {
  if (state === 'done') return { fill: root, content: 'onAccent' };
  if (state === 'open') return { fill: 'text', content: 'background' };
  if (state === 'missed') return { fill: 'background', content: root };
  return { fill: 'control', content: 'textMuted' };
}

interface DayCellProps {
  day: PathDay;
  label: string;
  currentDayNumber: number;
  onPress: () => void;
}

export function DayCell({ day, label, currentDayNumber, onPress }: DayCellProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, content } = getCellColors(day.state, day.root);
  const colorStyle = { backgroundColor: colors[fill], borderColor: colors[content] };
  const needsSubscription = day.state === 'lockedBySubscription';
  // Marks the first paid day and those already due; a lock on all 27 would dominate the grid.
  const hasLockIcon =
    needsSubscription && day.dayNumber <= Math.max(currentDayNumber, FREE_DAY_COUNT + 1);

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={needsSubscription ? 'Opens with a subscription' : undefined}
      style={styles.target}
      onPress={onPress}
    >
      {day.dayNumber === currentDayNumber && <View style={styles.ring} />}
      <View style={[styles.square, colorStyle, day.state === 'missed' && styles.missed]}>
        {day.state === 'done' ? (
          <Icon icon={Check} color={content} strokeWidth={2.4} />
        ) : (
          <Text color={content} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.number}>
            {day.dayNumber}
          </Text>
        )}
        {hasLockIcon && <Icon icon={Lock} color={content} size={10} strokeWidth={2.4} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { flex: 1, aspectRatio: 1, padding: CELL_INSET },
  square: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.field },
  missed: { borderWidth: 1.5, borderStyle: 'dashed' },
  number: { fontSize: 17, lineHeight: SPACING.xl, fontVariant: ['tabular-nums'] },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: RING_WIDTH,
    borderColor: colors.accent,
    borderRadius: RADIUS.field + CELL_INSET,
  },
}));
