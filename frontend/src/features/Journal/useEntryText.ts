import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { classifyEntryLength } from '../../domain/journal';
import { useRow } from '../../hooks/useRows';
import { useGuardedWrite } from '../../hooks/useSaveChange';
import { useSyncedText } from '../../hooks/useSyncedText';
import type { EditorStore } from './editorStore';
import type { EntryOrigin } from './useEntryOrigin';

/** The entry's stored text. It outlasts a deletion, so that the text stays on screen. */
function useStoredText(entryId: string) {
  const currentText = useRow('journalEntry', entryId, (entry) => entry?.text ?? null);
  const [lastText, setLastText] = useState<string | null>(null);
  const [wasDeleted, setWasDeleted] = useState(false);

  if (currentText && currentText !== lastText) setLastText(currentText);
  if (currentText === null && lastText !== null && !wasDeleted) setWasDeleted(true);
  return { storedText: currentText ?? lastText, isLoading: currentText === undefined, wasDeleted };
}

/** The editor's text, undefined while it loads. An entry that is left empty is deleted. */
export function useEntryText({ id, localDate }: EntryOrigin, editorStore: EditorStore) {
  const guardWrite = useGuardedWrite();
  const { storedText, isLoading, wasDeleted } = useStoredText(id);
  const syncedText = useSyncedText({ entity: 'journalEntry', id, localDate }, storedText);
  const { status, flush, updateText, deleteRow } = syncedText;
  const [isDeleting, setIsDeleting] = useState(false);
  const text = isLoading ? undefined : syncedText.text;
  const length = classifyEntryLength(text ?? '');

  async function deleteEntry(): Promise<boolean> {
    setIsDeleting(true);
    const isDeleted = await guardWrite(deleteRow());
    setIsDeleting(isDeleted);
    return isDeleted;
  }

  useLayoutEffect(() => {
    editorStore.setState({
      text: text ?? '',
      length,
      saveStatus: status,
      wasDeletedElsewhere: wasDeleted && !isDeleting,
      flush,
      deleteEntry,
    });
  });

  const deleteIfEmptied = useEffectEvent(() => {
    const wasEdited = status !== 'idle';
    if (wasEdited && length === 'blank') void guardWrite(deleteRow());
  });
  useEffect(
    () => () => {
      deleteIfEmptied();
    },
    [],
  );

  return { text, updateText, flush };
}
