import LogOut from 'lucide-react-native/icons/log-out';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { formatChangeCount } from '../../domain/profile';
import { useSignOut } from './useSignOut';

function getDialogText(unsentCount: number) {
  if (unsentCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'Everything is saved to your account, and will be removed from this phone until you sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${formatChangeCount(unsentCount)} not synced`,
    message:
      'Drafts and unsynced changes stay on this phone, hidden from other accounts. They come back when you sign in here again, but are lost if you remove the app.',
    confirmLabel: 'Sign out anyway',
  };
}

export function SignOutRow() {
  const { isPending, unsentCount, startSignOut, confirmSignOut, cancelSignOut } = useSignOut();
  const isConfirming = unsentCount !== null;

  return (
    <>
      <ListRow
        icon={LogOut}
        title="Sign out"
        subtitle={isPending && !isConfirming ? 'Syncing first…' : undefined}
        hasChevron={false}
        isDisabled={isPending}
        onPress={startSignOut}
      />
      <ConfirmDialog
        {...getDialogText(unsentCount ?? 0)}
        isOpen={isConfirming}
        cancelLabel="Stay signed in"
        isLoading={isPending}
        onConfirm={confirmSignOut}
        onCancel={cancelSignOut}
      />
    </>
  );
}
