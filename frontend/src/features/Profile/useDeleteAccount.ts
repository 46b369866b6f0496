import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { isDeletionConfirmed } from '../../domain/profile';
import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { useRuntime } from '../../hooks/useRuntime';

export function useDeleteAccount() {
  const account = useAccount();
  const { session } = useRuntime();
  const { runRequest, isPending, error } = useRequest();
  const [confirmation, setConfirmation] = useState('');
  const [confirmationError, setConfirmationError] = useState<string | null>(null);

  /** Returns whether confirmation is correct, and shows its error when it is not. */
  function validateConfirmation(): boolean {
    const isConfirmed = isDeletionConfirmed(confirmation);
    setConfirmationError(isConfirmed ? null : 'Type the word DELETE to continue.');
    return isConfirmed;
  }

  async function deleteAccount(): Promise<void> {
    // The keyboard would cover either error.
    Keyboard.dismiss();
    if (!validateConfirmation()) return;
    const isDeleted = await runRequest(() => session.deleteAccount(account));
    // If only the response was lost, the server answers the next request with account_deleted.
    if (!isDeleted) await account.sync.syncNow();
  }

  return {
    confirmation,
    confirmationError,
    isPending,
    requestError: error && getErrorMessage(error),
    updateConfirmation: (text: string) => {
      setConfirmation(text);
      setConfirmationError(null);
    },
    submitDeletion: () => void deleteAccount(),
  };
}
