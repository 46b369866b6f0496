import type { SyncContext } from './context';
import { pullChanges } from './pull';
import { pushQueue } from './push';

/** Pushes until the queue is empty, then pulls until nothing is left. Run one call at a time. */
export async function syncAccount(
  context: SyncContext,
  onRowsStored: (rowCount: number) => void = () => undefined,
): Promise<void> {
  let hasItemsToPush = true;
  while (hasItemsToPush) {
    await pushQueue(context);
    hasItemsToPush = await pullChanges(context, onRowsStored);
  }
}
