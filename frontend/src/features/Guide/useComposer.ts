import { useState } from 'react';

import { countCharacters, MAX_LENGTHS } from '../../domain/text';
import { useAccount } from '../../hooks/useAccount';
import { useAutosave } from '../../hooks/useAutosave';
import { useDraft } from '../../hooks/useStoredValue';
import { COMPOSER_DRAFT_KEY } from './storedKeys';

const CHARACTER_COUNT_THRESHOLD = 800;

/** onSend resolves to true once it has stored the text; only then is the draft cleared. */
export function useComposer(onSend: (text: string) => Promise<boolean>) {
  const account = useAccount();
  const draft = useDraft(COMPOSER_DRAFT_KEY);
  const autosave = useAutosave();
  const [editedText, setEditedText] = useState<string>();
  const text = editedText ?? draft ?? '';
  const characterCount = countCharacters(text);

  function updateText(newText: string): void {
    setEditedText(newText);
    const newDraft = countCharacters(newText) > 0 ? newText : null;
    autosave.schedule(() => account.saveDraft(COMPOSER_DRAFT_KEY.name, newDraft));
  }

  async function submitText(): Promise<void> {
    if (!(await onSend(text))) return;
    updateText('');
    await autosave.flush();
  }

  return {
    text,
    isLoaded: draft !== undefined,
    isValid: characterCount > 0 && characterCount <= MAX_LENGTHS.chatMessage,
    isNearLimit: characterCount >= CHARACTER_COUNT_THRESHOLD,
    hasSaveFailed: autosave.status === 'failed',
    updateText,
    saveDraft: () => void autosave.flush(),
    submitText: () => void submitText(),
  };
}
