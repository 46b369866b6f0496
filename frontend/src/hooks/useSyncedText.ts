import { useRef, useState } from 'react';

import { AUTOSAVE_DELAY_MS } from '../store/autosaver';
import {
  createTextEditor,
  getTextDraftKey,
  type TextDraft,
  type TextEditor,
  type TextTarget,
} from '../sync/textEditor';
import { useAccount } from './useAccount';
import { type Autosave, useAutosave } from './useAutosave';
import { useDraft } from './useStoredValue';

// Longer than the autosave interval, so that continuous typing is sent once, at the next pause.
const SYNC_DELAY_MS = AUTOSAVE_DELAY_MS + 100;

export interface SyncedText extends Pick<Autosave, 'status' | 'flush'> {
  /** Undefined while a possible over-limit draft loads. */
  text: string | undefined;
  updateText: (text: string) => void;
  deleteRow: () => Promise<void>;
}

/**
 * The state of an editor for journal text or a task note. It follows storedText (null for none)
 * until the first keystroke; after that, only the member changes what is on screen.
 */
export function useSyncedText(target: TextTarget, storedText: string | null): SyncedText {
  const account = useAccount();
  const draft = useDraft<TextDraft>({ name: getTextDraftKey(target) });
  const autosave = useAutosave();
  const editorRef = useRef<TextEditor>(null);
  const [editedText, setEditedText] = useState<string>();
  const loadedText = draft === undefined ? undefined : (draft?.text ?? storedText ?? '');

  function getEditor(): TextEditor {
    editorRef.current ??= createTextEditor(account, target, draft ? draft.baseText : storedText);
    return editorRef.current;
  }

  return {
    text: editedText ?? loadedText,
    status: autosave.status,
    flush: autosave.flush,
    updateText: (text) => {
      const editor = getEditor();
      setEditedText(text);
      autosave.schedule(async () => {
        await editor.saveText(text);
        account.sync.scheduleSync(SYNC_DELAY_MS);
      });
    },
    deleteRow: async () => {
      // A save that ran after the deletion would bring the text back as a conflict copy.
      await autosave.flush();
      await getEditor().deleteRow();
      autosave.cancel();
      void account.sync.syncNow();
    },
  };
}
