import { FormSheet } from '../../components/FormSheet';
import { LimitedTextField } from '../../components/LimitedTextField';
import { Text } from '../../components/Text';
import { SECTION_NAMES } from '../../domain/reportSections';
import { MAX_LENGTHS } from '../../domain/text';
import { useSaveChange } from '../../hooks/useSaveChange';
import { type CorrectionTarget, useCorrectionForm } from './useCorrectionForm';

interface CorrectionSheetProps {
  isOpen: boolean;
  target: CorrectionTarget;
  onClose: () => void;
}

export function CorrectionSheet({ isOpen, target, onClose }: CorrectionSheetProps) {
  const saveChange = useSaveChange();
  const form = useCorrectionForm(target, onClose);
  const { section, correction } = target;
  const deletePrompt = correction && {
    title: 'Remove your correction?',
    message: 'Wren will go by the report as it was written.',
    confirmLabel: 'Remove correction',
    onConfirm: () =>
      void saveChange({ entity: 'reportCorrection', id: correction.id, fields: null }),
  };

  return (
    <FormSheet
      isOpen={isOpen}
      title={SECTION_NAMES[section]}
      submitLabel="Save correction"
      form={form}
      deletePrompt={deletePrompt}
      onClose={onClose}
    >
      <Text color="textSecondary">
        You know yourself best. Wren keeps your correction in mind when you talk.
      </Text>
      <LimitedTextField
        label="What would you change?"
        autoFocus
        value={form.values.text}
        error={form.errors?.text}
        limit={MAX_LENGTHS.correction}
        onChangeText={(text) => {
          form.updateValues({ text });
        }}
      />
    </FormSheet>
  );
}
