import vectors from '../../../../test-vectors/text-length.json';
import { countCharacters, sanitizeText } from '../text';

test.each(vectors)('countCharacters: $name', ({ input, length }) => {
  expect(countCharacters(input)).toBe(length);
});

test.each(vectors)('sanitizeText: $name', ({ input, sanitized }) => {
  expect(sanitizeText(input)).toBe(sanitized);
});

test('counts 1,499 letters and one emoji as 1,500', () => {
  expect(countCharacters(`${'a'.repeat(1499)}😀`)).toBe(1500);
});
