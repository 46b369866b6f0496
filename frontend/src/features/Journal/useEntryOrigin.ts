import { useState } from 'react';

import type { CalendarDate } from '../../domain/calendarDate';
import type { EntryDraft } from '../../domain/journal';
import { useToday } from '../../hooks/useDeviceState';
import { useRow } from '../../hooks/useRows';
import { useDraft } from '../../hooks/useStoredValue';
import { getTextDraftKey } from '../../sync/textEditor';

export interface EntryOrigin {
  id: string;
  localDate: CalendarDate;
  isNew: boolean;
  isConflictCopy: boolean;
}

/**
 * Describes the entry as it was opened; undefined while it loads. The result never changes, so an
 * entry that is started before midnight keeps its date.
 */
export function useEntryOrigin(id: string): EntryOrigin | undefined {
  const today = useToday();
  const [origin, setOrigin] = useState<EntryOrigin>();
  const entry = useRow('journalEntry', origin ? undefined : id);
  const draft = useDraft<EntryDraft>({ name: getTextDraftKey({ entity: 'journalEntry', id }) });

  if (!origin && entry !== undefined && draft !== undefined) {
    setOrigin({
      id,
      localDate: entry?.localDate ?? draft?.target.localDate ?? today,
      isNew: !entry && !draft,
      isConflictCopy: Boolean(entry?.conflictSourceId),
    });
  }
  return origin;
}
