import { FormSheet } from '../../components/FormSheet';
import { LimitedTextField } from '../../components/LimitedTextField';
import { MAX_LENGTHS } from '../../domain/text';
import { useSaveChange } from '../../hooks/useSaveChange';
import { type StepFormOptions, useStepForm } from './useStepForm';

export function StepSheet(props: StepFormOptions & { isOpen: boolean }) {
  const { isOpen, step, onClose } = props;
  const saveChange = useSaveChange();
  const form = useStepForm(props);
  const deletePrompt = step && {
    title: 'Delete this step?',
    message: step.text,
    confirmLabel: 'Delete step',
    onConfirm: () => void saveChange({ entity: 'goalStep', id: step.id, fields: null }),
  };

  return (
    <FormSheet
      isOpen={isOpen}
      title={step ? 'Edit step' : 'New step'}
      submitLabel="Save step"
      form={form}
      deletePrompt={deletePrompt}
      onClose={onClose}
    >
      <LimitedTextField
        label="Step"
        placeholder="One small thing to do"
        autoFocus
        value={form.values.text}
        error={form.errors?.text}
        limit={MAX_LENGTHS.step}
        onSubmitEditing={form.submitForm}
        onChangeText={(text) => {
          form.updateValues({ text });
        }}
      />
    </FormSheet>
  );
}
