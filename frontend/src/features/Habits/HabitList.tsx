import { useState } from 'react';

import type { Row } from '../../api/types';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Entrance } from '../../components/Entrance';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSheetState } from '../../hooks/useSheetState';
import { HabitCard } from './HabitCard';
import { HabitHistorySheet } from './HabitHistorySheet';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { SwipeToDelete } from './SwipeToDelete';
import { useHabitDeletePrompt } from './useHabitDeletePrompt';

interface HabitListProps {
  habits: Row<'habit'>[];
  onEdit: (habit: Row<'habit'>) => void;
}

export function HabitList({ habits, onEdit }: HabitListProps) {
  const history = useSheetState<Row<'habit'>>();
  const [swipedHabit, setSwipedHabit] = useState<Row<'habit'> | null>(null);
  const deletePrompt = useHabitDeletePrompt(swipedHabit);

  return (
    <Stack>
      {habits.some((habit) => habit.reminderTime) && <ReminderPermissionNotice offersPrompt />}
      {habits.map((habit) => (
        <Entrance key={habit.id}>
          <SwipeToDelete
            onDelete={() => {
              setSwipedHabit(habit);
            }}
          >
            <HabitCard
              habit={habit}
              onEdit={() => {
                onEdit(habit);
              }}
              onOpenHistory={() => {
                history.openSheet(habit);
              }}
            />
          </SwipeToDelete>
        </Entrance>
      ))}
      <Text variant="caption" color="textMuted" align="center">
        Tap the dots to tick an earlier day.
      </Text>
      {history.item && (
        <HabitHistorySheet
          isOpen={history.isOpen}
          habit={history.item}
          onClose={history.closeSheet}
        />
      )}
      {deletePrompt && (
        <ConfirmDialog
          {...deletePrompt}
          isOpen
          isDestructive
          onConfirm={() => {
            setSwipedHabit(null);
            deletePrompt.onConfirm();
          }}
          onCancel={() => {
            setSwipedHabit(null);
          }}
        />
      )}
    </Stack>
  );
}
