import type { CalendarDate } from '../domain/calendarDate';
import { countCharacters, MAX_LENGTHS } from '../domain/text';
import { writeValue } from '../storage/keyValueQueries';
import { drafts } from '../storage/schema';
import { createSerialQueue } from '../storage/serialQueue';
import type { SyncContext } from './context';
import { planChange } from './saveChange';

/** A journal entry's text, or a task's note. */
export type TextTarget =
  | { entity: 'journalEntry'; id: string; localDate: CalendarDate }
  | { entity: 'dayTask'; id: string };

/** Text that is over its limit. It stays on the device, unqueued, until it fits. */
export interface TextDraft {
  target: TextTarget;
  text: string;
  baseText: string | null;
}

export interface TextEditor {
  saveText: (text: string) => Promise<void>;
  /** Deletes the row and its draft. Text that this editor never showed survives on the server. */
  deleteRow: () => Promise<void>;
}

export function getTextDraftKey({ entity, id }: Pick<TextTarget, 'entity' | 'id'>): string {
  return `${entity}:${id}`;
}

function getMaxLength(target: TextTarget): number {
  return target.entity === 'journalEntry' ? MAX_LENGTHS.journalEntry : MAX_LENGTHS.taskNote;
}

function buildFields(target: TextTarget, text: string): object {
  return target.entity === 'journalEntry' ? { text, localDate: target.localDate } : { note: text };
}

/**
 * Saves one open editor's text. It sends what it loaded or last saved as baseText, which lets the
 * server keep a copy of any text that this editor never showed. loadedText is null for no text.
 */
export function createTextEditor(
  context: SyncContext,
  target: TextTarget,
  loadedText: string | null,
): TextEditor {
  const { commit, orm } = context.database;
  const { entity, id } = target;
  const editorId = context.createId();
  const enqueue = createSerialQueue();
  let baseText = loadedText;

  const writeDraft = (draft: TextDraft | null) =>
    writeValue(orm, drafts, getTextDraftKey(target), draft);

  async function saveText(text: string): Promise<void> {
    const length = countCharacters(text);
    const isBlankEntry = entity === 'journalEntry' && length === 0;
    if (length > getMaxLength(target)) {
      await commit(() => [writeDraft({ target, text, baseText })]);
    } else if (isBlankEntry || text === baseText) {
      await commit(() => [writeDraft(null)]);
    } else {
      const change = { entity, id, fields: buildFields(target, text), baseText, editorId };
      await commit(async () => [...(await planChange(context, change)), writeDraft(null)]);
      baseText = text;
    }
  }

  function deleteRow(): Promise<void> {
    return commit(async () => [
      ...(baseText === null
        ? []
        : await planChange(context, { entity, id, fields: null, baseText })),
      writeDraft(null),
    ]);
  }

  return {
    saveText: (text) => enqueue(() => saveText(text)),
    deleteRow: () => enqueue(deleteRow),
  };
}
