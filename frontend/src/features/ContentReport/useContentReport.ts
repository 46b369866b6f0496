import { useState } from 'react';

import type { RequestBody } from '../../api/types';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useRuntime';
import { useServerAction } from '../../hooks/useServerAction';

export type ReportReason = RequestBody<'/content-reports'>['reason'];

export function useContentReport() {
  const { entity, entityId } = useRouteParams<'ContentReport'>();
  // One id for every attempt, so that a retry after a lost response stores no second report.
  const [id] = useState(useServices().createId);
  const { runAction, isPending, errorMessage } = useServerAction();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [isSent, setIsSent] = useState(false);

  async function sendReport(): Promise<void> {
    if (!reason) return;
    const outcome = await runAction(async (api) => {
      await api.reportContent({ id, entity, entityId, reason });
      return { rows: [] };
    });
    if (outcome.status === 'sent') setIsSent(true);
  }

  return {
    entity,
    reason,
    isPending,
    isSent,
    errorMessage,
    selectReason: setReason,
    sendReport: () => void sendReport(),
  };
}
