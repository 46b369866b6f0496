import type { CalendarDate } from './calendarDate';

export const FREE_DAILY_MESSAGE_COUNT = 5;

interface ChatQuota {
  chatQuotaDate: CalendarDate | null;
  chatMessageCount: number;
}

/** The count resets only on a date after chatQuotaDate, so westward travel does not reset it. */
export function countFreeMessagesLeft(quota: ChatQuota, today: CalendarDate): number {
  const isNewDay = quota.chatQuotaDate === null || today > quota.chatQuotaDate;
  return Math.max(FREE_DAILY_MESSAGE_COUNT - (isNewDay ? 0 : quota.chatMessageCount), 0);
}
