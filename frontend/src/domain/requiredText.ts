import { countCharacters } from './text';

/** Returns emptyMessage for blank text, a refusal for text longer than limit, and otherwise null. */
export function validateRequiredText(
  text: string,
  limit: number,
  emptyMessage: string,
): string | null {
  const characterCount = countCharacters(text);
  if (characterCount === 0) return emptyMessage;
  return characterCount > limit ? `Shorten this to ${limit} characters or fewer.` : null;
}
