import type { UnsentMessage } from '../../domain/chatThread';
import type { StoredKey } from '../../hooks/useStoredValue';

export const COMPOSER_DRAFT_KEY: StoredKey<string> = { name: 'chatComposer' };

export const UNSENT_MESSAGE_PREFIX: StoredKey<UnsentMessage> = { name: 'unsentChatMessage:' };

export function getUnsentMessageKey(messageId: string): string {
  return `${UNSENT_MESSAGE_PREFIX.name}${messageId}`;
}
