import { CharacterCount } from '../../components/CharacterCount';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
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
      <TextField
        label="Name"
        hint="Optional. A first name or a nickname is plenty."
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
        value={form.name}
        error={form.nameError}
        footer={
          form.nameError && <CharacterCount text={form.name} limit={MAX_LENGTHS.displayName} />
        }
        onChangeText={form.updateName}
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
