import { useState } from 'react';

import type { EntryDraft } from '../../domain/journal';
import { buildJournalList, getSearchTerms, type ListedEntry } from '../../domain/journalList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedRows, useRows } from '../../hooks/useRows';
import { useServices } from '../../hooks/useRuntime';
import { useDrafts } from '../../hooks/useStoredValue';
import { getTextDraftKey } from '../../sync/textEditor';

const DRAFT_KEY_PREFIX = { name: getTextDraftKey({ entity: 'journalEntry', id: '' }) };

export interface Journal {
  status: 'loading' | 'empty' | 'ready';
  /** The loaded entries that match query. */
  entries: ListedEntry[];
  query: string;
  updateQuery: (query: string) => void;
  loadMore: () => void;
  createEntry: () => void;
}

export function useJournal(): Journal {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const [query, updateQuery] = useState('');
  const searchTerms = getSearchTerms(query);
  const { rows, loadMore } = usePagedRows('journalEntry', { search: searchTerms });
  const drafts = useDrafts<EntryDraft>(DRAFT_KEY_PREFIX);
  const hasRows = useRows('journalEntry', { limit: 1 }, (firstRows) => firstRows.length > 0);

  function getStatus(): Journal['status'] {
    if (!rows || !drafts || hasRows === undefined) return 'loading';
    return hasRows || drafts.length > 0 || query !== '' ? 'ready' : 'empty';
  }

  return {
    status: getStatus(),
    entries: buildJournalList(rows ?? [], drafts ?? [], searchTerms),
    query,
    updateQuery,
    loadMore,
    createEntry: () => {
      navigation.navigate('JournalEntry', { entryId: createId() });
    },
  };
}
