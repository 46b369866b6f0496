import { useState } from 'react';

import { getErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { INVALID_EMAIL_MESSAGE, normalizeEmail, validateEmail } from '../../domain/signIn';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequest } from '../../hooks/useRequest';
import { useRuntime } from '../../hooks/useRuntime';

export function useEmailForm() {
  const { session } = useRuntime();
  const navigation = useAppNavigation();
  const { runRequest, isPending, error, clearError } = useRequest();
  const [typedEmail, setTypedEmail] = useState('');
  const [validationError, setValidationError] = useState<string | null>(null);
  const isAddressInvalid = getErrorCode(error) === 'validation_failed';

  async function sendCode(): Promise<void> {
    const email = normalizeEmail(typedEmail);
    const message = validateEmail(email);
    setValidationError(message);
    if (message) return;
    const isSent = await runRequest(() => session.requestCode(email));
    if (isSent && navigation.isFocused()) navigation.navigate('Code', { email });
  }

  return {
    typedEmail,
    isPending,
    fieldError: isAddressInvalid ? INVALID_EMAIL_MESSAGE : validationError,
    requestError: error && !isAddressInvalid ? getErrorMessage(error) : null,
    hasDeliveryFailed: getErrorCode(error) === 'email_unavailable',
    updateEmail: (text: string) => {
      setTypedEmail(text);
      setValidationError(null);
      clearError();
    },
    clearError,
    submitEmail: () => void sendCode(),
  };
}
