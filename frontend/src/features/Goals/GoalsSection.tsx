import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Entrance } from '../../components/Entrance';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { sortGoals } from '../../domain/goals';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRows } from '../../hooks/useRows';
import { useSheetState } from '../../hooks/useSheetState';
import { useIsSubscribed } from '../../hooks/useUser';
import { GoalCard } from './GoalCard';
import { GoalSheet } from './GoalSheet';

export function GoalsSection() {
  const navigation = useAppNavigation();
  const goals = useRows('goal', {}, sortGoals);
  const isSubscribed = useIsSubscribed();
  const sheet = useSheetState();
  if (goals === undefined || isSubscribed === undefined) return <Skeleton heights={[110, 110]} />;

  function startNewGoal(): void {
    if (isSubscribed) sheet.openSheet();
    else navigation.navigate('Paywall', { reason: 'goals' });
  }

  function openGoal(goalId: string): void {
    sheet.closeSheet();
    navigation.navigate('Goal', { goalId });
  }

  const addAction = { label: 'Add goal', icon: Plus, onPress: startNewGoal };
  const subscriptionNote = !isSubscribed && (
    <Text variant="caption" color="textMuted" align="center">
      New goals come with a subscription.
    </Text>
  );

  return (
    <>
      {goals.length === 0 ? (
        <EmptyState
          title="Add a goal of your own."
          message="Wren turns it into small steps that fit beside your daily task."
          action={addAction}
        >
          {subscriptionNote}
        </EmptyState>
      ) : (
        <>
          <Stack>
            {goals.map((goal) => (
              <Entrance key={goal.id}>
                <GoalCard
                  goal={goal}
                  onPress={() => {
                    openGoal(goal.id);
                  }}
                />
              </Entrance>
            ))}
          </Stack>
          <Button {...addAction} />
          {subscriptionNote}
        </>
      )}
      <GoalSheet
        key={sheet.openCount}
        isOpen={sheet.isOpen}
        goal={null}
        onSaved={openGoal}
        onClose={sheet.closeSheet}
      />
    </>
  );
}
