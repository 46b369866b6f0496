import { type CalendarDate, getLocalDate } from './calendarDate';

/** A member's message that is stored on the device and has not reached the server. */
export interface UnsentMessage {
  id: string;
  text: string;
  createdAt: string;
}

export interface ThreadMessage extends UnsentMessage {
  role: 'user' | 'guide';
  safetyFlag: boolean;
  replyStatus: 'pending' | 'ready' | 'failed' | 'flagged' | null;
  nextStep: string | null;
}

export interface ThreadItem extends ThreadMessage {
  isUnsent: boolean;
  /** The local date, on the first message of each day; otherwise null. */
  separatorDate: CalendarDate | null;
}

const UNSENT_FIELDS = {
  role: 'user',
  safetyFlag: false,
  replyStatus: null,
  nextStep: null,
  isUnsent: true,
} as const;

function getMessageDate({ createdAt }: UnsentMessage): CalendarDate {
  return getLocalDate(new Date(createdAt));
}

/** Merges both lists, oldest first. An unsent message that the server already has appears once. */
export function buildThread(
  messages: ThreadMessage[],
  unsentMessages: UnsentMessage[],
): ThreadItem[] {
  const sentIds = new Set(messages.map(({ id }) => id));
  const items = [
    ...messages.map((message) => ({ ...message, isUnsent: false })),
    ...unsentMessages
      .filter(({ id }) => !sentIds.has(id))
      .map((message) => ({ ...message, ...UNSENT_FIELDS })),
  ].sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));

  const dates = items.map(getMessageDate);
  return items.map((item, index) => ({
    ...item,
    separatorDate: dates[index] === dates[index - 1] ? null : getMessageDate(item),
  }));
}

/** True when no reply exists or is being written, so that the message needs another request. */
export function isUnanswered(item: ThreadItem): boolean {
  return item.isUnsent || item.replyStatus === 'failed';
}

/** Returns a createdAt that sorts after lastMessage, even when the device's clock is behind. */
export function getNextMessageTime(lastMessage: UnsentMessage | undefined, now: Date): string {
  const earliestTime = lastMessage ? Date.parse(lastMessage.createdAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}
