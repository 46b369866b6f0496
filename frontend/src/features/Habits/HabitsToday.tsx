import Plus from 'lucide-react-native/icons/plus';
import { useWindowDimensions } from 'react-native';

import type { Row } from '../../api/types';
import { Checkbox } from '../../components/Checkbox';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { WeekDots } from '../../components/WeekDots';
import { isHabitDue } from '../../domain/habits';
import { useToday } from '../../hooks/useDeviceState';
import { useSheetState } from '../../hooks/useSheetState';
import { HabitSheet } from './HabitSheet';
import { useDoneCount, useHabits, useHabitTick, useRecentDays } from './useHabits';

// In a narrower window, scaled by the font size, the name needs the width of the dots.
const MIN_WIDTH_WITH_DOTS = 330;

export function HabitsToday() {
  const habits = useHabits();
  const sheet = useSheetState();

  return (
    <>
      {habits?.length === 0 && (
        <ListGroup>
          <ListRow
            icon={Plus}
            title="Add a habit"
            subtitle="Something small to tick each day"
            hasChevron={false}
            onPress={sheet.openSheet}
          />
        </ListGroup>
      )}
      {habits && <DueHabits habits={habits} />}
      <HabitSheet
        key={sheet.openCount}
        isOpen={sheet.isOpen}
        habit={null}
        onClose={sheet.closeSheet}
      />
    </>
  );
}

/** The header and each row read their own logs, so that a tick does not render the list. */
function DueHabits({ habits }: { habits: Row<'habit'>[] }) {
  const today = useToday();
  const dueHabits = habits.filter((habit) => isHabitDue(habit, today));
  if (dueHabits.length === 0) return null;

  return (
    <Stack gap="sm">
      <HabitsTodayHeader habits={dueHabits} />
      <ListGroup>
        {dueHabits.map((habit) => (
          <HabitsTodayRow key={habit.id} habit={habit} />
        ))}
      </ListGroup>
    </Stack>
  );
}

export function HabitsTodayHeader({ habits }: { habits: Row<'habit'>[] }) {
  const doneCount = useDoneCount(habits, useToday());
  return <SectionHeader title="Habits today" detail={`${doneCount} of ${habits.length}`} />;
}

export function HabitsTodayRow({ habit }: { habit: Row<'habit'> }) {
  const tick = useHabitTick(habit.id, useToday());
  const recentDays = useRecentDays(habit.id);
  const { width, fontScale } = useWindowDimensions();
  const showsDots = width >= MIN_WIDTH_WITH_DOTS * fontScale;
  return (
    <Checkbox
      {...tick}
      label={habit.name}
      accessibilityHint={`Done on ${recentDays.filter(Boolean).length} of the last ${recentDays.length} days`}
      trailing={showsDots && <WeekDots days={recentDays} />}
    />
  );
}
