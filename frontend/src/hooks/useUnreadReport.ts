import { useEffect } from 'react';

import { useAccount } from './useAccount';
import { useGuardedWrite } from './useSaveChange';
import { type StoredKey, useSetting } from './useStoredValue';

/** The id of a report that was requested on this device and has not been opened yet. */
export const UNREAD_REPORT_KEY: StoredKey<string> = { name: 'unreadReportId' };

export function useMarkReportRead(reportId: string): void {
  const account = useAccount();
  const guardWrite = useGuardedWrite();
  const isUnread = useSetting(UNREAD_REPORT_KEY) === reportId;

  useEffect(() => {
    if (isUnread) void guardWrite(account.saveSetting(UNREAD_REPORT_KEY.name, null));
  }, [isUnread, account, guardWrite]);
}
