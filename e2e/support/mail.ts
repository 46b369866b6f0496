import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { findSignInCode, type MailMessage } from '../../dev/stack/mailCatcher';
import { testStackConfig } from '../../dev/stack/testStackConfig';

export function createEmailAddress(): string {
  return `member-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the messages sent to `email`, newest first. */
export async function fetchMessages(email: string): Promise<MailMessage[]> {
  const response = await fetch(
    `${testStackConfig.mailUrl}/messages?to=${encodeURIComponent(email)}`,
  );
  return (await response.json()) as MailMessage[];
}

/** Waits until `email` has more than `previousMessageCount` messages, and returns the newest code. */
export async function waitForSignInCode(email: string, previousMessageCount = 0): Promise<string> {
  await expect
    .poll(async () => (await fetchMessages(email)).length, `Expected a message to ${email}`)
    .toBeGreaterThan(previousMessageCount);
  const [message] = await fetchMessages(email);
  const code = message && findSignInCode(message);
  if (code === undefined) {
    throw new Error(`The newest message to ${email} contains no 6-digit code.`);
  }
  return code;
}
