import type { CalendarDate } from './calendarDate';
import type { EntryDraft } from './journal';
import type { Root } from './roots';
import { normalizeForSearch } from './text';

interface StoredEntry {
  id: string;
  localDate: CalendarDate;
  text: string;
  conflictSourceId: string | null;
  reflectionRoot: Root | null;
}

export interface ListedEntry extends StoredEntry {
  isOverLimit: boolean;
  /** True for the first entry of each date, which carries the date heading. */
  isFirstOfDate: boolean;
}

/** Returns query without the quotation marks and commas that people put around search words. */
export function getSearchTerms(query: string): string {
  return query.replace(/["“”„«»,]/g, ' ').trim();
}

function matchesQuery(text: string, query: string): boolean {
  const searchText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(' ')
    .every((word) => searchText.includes(word));
}

function convertDraft({ target, text }: EntryDraft): StoredEntry {
  const { id, localDate } = target;
  return { id, localDate, text, conflictSourceId: null, reflectionRoot: null };
}

/**
 * Merges drafts into entries, newest date first. entries must already match query and be newest
 * first. A draft replaces its entry, and leads its date.
 */
export function buildJournalList(
  entries: StoredEntry[],
  drafts: EntryDraft[],
  query: string,
): ListedEntry[] {
  const draftIds = new Set(drafts.map((draft) => draft.target.id));
  const mergedEntries = [
    ...drafts.filter((draft) => matchesQuery(draft.text, query)).map(convertDraft),
    ...entries.filter((entry) => !draftIds.has(entry.id)),
  ].sort((first, second) => Date.parse(second.localDate) - Date.parse(first.localDate));

  return mergedEntries.map((entry, index) => ({
    ...entry,
    isOverLimit: draftIds.has(entry.id),
    isFirstOfDate: entry.localDate !== mergedEntries[index - 1]?.localDate,
  }));
}
