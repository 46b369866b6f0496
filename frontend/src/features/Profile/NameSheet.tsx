import { FormSheet } from '../../components/FormSheet';
import { LimitedTextField } from '../../components/LimitedTextField';
import { MAX_LENGTHS } from '../../domain/text';
import { useNameForm } from './useNameForm';

interface NameSheetProps {
  isOpen: boolean;
  savedName: string;
  onClose: () => void;
}

export function NameSheet({ isOpen, savedName, onClose }: NameSheetProps) {
  const form = useNameForm(savedName, onClose);

  return (
    <FormSheet
      isOpen={isOpen}
      title="Your name"
      submitLabel={form.isPending ? 'Saving…' : 'Save name'}
      form={form}
      onClose={onClose}
    >
      <LimitedTextField
        label="Name"
        hint="Optional. A first name or a nickname is plenty."
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        value={form.name}
        error={form.nameError}
        limit={MAX_LENGTHS.displayName}
        onChangeText={form.updateName}
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
