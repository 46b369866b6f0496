import { type CalendarDate, getLocalDate } from './calendarDate';
import { formatDayAndMonth } from './dateFormat';
import { countCharacters, MAX_LENGTHS } from './text';

/** A blank name is valid: it removes the name. */
export function validateDisplayName(name: string): string | null {
  const limit = MAX_LENGTHS.displayName;
  return countCharacters(name) > limit ? `Shorten this to ${limit} characters or fewer.` : null;
}

export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === 'DELETE';
}

export function formatChangeCount(changeCount: number): string {
  return changeCount === 1 ? '1 change' : `${changeCount.toLocaleString('en-US')} changes`;
}

/** expiresAt is null for a member who has never subscribed. */
export function describeSubscription(
  isSubscribed: boolean,
  expiresAt: string | null,
  today: CalendarDate,
): { status: string; detail: string } {
  if (expiresAt === null) return { status: 'Free', detail: 'See what a subscription adds' };
  const expiryDate = formatDayAndMonth(getLocalDate(new Date(expiresAt)), today);
  return isSubscribed
    ? { status: 'Active', detail: `Paid until ${expiryDate}` }
    : { status: 'Ended', detail: `Was paid until ${expiryDate}` };
}

interface SyncProgress {
  queuedRowCount: number;
  isOnline: boolean;
  hasLastPassFailed: boolean;
}

export function describeSync({
  queuedRowCount,
  isOnline,
  hasLastPassFailed,
}: SyncProgress): string {
  if (queuedRowCount > 0) return `${formatChangeCount(queuedRowCount)} only on this phone`;
  if (!isOnline) return 'Offline. Nothing is waiting to be sent.';
  return hasLastPassFailed ? "Couldn't reach Understory. It will keep trying." : 'Up to date';
}
