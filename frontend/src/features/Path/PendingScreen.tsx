import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Shown while the row of a route loads, or when this device does not have it. */
export function PendingScreen({ isMissing = false }: { isMissing?: boolean }) {
  const navigation = useAppNavigation();

  return (
    <Screen onBack={navigation.goBack}>
      {isMissing ? (
        <EmptyState
          title="Not on this phone"
          message="Go back and open your path again from Practice."
        />
      ) : (
        <Skeleton heights={[76, 160, 120]} />
      )}
    </Screen>
  );
}
