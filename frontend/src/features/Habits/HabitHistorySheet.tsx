import type { Row } from '../../api/types';
import { Checkbox } from '../../components/Checkbox';
import { ListGroup } from '../../components/ListGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { CalendarDate } from '../../domain/calendarDate';
import { formatRelativeDate } from '../../domain/dateFormat';
import { isHabitDue, listRecentDates } from '../../domain/habits';
import { useToday } from '../../hooks/useDeviceState';
import { useHabitTick } from './useHabits';

interface HabitHistorySheetProps {
  isOpen: boolean;
  habit: Row<'habit'>;
  onClose: () => void;
}

export function HabitHistorySheet({ isOpen, habit, onClose }: HabitHistorySheetProps) {
  const dates = listRecentDates(useToday()).reverse();

  return (
    <Sheet isOpen={isOpen} title="Last 7 days" onClose={onClose}>
      <Text variant="label" color="textSecondary">
        {habit.name}
      </Text>
      <ListGroup>
        {dates.map((date) => (
          <DayCheckbox key={date} habit={habit} date={date} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

function DayCheckbox({ habit, date }: { habit: Row<'habit'>; date: CalendarDate }) {
  const today = useToday();
  const tick = useHabitTick(habit.id, date);

  return (
    <Checkbox
      {...tick}
      label={formatRelativeDate(date, today)}
      subtitle={isHabitDue(habit, date) ? undefined : 'Day off'}
    />
  );
}
