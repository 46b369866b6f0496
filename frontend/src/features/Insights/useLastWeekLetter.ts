import { useState } from 'react';

import type { Row } from '../../api/types';
import type { CalendarDate } from '../../domain/calendarDate';
import { getPreviousWeekStart } from '../../domain/letters';
import { useToday } from '../../hooks/useDeviceState';
import { useRows } from '../../hooks/useRows';
import { useServices } from '../../hooks/useRuntime';
import { useServerAction } from '../../hooks/useServerAction';
import { useJobPolling } from '../../hooks/useSyncState';

export interface LastWeekLetter {
  /** missing: not requested yet. noActivity: the server found nothing to write about. */
  status: Row<'weeklyLetter'>['status'] | 'loading' | 'missing' | 'noActivity';
  isRequesting: boolean;
  wasRequested: boolean;
  errorMessage: string | null;
  requestLetter: () => void;
}

export function useLastWeekLetter(): LastWeekLetter {
  const weekStart = getPreviousWeekStart(useToday());
  // The server writes at most one letter per week, so every attempt can share one request id.
  const [requestId] = useState(useServices().createId);
  const [requestedWeekStart, setRequestedWeekStart] = useState<CalendarDate>();
  const action = useServerAction({ usesAi: true, syncsFirst: true, paywallReason: 'letters' });
  const wasRequested = requestedWeekStart === weekStart;
  const jobStatus = useRows(
    'weeklyLetter',
    { from: weekStart, to: weekStart },
    ([letter]) => letter?.status ?? null,
  );
  useJobPolling(jobStatus === 'pending');

  async function requestLetter(): Promise<void> {
    const outcome = await action.runAction((api) => api.requestLetter({ id: requestId }));
    if (outcome.status === 'sent') setRequestedWeekStart(weekStart);
  }

  const statusWithoutRow = wasRequested ? 'noActivity' : 'missing';
  return {
    status: jobStatus === undefined ? 'loading' : (jobStatus ?? statusWithoutRow),
    isRequesting: action.isPending,
    wasRequested,
    errorMessage: action.errorMessage,
    requestLetter: () => void requestLetter(),
  };
}
