import { useWindowDimensions } from 'react-native';

import type { Row } from '../../api/types';
import { Checkbox } from '../../components/Checkbox';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { WeekDots } from '../../components/WeekDots';
import { isHabitDue } from '../../domain/habits';
import { useToday } from '../../hooks/useDeviceState';
import { useDoneCount, useHabits, useHabitTick, useRecentDays } from './useHabits';

// At larger text sizes the name needs the width of the dots.
const MAX_FONT_SCALE_WITH_DOTS = 1.3;

/** The header and each row read their own logs, so that a tick does not render the list. */
export function HabitsToday() {
  const today = useToday();
  const dueHabits = useHabits()?.filter((habit) => isHabitDue(habit, today));
  if (!dueHabits?.length) return null;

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
  const showsDots = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_DOTS;
  return (
    <Checkbox {...tick} label={habit.name} trailing={showsDots && <WeekDots days={recentDays} />} />
  );
}
