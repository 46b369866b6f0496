import { useMutation } from '@tanstack/react-query';

import { getErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useRuntime';

interface ConsentRequest {
  grantConsent: () => void;
  isPending: boolean;
  errorMessage: string | null;
}

/** Records consent on the server. onGranted does not run once the caller has unmounted. */
export function useConsentRequest(onGranted: () => void): ConsentRequest {
  const account = useAccount();
  const { crashReporter } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const { rows } = await account.api.updateAccount({ aiConsent: true });
      await account.storeRows(rows);
    },
    onError: (cause) => {
      crashReporter.reportError(cause, { operation: 'request', code: getErrorCode(cause) });
    },
    gcTime: 0,
  });

  return {
    grantConsent: () => {
      mutate(undefined, { onSuccess: onGranted });
    },
    isPending,
    errorMessage: error && getErrorMessage(error),
  };
}
