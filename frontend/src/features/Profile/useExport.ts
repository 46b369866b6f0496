import { useState } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useDeviceState';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useRuntime';
import { DownloadError } from '../../platform/download';
import { countUnsentChanges } from '../../sync/failedItems';

const SESSION_END_STATUSES = [401, 410];
const RATE_LIMIT_STATUS = 429;

function getExportErrorMessage(error: Error): string {
  return error instanceof DownloadError && error.status === RATE_LIMIT_STATUS
    ? "You've exported several times recently. Try again in an hour."
    : "Couldn't export your data. Check your connection and try again.";
}

export function useExport() {
  const account = useAccount();
  const { config, fileSharing } = useServices();
  const today = useToday();
  const { runRequest, isPending, error } = useRequest();
  const [unsentCount, setUnsentCount] = useState(0);

  async function shareExport(): Promise<void> {
    try {
      await fileSharing.shareDownload({
        url: `${config.apiUrl}/export`,
        token: account.token,
        fileName: `understory-${today}.json`,
      });
    } catch (cause) {
      // The download bypasses the API client, which ends the session when it gets the same answer.
      if (cause instanceof DownloadError && SESSION_END_STATUSES.includes(cause.status)) {
        await account.sync.syncNow();
      }
      throw cause;
    }
  }

  async function syncAndShareExport(): Promise<void> {
    await account.sync.syncNow();
    const count = await countUnsentChanges(account.database.orm);
    setUnsentCount(count);
    if (count === 0) await shareExport();
  }

  return {
    isPending,
    errorMessage: error && getExportErrorMessage(error),
    /** Above 0 while the member is being asked whether to export without these changes. */
    unsentCount,
    startExport: () => void runRequest(syncAndShareExport),
    confirmExport: () => {
      setUnsentCount(0);
      void runRequest(shareExport);
    },
    cancelExport: () => {
      setUnsentCount(0);
    },
  };
}
