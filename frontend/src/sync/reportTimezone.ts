import { isClientError } from '../api/apiError';
import type { AccountApi } from '../api/client';
import type { AccountDatabase } from '../storage/accountDatabase';
import { selectValue, writeValue } from '../storage/keyValueQueries';
import { settings } from '../storage/schema';

const REPORTED_TIMEZONE_KEY = 'reportedTimezone';

/**
 * Sends timezone when it differs from the one that this device sent last. Comparing with the
 * account's zone instead would make two devices in different zones overwrite each other forever.
 */
export async function reportTimezone(
  api: AccountApi,
  { commit, orm }: AccountDatabase,
  timezone: string,
): Promise<void> {
  if ((await selectValue(orm, settings, REPORTED_TIMEZONE_KEY)) === timezone) return;
  try {
    await api.updateAccount({ timezone });
  } catch (error) {
    // The server keeps the previous zone when it does not know this one.
    if (!isClientError(error) || error.status !== 422) throw error;
  }
  await commit(() => [writeValue(orm, settings, REPORTED_TIMEZONE_KEY, timezone)]);
}
