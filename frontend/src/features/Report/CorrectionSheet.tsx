import { Button } from '../../components/Button';
import { CharacterCount } from '../../components/CharacterCount';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { UnsavedTextDialog } from '../../components/UnsavedTextDialog';
import { SECTION_NAMES } from '../../domain/reportSections';
import { MAX_LENGTHS } from '../../domain/text';
import { type CorrectionTarget, useCorrectionForm } from './useCorrectionForm';

interface CorrectionSheetProps {
  /** The sheet is open while this is set. */
  target: CorrectionTarget | null;
  onClose: () => void;
}

export function CorrectionSheet({ target, onClose }: CorrectionSheetProps) {
  const form = useCorrectionForm(target, onClose);

  return (
    <>
      <Sheet
        isOpen={target !== null && !form.discardDialog.isOpen}
        title={target ? SECTION_NAMES[target.section] : ''}
        canSwipeToClose={!form.hasUnsavedText}
        onClose={form.requestClose}
      >
        <Text color="textSecondary">
          You know yourself best. Wren keeps your correction in mind when you talk.
        </Text>
        <TextField
          label="What would you change?"
          multiline
          autoFocus
          value={form.text}
          error={form.errorMessage}
          onChangeText={form.updateText}
          footer={<CharacterCount text={form.text} limit={MAX_LENGTHS.correction} />}
        />
        <Row isWrapping>
          {target?.correction && (
            <Button
              label="Remove"
              variant="secondary"
              isDisabled={form.isSaving}
              onPress={form.deleteCorrection}
            />
          )}
          <Button
            label="Save correction"
            isFlexible
            isLoading={form.isSaving}
            onPress={form.saveCorrection}
          />
        </Row>
      </Sheet>
      <UnsavedTextDialog {...form.discardDialog} />
    </>
  );
}
