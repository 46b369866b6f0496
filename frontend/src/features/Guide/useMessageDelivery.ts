import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { getNextMessageTime, type UnsentMessage } from '../../domain/chatThread';
import { sanitizeText } from '../../domain/text';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useRuntime';
import { useGuardedWrite } from '../../hooks/useSaveChange';
import { type ActionOutcome, useServerAction } from '../../hooks/useServerAction';
import { useIsSubscribed } from '../../hooks/useUser';
import { getUnsentMessageKey } from './storedKeys';

export type DeliveryAttempt = { status: 'sending' } | { status: 'failed'; errorMessage: string };

/**
 * Resolves to true once the message is stored on the device; the request continues after that.
 * clearDraft runs before the request, so that a restart never shows sent text in the composer.
 */
export type SendMessage = (text: string, clearDraft?: () => Promise<void>) => Promise<boolean>;

export interface MessageDelivery {
  /** The running or failed request of each message, by message id. */
  attempts: Partial<Record<string, DeliveryAttempt>>;
  sendMessage: SendMessage;
  retryMessage: (message: UnsentMessage) => void;
  discardMessage: (messageId: string) => void;
}

function describeFailure(outcome: ActionOutcome): string {
  if (outcome.status === 'failed') return getErrorMessage(outcome.error);
  return outcome.status === 'locked'
    ? "You'd used the day's free messages."
    : 'Wren needs your permission first.';
}

/**
 * No quota or consent check runs on the device: the server answers a crisis message before either,
 * so every message must reach it.
 */
export function useMessageDelivery(lastMessage: UnsentMessage | undefined): MessageDelivery {
  const account = useAccount();
  const { clock, createId } = useServices();
  const guardWrite = useGuardedWrite();
  const { runAction } = useServerAction({
    usesAi: true,
    defersConsent: true,
    paywallReason: 'chat',
  });
  const [attempts, setAttempts] = useState<MessageDelivery['attempts']>({});
  // Two taps on a starter question must send one message.
  const isStoring = useRef(false);
  // The last message that opened the Paywall; a purchase sends it again.
  const lockedMessage = useRef<UnsentMessage>(null);
  const isSubscribed = useIsSubscribed();

  function setAttempt(messageId: string, attempt: DeliveryAttempt | undefined): void {
    setAttempts((previousAttempts) => ({ ...previousAttempts, [messageId]: attempt }));
  }

  function saveDeviceCopy(messageId: string, message: UnsentMessage | null): Promise<boolean> {
    return guardWrite(account.saveDraft(getUnsentMessageKey(messageId), message));
  }

  async function requestReply(message: UnsentMessage): Promise<void> {
    const { id, text } = message;
    setAttempt(id, { status: 'sending' });
    const outcome = await runAction((api) => api.sendChatMessage({ id, text }));
    lockedMessage.current = outcome.status === 'locked' ? message : null;
    if (outcome.status !== 'sent') {
      setAttempt(id, { status: 'failed', errorMessage: describeFailure(outcome) });
      return;
    }
    await saveDeviceCopy(id, null);
    setAttempt(id, undefined);
  }

  async function sendMessage(text: string, clearDraft?: () => Promise<void>): Promise<boolean> {
    if (isStoring.current) return false;
    isStoring.current = true;
    const createdAt = getNextMessageTime(lastMessage, clock.getCurrentTime());
    const message = { id: createId(), text: sanitizeText(text).trim(), createdAt };
    // Set before the write, so that the message never renders as "Not sent".
    setAttempt(message.id, { status: 'sending' });
    const isStored = await saveDeviceCopy(message.id, message);
    if (isStored) await clearDraft?.();
    isStoring.current = false;

    if (isStored) void requestReply(message);
    else setAttempt(message.id, undefined);
    return isStored;
  }

  function discardMessage(messageId: string): void {
    if (lockedMessage.current?.id === messageId) lockedMessage.current = null;
    void saveDeviceCopy(messageId, null);
  }

  const resendLockedMessage = useEffectEvent(() => {
    if (lockedMessage.current) void requestReply(lockedMessage.current);
  });
  useEffect(() => {
    if (isSubscribed) resendLockedMessage();
  }, [isSubscribed]);

  return {
    attempts,
    sendMessage,
    retryMessage: (message) => void requestReply(message),
    discardMessage,
  };
}
