import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SCREEN_GUTTER, SPACING } from '../../design/tokens';
import { mergePendingChanges } from '../../domain/unsyncedChanges';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useSheetState } from '../../hooks/useSheetState';
import type { QueuedItem } from '../../storage/queueQueries';
import { UnsyncedChangeCard } from './UnsyncedChangeCard';
import { useChangeActions } from './useChangeActions';

export function UnsyncedChangeList({ items }: { items: QueuedItem[] }) {
  const isOnline = useIsOnline();
  const { retryingItemId, retryItem, discardItem } = useChangeActions();
  const discardDialog = useSheetState<QueuedItem>();

  function confirmDiscard(): void {
    discardDialog.closeSheet();
    if (discardDialog.item) discardItem(discardDialog.item);
  }

  return (
    <>
      <FlashList
        data={mergePendingChanges(items)}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack style={styles.header}>
            {!isOnline && <OfflineBanner />}
            <ScreenTitle title="Some changes not synced" />
            <Text color="textSecondary">
              {"These are safe on this phone, but haven't reached your account."}
            </Text>
          </Stack>
        }
        renderItem={({ item }) => (
          <UnsyncedChangeCard
            item={item}
            isRetrying={item.id === retryingItemId}
            onRetry={retryItem}
            onDiscard={discardDialog.openSheet}
          />
        )}
      />
      <ConfirmDialog
        isOpen={discardDialog.isOpen}
        title="Discard this change?"
        message="It exists only on this phone and can't be brought back. Copy any text you want to keep first."
        confirmLabel="Discard change"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={confirmDiscard}
        onCancel={discardDialog.closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER },
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
