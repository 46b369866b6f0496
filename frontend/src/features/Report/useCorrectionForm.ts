import { useState } from 'react';

import type { Row } from '../../api/types';
import type { ReportSection } from '../../domain/reportSections';
import { validateRequiredText } from '../../domain/requiredText';
import { MAX_LENGTHS, sanitizeText } from '../../domain/text';
import { useServices } from '../../hooks/useRuntime';
import { SAVE_FAILURE_MESSAGE, useSaveChange } from '../../hooks/useSaveChange';

const EMPTY_MESSAGE = 'Write what you would change.';

export interface CorrectionTarget {
  reportId: string;
  section: ReportSection;
  /** Null for a new correction. */
  correction: Row<'reportCorrection'> | null;
}

export function useCorrectionForm(target: CorrectionTarget | null, onClose: () => void) {
  const { createId } = useServices();
  const saveChange = useSaveChange();
  const [editedText, setEditedText] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const storedText = target?.correction?.text ?? '';
  const text = editedText ?? storedText;
  const hasUnsavedText = text.trim() !== storedText;

  function closeForm(): void {
    setEditedText(undefined);
    setErrorMessage(null);
    setIsConfirmingDiscard(false);
    onClose();
  }

  /** A null nextText deletes the correction. */
  async function writeCorrection(nextText: string | null): Promise<void> {
    if (!target) return;
    const { reportId, section, correction } = target;
    setIsSaving(true);
    const isSaved = await saveChange({
      entity: 'reportCorrection',
      id: correction?.id ?? createId(),
      fields: nextText === null ? null : { reportId, section, text: nextText },
    });
    setIsSaving(false);
    if (isSaved) closeForm();
    else setErrorMessage(SAVE_FAILURE_MESSAGE);
  }

  return {
    text,
    errorMessage,
    isSaving,
    hasUnsavedText,
    discardDialog: {
      isOpen: isConfirmingDiscard,
      onConfirm: closeForm,
      onCancel: () => {
        setIsConfirmingDiscard(false);
      },
    },
    updateText: (nextText: string) => {
      setEditedText(nextText);
      setErrorMessage(null);
    },
    saveCorrection: () => {
      const validationError = validateRequiredText(text, MAX_LENGTHS.correction, EMPTY_MESSAGE);
      setErrorMessage(validationError);
      if (!validationError) void writeCorrection(sanitizeText(text).trim());
    },
    deleteCorrection: () => void writeCorrection(null),
    requestClose: () => {
      if (hasUnsavedText) setIsConfirmingDiscard(true);
      else closeForm();
    },
  };
}
