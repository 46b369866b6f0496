import type { CalendarDate } from './calendarDate';
import type { Root } from './roots';
import { countCharacters, MAX_LENGTHS } from './text';

const NEAR_LIMIT_LENGTH = MAX_LENGTHS.journalEntry * 0.9;

export type EntryLength = 'blank' | 'normal' | 'nearLimit' | 'overLimit';

export function classifyEntryLength(text: string): EntryLength {
  const characterCount = countCharacters(text);
  if (characterCount === 0) return 'blank';
  if (characterCount > MAX_LENGTHS.journalEntry) return 'overLimit';
  return characterCount >= NEAR_LIMIT_LENGTH ? 'nearLimit' : 'normal';
}

export interface Reflection {
  text: string;
  root: Root | null;
  /** True when the entry was edited after the model read it. */
  isOutdated: boolean;
}

interface ReflectedEntry {
  reflection: string | null;
  reflectionRoot: Root | null;
  reflectionSourceUpdatedAt: string | null;
  safetyFlag: boolean;
  updatedAt: string;
}

/** Returns null when entry has no reflection, or is flagged and so must show no coaching. */
export function getReflection(entry: ReflectedEntry): Reflection | null {
  if (entry.reflection === null || entry.safetyFlag) return null;
  return {
    text: entry.reflection,
    root: entry.reflectionRoot,
    isOutdated: entry.reflectionSourceUpdatedAt !== entry.updatedAt,
  };
}

/** Entry text that is over the limit, and so exists only on this device. */
export interface EntryDraft {
  target: { id: string; localDate: CalendarDate };
  text: string;
}
