import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** The screen in place of a report that is loading or is not on this device. */
export function ReportFallback({ isLoading }: { isLoading: boolean }) {
  const navigation = useAppNavigation();

  return (
    <Screen onBack={navigation.goBack}>
      {isLoading ? (
        <Skeleton heights={[260, 140, 140]} />
      ) : (
        <EmptyState
          title="This report isn't here yet."
          message="It will appear once this phone has synced."
        />
      )}
    </Screen>
  );
}
