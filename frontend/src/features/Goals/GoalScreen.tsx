import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useRow, useRows } from '../../hooks/useRows';
import { GoalDetail } from './GoalDetail';

export function GoalScreen() {
  const navigation = useAppNavigation();
  const { goalId } = useRouteParams<'Goal'>();
  const goal = useRow('goal', goalId);
  const steps = useRows('goalStep', { group: goalId });

  function goBack(): void {
    navigation.goBack();
  }

  if (goal && steps) return <GoalDetail goal={goal} steps={steps} onBack={goBack} />;
  return (
    <Screen onBack={goBack}>
      {goal === null ? (
        <EmptyState title="This goal was deleted." action={{ label: 'Go back', onPress: goBack }} />
      ) : (
        <Skeleton heights={[56, 280]} />
      )}
    </Screen>
  );
}
