import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useDeleteAccount } from './useDeleteAccount';

/** It ends the scrolling content, not in a footer, so that the member passes the consequences first. */
export function DeletionForm() {
  const isOnline = useIsOnline();
  const form = useDeleteAccount();

  return (
    <Stack gap="lg">
      <TextField
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={form.confirmation}
        error={form.confirmationError}
        onChangeText={form.updateConfirmation}
      />
      {!isOnline && <Notice variant="offline" message="Connect to delete your account." />}
      {isOnline && form.requestError && <Notice variant="error" message={form.requestError} />}
      <Button
        variant="destructive"
        label="Delete my account"
        isDisabled={!isOnline}
        isLoading={form.isPending}
        onPress={form.submitDeletion}
      />
    </Stack>
  );
}
