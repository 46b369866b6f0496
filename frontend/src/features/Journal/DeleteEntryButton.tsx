import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { EditorStore } from './editorStore';

export function DeleteEntryButton({ editorStore }: { editorStore: EditorStore }) {
  const navigation = useAppNavigation();
  const isBlank = useStore(editorStore, (state) => state.length === 'blank');
  const [step, setStep] = useState<'closed' | 'confirming' | 'deleting'>('closed');

  async function deleteAndLeave(): Promise<void> {
    setStep('deleting');
    const isDeleted = await editorStore.getState().deleteEntry();
    setStep('closed');
    if (isDeleted) navigation.goBack();
  }

  return (
    <>
      {!isBlank && (
        <IconButton
          icon={Trash2}
          label="Delete entry"
          onPress={() => {
            setStep('confirming');
          }}
        />
      )}
      <ConfirmDialog
        isOpen={step !== 'closed'}
        title="Delete this entry?"
        message="It will be removed from all your devices. This can't be undone."
        confirmLabel="Delete"
        isDestructive
        isLoading={step === 'deleting'}
        onConfirm={() => void deleteAndLeave()}
        onCancel={() => {
          setStep('closed');
        }}
      />
    </>
  );
}
