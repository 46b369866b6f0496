import { createExcerpt } from '../excerpt';

test('joins paragraphs into one line', () => {
  expect(createExcerpt('\n First.\n\nSecond. ')).toBe('First. Second.');
});

test('starts shortly before a late match, ignoring case and accents', () => {
  const text = `${'word '.repeat(50)}we met at the Café today`;

  expect(createExcerpt(text, ' cafe ')).toBe('…we met at the Café today');
});

test('keeps the beginning when the match is already in view', () => {
  expect(createExcerpt('Today we met at the café', 'cafe')).toBe('Today we met at the café');
});

test('truncates text without spaces between code points', () => {
  expect(createExcerpt(`a${'🌱'.repeat(500)}`)).toBe(`a${'🌱'.repeat(239)}…`);
});
