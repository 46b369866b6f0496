import type { Row } from '../../../api/types';
import { FormSheet } from '../../../components/FormSheet';
import { getCueValues, validateCue } from '../../../domain/taskCue';
import { useSheetForm } from '../../../hooks/useSheetForm';
import { CUE_QUESTION, CueFields } from './CueFields';
import { useSaveCue } from './useSaveCue';

interface CueSheetProps {
  path: Row<'path'>;
  isOpen: boolean;
  onClose: () => void;
}

export function CueSheet({ path, isOpen, onClose }: CueSheetProps) {
  const saveCue = useSaveCue();
  const form = useSheetForm({
    initialValues: getCueValues(path),
    validateValues: (values) => ({ cue: validateCue(values) }),
    saveValues: async ({ values }) => {
      const isSaved = await saveCue(path.id, values);
      if (isSaved) onClose();
      return isSaved;
    },
  });

  return (
    <FormSheet
      isOpen={isOpen}
      title={CUE_QUESTION}
      submitLabel="Save"
      form={form}
      onClose={onClose}
    >
      <CueFields values={form.values} onChange={form.updateValues} />
    </FormSheet>
  );
}
