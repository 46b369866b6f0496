import Bird from 'lucide-react-native/icons/bird';

import type { Row } from '../../api/types';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useIsOnline } from '../../hooks/useDeviceState';
import { OFFLINE_AI_MESSAGE, useConsentPrompt, useServerAction } from '../../hooks/useServerAction';
import { useSheetState } from '../../hooks/useSheetState';

export function ConsentRow({ user }: { user: Row<'user'> }) {
  const isOnline = useIsOnline();
  const promptForConsent = useConsentPrompt();
  const dialog = useSheetState();
  const subtitle = user.aiConsent
    ? `What you share with Wren goes to ${user.aiProviderName}`
    : `Nothing is sent to ${user.aiProviderName}`;

  return (
    <>
      <SwitchRow
        icon={Bird}
        title="Allow AI features"
        subtitle={isOnline ? subtitle : OFFLINE_AI_MESSAGE}
        isOn={user.aiConsent}
        isDisabled={!isOnline}
        onChange={(isOn) => {
          if (isOn) void promptForConsent();
          else dialog.openSheet();
        }}
      />
      {dialog.isOpen && <WithdrawalDialog onClose={dialog.closeSheet} />}
    </>
  );
}

function WithdrawalDialog({ onClose }: { onClose: () => void }) {
  const { runAction, isPending, errorMessage } = useServerAction();

  async function withdrawConsent(): Promise<void> {
    const { status } = await runAction((api) => api.updateAccount({ aiConsent: false }));
    if (status === 'sent') onClose();
  }

  return (
    <ConfirmDialog
      isOpen
      title="Turn off AI features?"
      message="Wren will stop writing reports, replies, reflections, goal steps and letters. What you already have stays, and your path, habits and journal keep working."
      confirmLabel="Turn off"
      cancelLabel="Keep on"
      isLoading={isPending}
      onConfirm={() => void withdrawConsent()}
      onCancel={onClose}
    >
      {errorMessage && <Notice variant="error" message={errorMessage} />}
    </ConfirmDialog>
  );
}
