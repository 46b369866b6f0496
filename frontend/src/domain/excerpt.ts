import { normalizeForSearch } from './text';

const MAX_WORD_COUNT = 40;
const CONTEXT_WORD_COUNT = 4;
// Bounds text that has few spaces, such as Japanese or a pasted link.
const MAX_CHARACTER_COUNT = 240;

function findStartIndex(words: string[], query: string): number {
  const [queryWord] = normalizeForSearch(query).split(' ');
  if (!queryWord) return 0;
  const matchIndex = words.findIndex((word) => normalizeForSearch(word).includes(queryWord));
  return matchIndex > 2 * CONTEXT_WORD_COUNT ? matchIndex - CONTEXT_WORD_COUNT : 0;
}

/** Returns a short single-paragraph part of text that includes the first word of query, if any. */
export function createExcerpt(text: string, query = ''): string {
  const words = text.trim().split(/\s+/);
  const startIndex = findStartIndex(words, query);
  const endIndex = startIndex + MAX_WORD_COUNT;
  const characters = Array.from(words.slice(startIndex, endIndex).join(' '));
  const isTruncated = endIndex < words.length || characters.length > MAX_CHARACTER_COUNT;
  const excerpt = characters.slice(0, MAX_CHARACTER_COUNT).join('');
  return `${startIndex > 0 ? '…' : ''}${excerpt}${isTruncated ? '…' : ''}`;
}
