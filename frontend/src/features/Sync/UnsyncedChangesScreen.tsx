import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFailedItems, useQueuedRowCount } from '../../hooks/useSyncState';
import { UnsyncedChangeList } from './UnsyncedChangeList';

export function UnsyncedChangesScreen() {
  const navigation = useAppNavigation();
  const items = useFailedItems();
  const queuedRowCount = useQueuedRowCount();
  const isWaiting = Boolean(queuedRowCount);

  if (items?.length) {
    return (
      <Screen onBack={navigation.goBack} isScrollable={false} isPadded={false}>
        <UnsyncedChangeList items={items} />
      </Screen>
    );
  }
  return (
    <Screen onBack={navigation.goBack}>
      {items === undefined || queuedRowCount === undefined ? (
        <Skeleton />
      ) : (
        <EmptyState
          title={isWaiting ? 'Waiting to sync' : 'Everything is synced'}
          message={
            isWaiting
              ? 'Your latest changes are kept here and will be sent on their own.'
              : 'Nothing here needs your attention.'
          }
          action={{ label: 'Return to Profile', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
