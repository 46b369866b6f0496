/** Maximum lengths, in the unit of countCharacters. */
export const MAX_LENGTHS = {
  answer: 1500,
  chatMessage: 1000,
  correction: 1000,
  cue: 60,
  displayName: 60,
  goalTitle: 80,
  habitName: 60,
  journalEntry: 10000,
  step: 200,
  taskNote: 1000,
} as const;

export const MIN_ANSWER_LENGTH = 20;

const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Removes NUL and replaces each lone surrogate with U+FFFD; neither can be stored as UTF-8 text. */
export function sanitizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : '\ufffd'));
}

/** Counts Unicode code points after sanitizing and trimming, as the server does. */
export function countCharacters(text: string): number {
  return sanitizeText(text).trim().replace(SURROGATE_PATTERN, '_').length;
}

/** Folds case, accents, curly quotes and whitespace, so that a query matches text as it was typed. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
