import Plus from 'lucide-react-native/icons/plus';

import type { Row } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { useSheetState } from '../../hooks/useSheetState';
import { HabitList } from './HabitList';
import { HabitSheet } from './HabitSheet';
import { useHabits } from './useHabits';

export function HabitsSection() {
  const habits = useHabits();
  const sheet = useSheetState<Row<'habit'>>();
  const addAction = { label: 'Add habit', icon: Plus, onPress: sheet.openSheet };

  return (
    <>
      {habits === undefined && <Skeleton heights={[70, 70, 70]} />}
      {habits?.length === 0 && (
        <EmptyState
          title="Start with one habit."
          message="Pick something small enough to do on a tired day."
          action={addAction}
        />
      )}
      {habits && habits.length > 0 && (
        <>
          <HabitList habits={habits} onEdit={sheet.openSheet} />
          <Button {...addAction} />
        </>
      )}
      <HabitSheet
        key={sheet.openCount}
        isOpen={sheet.isOpen}
        habit={sheet.item}
        onClose={sheet.closeSheet}
      />
    </>
  );
}
