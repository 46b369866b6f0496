export const CODE_LENGTH = 6;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
// Contact cards and messages add zero-width and direction marks to a copied address.
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
// Arabic-Indic, Persian, Devanagari and full-width digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0xff10];

export const INVALID_EMAIL_MESSAGE = 'Check the address. It should look like name@example.com.';

export function normalizeEmail(typedEmail: string): string {
  return typedEmail.replace(INVISIBLE_PATTERN, '').trim().toLowerCase();
}

/** Returns the message for a normalized email that cannot be an address, or null. */
export function validateEmail(email: string): string | null {
  if (email === '') return 'Enter your email address.';
  return EMAIL_PATTERN.test(email) ? null : INVALID_EMAIL_MESSAGE;
}

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint < start + 10);
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Returns the digits of typedCode, or the code inside a pasted message. Returns null when
 * typedCode has more than CODE_LENGTH digits and no run of exactly that length.
 */
export function parseCode(typedCode: string): string | null {
  const digitRuns = typedCode.replace(/\D/g, convertToAsciiDigit).match(/\d+/g) ?? [];
  const digits = digitRuns.join('');
  if (digits.length <= CODE_LENGTH) return digits;
  return digitRuns.findLast((run) => run.length === CODE_LENGTH) ?? null;
}
