import { useState } from 'react';

import { ApiError, getErrorCode, isSubscriptionError, NO_RESPONSE_STATUS } from '../api/apiError';
import type { AccountApi } from '../api/client';
import { getErrorMessage } from '../api/errorMessages';
import type { ServerRow } from '../api/types';
import { readRow } from '../sync/readRows';
import { useAccount } from './useAccount';
import { type PaywallReason, useAppNavigation } from './useAppNavigation';
import { useRuntime } from './useRuntime';

export const OFFLINE_AI_MESSAGE = 'Available when online.';

type SendRequest = (api: AccountApi) => Promise<{ rows: ServerRow[] }>;

export type ActionOutcome =
  | { status: 'sent'; rows: ServerRow[] }
  /** declined: the member did not agree to the AI notice. locked: the Paywall was opened. */
  | { status: 'declined' | 'locked' }
  | { status: 'failed'; error: unknown };

interface ActionOptions {
  /** Asks for AI consent first, unless the member has given it. */
  usesAi?: boolean;
  /** Asks only after the server requires consent, so that a crisis text is answered without it. */
  defersConsent?: boolean;
  /** Pushes the queue first, for a request that reads the member's latest changes. */
  syncsFirst?: boolean;
  paywallReason?: PaywallReason;
}

export interface ServerAction {
  /** Sends the request and stores the rows of its response. Never rejects. */
  runAction: (sendRequest: SendRequest) => Promise<ActionOutcome>;
  isPending: boolean;
  /** Why the last run failed, in the member's words. */
  errorMessage: string | null;
}

/** Returns a function that opens the AI consent sheet and resolves to the member's answer. */
export function useConsentPrompt(): () => Promise<boolean> {
  const { overlayStore } = useRuntime();
  return () =>
    new Promise((resolve) => {
      overlayStore.getState().resolveConsent?.(false);
      overlayStore.setState({
        resolveConsent: (hasConsented) => {
          overlayStore.setState({ resolveConsent: null });
          resolve(hasConsented);
        },
      });
    });
}

export function useServerAction(options: ActionOptions = {}): ServerAction {
  const {
    usesAi = false,
    defersConsent = false,
    syncsFirst = false,
    paywallReason = 'general',
  } = options;
  const account = useAccount();
  const { crashReporter } = useRuntime().services;
  const navigation = useAppNavigation();
  const promptForConsent = useConsentPrompt();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function sendAndStore(sendRequest: SendRequest): Promise<ActionOutcome> {
    if (usesAi && !defersConsent) {
      const user = await readRow(account.database.orm, 'user', account.userId);
      if (!user?.aiConsent && !(await promptForConsent())) return { status: 'declined' };
    }
    if (syncsFirst && !(await account.sync.syncNow())) {
      throw new ApiError('network_error', NO_RESPONSE_STATUS);
    }
    const { rows } = await sendRequest(account.api);
    await account.storeRows(rows);
    return { status: 'sent', rows };
  }

  async function sendWithDeferredConsent(sendRequest: SendRequest): Promise<ActionOutcome> {
    try {
      return await sendAndStore(sendRequest);
    } catch (error) {
      if (getErrorCode(error) !== 'ai_consent_required') throw error;
      return (await promptForConsent()) ? sendAndStore(sendRequest) : { status: 'declined' };
    }
  }

  function handleError(error: unknown): ActionOutcome {
    // A refusal can mean that this device's copy of the account is outdated.
    void account.sync.syncNow();
    if (isSubscriptionError(error)) {
      navigation.navigate('Paywall', { reason: paywallReason });
      return { status: 'locked' };
    }
    const operation = usesAi ? 'ai' : 'request';
    crashReporter.reportError(error, { operation, code: getErrorCode(error) });
    setErrorMessage(getErrorMessage(error));
    return { status: 'failed', error };
  }

  async function runAction(sendRequest: SendRequest): Promise<ActionOutcome> {
    setIsPending(true);
    setErrorMessage(null);
    const send = defersConsent ? sendWithDeferredConsent : sendAndStore;
    const outcome = await send(sendRequest).catch(handleError);
    setIsPending(false);
    return outcome;
  }

  return { runAction, isPending, errorMessage };
}
