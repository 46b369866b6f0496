import type { ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface UnsavedTextDialogProps {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before the member leaves text that is not saved. */
export function UnsavedTextDialog(props: UnsavedTextDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message="What you typed here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep writing"
      isDestructive
      {...props}
    />
  );
}
