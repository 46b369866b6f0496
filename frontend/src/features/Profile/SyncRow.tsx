import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useStore } from 'zustand';

import { ListRow } from '../../components/ListRow';
import { describeSync } from '../../domain/profile';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useRequest } from '../../hooks/useRequest';
import { useQueuedRowCount } from '../../hooks/useSyncState';

export function SyncRow() {
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const queuedRowCount = useQueuedRowCount() ?? 0;
  const hasLastPassFailed = useStore(sync.statusStore, (status) => status.hasLastPassFailed);
  const { runRequest, isPending } = useRequest();

  return (
    <ListRow
      icon={RefreshCw}
      title="Sync now"
      subtitle={
        isPending ? 'Syncing…' : describeSync({ queuedRowCount, isOnline, hasLastPassFailed })
      }
      hasChevron={false}
      isDisabled={!isOnline}
      onPress={() => void runRequest(sync.syncNow)}
    />
  );
}
