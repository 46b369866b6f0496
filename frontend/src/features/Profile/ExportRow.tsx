import Download from 'lucide-react-native/icons/download';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SPACING } from '../../design/tokens';
import { formatChangeCount } from '../../domain/profile';
import { useIsOnline } from '../../hooks/useDeviceState';
import { OFFLINE_AI_MESSAGE } from '../../hooks/useServerAction';
import { useExport } from './useExport';

const PENDING_MESSAGE = 'Preparing your file…';

export function ExportRow() {
  const isOnline = useIsOnline();
  const { isPending, errorMessage, unsentCount, startExport, confirmExport, cancelExport } =
    useExport();
  const idleSubtitle = isOnline ? 'All you have written, as a JSON file' : OFFLINE_AI_MESSAGE;
  useAnnouncement(isPending ? PENDING_MESSAGE : null);

  return (
    <>
      <ListRow
        icon={Download}
        title="Export my data"
        subtitle={isPending ? PENDING_MESSAGE : idleSubtitle}
        isDisabled={!isOnline || isPending}
        onPress={startExport}
      />
      {errorMessage && (
        <View style={styles.error}>
          <Notice variant="error" message={errorMessage} onAction={startExport} />
        </View>
      )}
      <ConfirmDialog
        isOpen={unsentCount > 0}
        title={`Export without ${formatChangeCount(unsentCount)}?`}
        message="Drafts and changes that haven't synced are only on this phone, so they won't be in the file."
        confirmLabel="Export anyway"
        onConfirm={confirmExport}
        onCancel={cancelExport}
      />
    </>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: SPACING.lg } });
