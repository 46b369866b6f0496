import type { Row } from '../../frontend/src/api/types';
import { testStackConfig } from './testStackConfig';

export type AccountProfile =
  'new' | 'free_day_4' | 'subscriber_week_4' | 'one_month' | 'three_years';

export type ModelMode = 'normal' | 'delay' | 'error' | 'invalid_json' | 'truncated' | 'flag';

export interface SeededAccount {
  email: string;
  token: string;
  user: Row<'user'>;
}

async function postControl(name: string, body: object): Promise<Response> {
  const response = await fetch(`${testStackConfig.controlsUrl}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST /controls/${name} returned ${response.status}: ${await response.text()}`);
  }
  return response;
}

/** Creates an account whose history ends at the server's current time. */
export async function seedAccount(
  profile: AccountProfile,
  timezone: string,
): Promise<SeededAccount> {
  const response = await postControl('accounts', { profile, timezone });
  return (await response.json()) as SeededAccount;
}

/** `match` limits the mode to the requests whose prompt contains that string. */
export async function setModelMode(
  mode: ModelMode,
  options: { delaySeconds?: number; match?: string } = {},
): Promise<void> {
  await postControl('model', { mode, ...options });
}

/** The clock keeps running from `now`; null restores the system time. */
export async function setServerTime(now: Date | null): Promise<void> {
  await postControl('clock', { now });
}

export async function enqueuePeriodicTask(
  task: 'letters' | 'subscriptions' | 'stale_jobs',
): Promise<void> {
  await postControl('scheduler', { task });
}
