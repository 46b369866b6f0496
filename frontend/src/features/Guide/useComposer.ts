import { useRef, useState } from 'react';

import { countCharacters, MAX_LENGTHS } from '../../domain/text';
import { useAccount } from '../../hooks/useAccount';
import { useAutosave } from '../../hooks/useAutosave';
import { useDraft } from '../../hooks/useStoredValue';
import { COMPOSER_DRAFT_KEY } from './storedKeys';
import type { SendMessage } from './useMessageDelivery';

const CHARACTER_COUNT_THRESHOLD = 800;

/** onSend resolves to true once it has stored the text; otherwise the text returns to the field. */
export function useComposer(onSend: SendMessage) {
  const account = useAccount();
  const draft = useDraft(COMPOSER_DRAFT_KEY);
  const autosave = useAutosave();
  const [editedText, setEditedText] = useState<string>();
  // Also holds what was typed while a message was being stored.
  const latestText = useRef('');
  const isSubmitting = useRef(false);
  const text = editedText ?? draft ?? '';
  const characterCount = countCharacters(text);

  function updateText(newText: string): void {
    latestText.current = newText;
    setEditedText(newText);
    const newDraft = countCharacters(newText) > 0 ? newText : null;
    autosave.schedule(() => account.saveDraft(COMPOSER_DRAFT_KEY.name, newDraft));
  }

  async function saveText(newText: string): Promise<void> {
    updateText(newText);
    await autosave.flush();
  }

  async function submitText(): Promise<void> {
    // A second tap can arrive before the first has rendered.
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    latestText.current = '';
    setEditedText('');
    const isStored = await onSend(text, () => saveText(latestText.current));
    isSubmitting.current = false;
    if (!isStored) await saveText(text + latestText.current);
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
