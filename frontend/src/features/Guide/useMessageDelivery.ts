import { useRef, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { getNextMessageTime, type UnsentMessage } from '../../domain/chatThread';
import { sanitizeText } from '../../domain/text';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useRuntime';
import { useGuardedWrite } from '../../hooks/useSaveChange';
import { useServerAction } from '../../hooks/useServerAction';
import { getUnsentMessageKey } from './storedKeys';

export type DeliveryAttempt = { status: 'sending' } | { status: 'failed'; errorMessage: string };

export interface MessageDelivery {
  /** The running or failed request of each message, by message id. */
  attempts: Partial<Record<string, DeliveryAttempt>>;
  /** Resolves to true once the message is stored on the device; the request continues after that. */
  sendMessage: (text: string) => Promise<boolean>;
  retryMessage: (message: UnsentMessage) => void;
  discardMessage: (messageId: string) => void;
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

  function setAttempt(messageId: string, attempt: DeliveryAttempt | undefined): void {
    setAttempts((previousAttempts) => ({ ...previousAttempts, [messageId]: attempt }));
  }

  function saveDeviceCopy(messageId: string, message: UnsentMessage | null): Promise<boolean> {
    return guardWrite(account.saveDraft(getUnsentMessageKey(messageId), message));
  }

  async function requestReply({ id, text }: UnsentMessage): Promise<void> {
    setAttempt(id, { status: 'sending' });
    const outcome = await runAction((api) => api.sendChatMessage({ id, text }));
    if (outcome.status === 'failed') {
      setAttempt(id, { status: 'failed', errorMessage: getErrorMessage(outcome.error) });
      return;
    }
    if (outcome.status === 'sent') await saveDeviceCopy(id, null);
    setAttempt(id, undefined);
  }

  async function sendMessage(text: string): Promise<boolean> {
    if (isStoring.current) return false;
    isStoring.current = true;
    const createdAt = getNextMessageTime(lastMessage, clock.getCurrentTime());
    const message = { id: createId(), text: sanitizeText(text).trim(), createdAt };
    // Set before the write, so that the message never renders as "Not sent".
    setAttempt(message.id, { status: 'sending' });
    const isStored = await saveDeviceCopy(message.id, message);
    isStoring.current = false;

    if (isStored) void requestReply(message);
    else setAttempt(message.id, undefined);
    return isStored;
  }

  return {
    attempts,
    sendMessage,
    retryMessage: (message) => void requestReply(message),
    discardMessage: (messageId) => void saveDeviceCopy(messageId, null),
  };
}
