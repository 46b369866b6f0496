import { useState } from 'react';

import { getErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { CODE_LENGTH, parseCode } from '../../domain/signIn';
import { useRequest } from '../../hooks/useRequest';
import { useRuntime } from '../../hooks/useRuntime';

const EXTRA_DIGITS_MESSAGE = 'That has more than 6 digits. Enter only the code from the email.';

export function useCodeForm(email: string) {
  const { session } = useRuntime();
  const { runRequest, isPending, error, clearError } = useRequest();
  const [code, setCode] = useState('');
  const [hasExtraDigits, setHasExtraDigits] = useState(false);
  const isCodeWrong = getErrorCode(error) === 'invalid_code';
  const errorMessage = error && getErrorMessage(error);
  const wrongCodeMessage = isCodeWrong ? errorMessage : null;

  function submitCode(completeCode: string): void {
    void runRequest(() => session.signIn(email, completeCode));
  }

  function updateCode(typedCode: string): void {
    if (isPending) return;
    const digits = parseCode(typedCode);
    setHasExtraDigits(digits === null);
    if (digits === null) return;
    setCode(digits);
    clearError();
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  return {
    // A wrong code is cleared, so that the next one can be typed or pasted at once.
    code: isCodeWrong ? '' : code,
    isPending,
    fieldError: hasExtraDigits ? EXTRA_DIGITS_MESSAGE : wrongCodeMessage,
    requestError: isCodeWrong ? null : errorMessage,
    updateCode,
    retryCode: () => {
      submitCode(code);
    },
  };
}
