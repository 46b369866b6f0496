import type { PropsWithChildren } from 'react';

import { useSyncState } from '../../hooks/useSyncState';
import { HistoryProgressScreen } from './HistoryProgressScreen';

/** Holds children back until this device has pulled the account's history once. */
export function HistoryGate({ children }: PropsWithChildren) {
  const hasHistory = useSyncState((state) => state.hasHistory);
  if (hasHistory === undefined) return null;
  return hasHistory ? children : <HistoryProgressScreen />;
}
