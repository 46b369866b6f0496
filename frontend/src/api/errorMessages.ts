import { getErrorCode } from './apiError';

const DEFAULT_MESSAGE = 'Something went wrong on our side. Please try again.';

const MESSAGES_BY_CODE: Record<string, string> = {
  ai_consent_required: 'Wren needs your permission first.',
  email_unavailable: "We couldn't send the email. Try again, or use another address.",
  invalid_code: "That code didn't work. Check it, or ask for a new one.",
  invalid_receipt: "We couldn't confirm that purchase.",
  network_error: "Couldn't reach Understory. Check your connection and try again.",
  not_found: "This hasn't reached your account yet. Try again in a moment.",
  rate_limited: 'That was a lot of tries. Wait a few minutes, then try again.',
  report_outdated: 'You have a newer report. Start your path from that one.',
  subscription_required: 'This needs a subscription.',
  timeout: 'That took too long. Please try again.',
};

/** Returns the sentence that tells the member why a request failed. */
export function getErrorMessage(error: unknown): string {
  return MESSAGES_BY_CODE[getErrorCode(error) ?? ''] ?? DEFAULT_MESSAGE;
}
