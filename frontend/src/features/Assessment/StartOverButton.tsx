import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLatestRow } from '../../hooks/useRows';
import { useGuardedWrite } from '../../hooks/useSaveChange';
import { DISCARDED_ID_KEY, DRAFT_KEY } from './storedKeys';

/** After a confirmation, discards the current answers and opens the first question. */
export function StartOverButton({ variant }: { variant: 'secondary' | 'quiet' }) {
  const account = useAccount();
  const navigation = useAppNavigation();
  const guardWrite = useGuardedWrite();
  const latestAssessment = useLatestRow('assessment');
  const [isConfirming, setIsConfirming] = useState(false);

  async function discardAnswers(): Promise<void> {
    // Without this, a failed or flagged assessment would be restored from its synced answers.
    await account.saveSetting(DISCARDED_ID_KEY.name, latestAssessment?.id ?? null);
    await account.saveDraft(DRAFT_KEY.name, null);
  }

  async function startOver(): Promise<void> {
    setIsConfirming(false);
    if (await guardWrite(discardAnswers())) navigation.replace('Question');
  }

  return (
    <>
      <Button
        label="Start over"
        variant={variant}
        onPress={() => {
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Start over?"
        message="You will begin again at question 1 with empty answers. You can't undo this."
        confirmLabel="Clear and start over"
        cancelLabel="Keep my answers"
        isDestructive
        onConfirm={() => void startOver()}
        onCancel={() => {
          setIsConfirming(false);
        }}
      />
    </>
  );
}
