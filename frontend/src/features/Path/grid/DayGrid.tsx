import { StyleSheet, View } from 'react-native';

import { Entrance } from '../../../components/Entrance';
import type { CalendarDate } from '../../../domain/calendarDate';
import { getDayDate, PATH_DAY_COUNT } from '../../../domain/pathDays';
import { formatOpeningDate } from '../../../domain/pathLabels';
import { useToday } from '../../../hooks/useDeviceState';
import { useOpenDay } from '../useOpenDay';
import type { PathDay, PathProgress } from '../usePathProgress';
import { CELL_INSET, DayCell } from './DayCell';

// Six columns leave each cell 48 points on a 320-point screen.
const COLUMN_COUNT = 6;
const ROW_INDEXES = Array.from({ length: PATH_DAY_COUNT / COLUMN_COUNT }, (_, index) => index);

function describeState(day: PathDay, startDate: CalendarDate, today: CalendarDate): string {
  if (day.state === 'lockedBySubscription') return 'locked';
  if (day.state !== 'lockedByDate') return day.state;
  return `locked, opens ${formatOpeningDate(getDayDate(startDate, day.dayNumber), today)}`;
}

export function DayGrid({ progress }: { progress: PathProgress }) {
  const { path, days, currentDayNumber } = progress;
  const today = useToday();
  const openDay = useOpenDay(progress);

  return (
    <View role="group" aria-label="Your 30 days" style={styles.grid}>
      {ROW_INDEXES.map((rowIndex) => (
        <Entrance key={rowIndex} index={rowIndex} style={styles.row}>
          {days.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT).map((day) => (
            <DayCell
              key={day.id}
              day={day}
              label={`Day ${day.dayNumber}, ${describeState(day, path.startDate, today)}`}
              currentDayNumber={currentDayNumber}
              onPress={() => {
                openDay(day);
              }}
            />
          ))}
        </Entrance>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -CELL_INSET },
  row: { flexDirection: 'row' },
});
