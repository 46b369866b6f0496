import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { TextLink } from './TextLink';
import { UnsavedTextDialog } from './UnsavedTextDialog';

export interface DeletePrompt {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

interface FormSheetProps {
  isOpen: boolean;
  title: string;
  submitLabel: string;
  /** The owner keeps the values, because the sheet closes while one of its dialogs is open. */
  form: { hasChanges: boolean; saveError: string | null; submitForm: () => void };
  /** Adds a delete action, labelled confirmLabel, that asks first. */
  deletePrompt?: DeletePrompt | null;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that saves a form, and asks before it discards changes. */
export function FormSheet(props: FormSheetProps): ReactElement {
  const { isOpen, title, submitLabel, form, deletePrompt, onClose, children } = props;
  const [dialog, setDialog] = useState<'discard' | 'delete' | null>(null);

  function requestClose(): void {
    if (form.hasChanges) setDialog('discard');
    else onClose();
  }

  function returnToForm(): void {
    setDialog(null);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && dialog === null}
        title={title}
        onClose={requestClose}
        footer={
          <>
            {form.saveError && <Notice variant="error" message={form.saveError} />}
            <Button label={submitLabel} onPress={form.submitForm} />
          </>
        }
      >
        {children}
        {deletePrompt && (
          <TextLink
            role="button"
            color="error"
            label={deletePrompt.confirmLabel}
            onPress={() => {
              setDialog('delete');
            }}
          />
        )}
      </Sheet>
      <UnsavedTextDialog
        isOpen={isOpen && dialog === 'discard'}
        onConfirm={onClose}
        onCancel={returnToForm}
      />
      {deletePrompt && (
        <ConfirmDialog
          {...deletePrompt}
          isDestructive
          isOpen={isOpen && dialog === 'delete'}
          onConfirm={() => {
            onClose();
            deletePrompt.onConfirm();
          }}
          onCancel={returnToForm}
        />
      )}
    </>
  );
}
