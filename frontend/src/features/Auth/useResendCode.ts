import { getErrorMessage } from '../../api/errorMessages';
import { useRequest } from '../../hooks/useRequest';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { useCooldown } from './useCooldown';

const COOLDOWN_SECONDS = 30;

export function useResendCode(email: string, onSent: () => void) {
  const { session } = useRuntime();
  const showToast = useToast();
  const { runRequest, isPending, error } = useRequest();
  const { remainingSeconds, restartCooldown } = useCooldown(COOLDOWN_SECONDS);
  const cooldownMessage = remainingSeconds > 0 ? `Resend in ${remainingSeconds}s` : null;

  async function requestNewCode(): Promise<void> {
    if (!(await runRequest(() => session.requestCode(email)))) return;
    restartCooldown();
    showToast('New code sent. Use the latest email.');
    onSent();
  }

  return {
    /** Replaces the Resend control; null when it can be used. */
    waitMessage: isPending ? 'Sending…' : cooldownMessage,
    errorMessage: error && getErrorMessage(error),
    resendCode: () => void requestNewCode(),
  };
}
