import type { Row } from '../../api/types';
import type { ReportSection } from '../../domain/reportSections';
import { validateRequiredText } from '../../domain/requiredText';
import { MAX_LENGTHS } from '../../domain/text';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useSheetForm } from '../../hooks/useSheetForm';

export interface CorrectionTarget {
  reportId: string;
  section: ReportSection;
  /** Null for a new correction. */
  correction: Row<'reportCorrection'> | null;
}

export function useCorrectionForm(target: CorrectionTarget, onSaved: () => void) {
  const { reportId, section, correction } = target;
  const saveChange = useSaveChange();

  return useSheetForm({
    initialValues: { text: correction?.text ?? '' },
    validateValues: ({ text }) => ({
      text: validateRequiredText(text, MAX_LENGTHS.correction, 'Write what you would change.'),
    }),
    saveValues: async ({ values, newId }) => {
      const isSaved = await saveChange({
        entity: 'reportCorrection',
        id: correction?.id ?? newId,
        fields: { reportId, section, text: values.text },
      });
      if (isSaved) onSaved();
      return isSaved;
    },
  });
}
