import { splitAtQuote } from '../reportSections';

test('splits an answer around its quote', () => {
  expect(splitAtQuote('I try (a bit), then stop.', '(a bit)')).toEqual({
    before: 'I try ',
    quoted: '(a bit)',
    after: ', then stop.',
  });
});

test('keeps the whole answer when the quote is absent', () => {
  expect(splitAtQuote('I try.', 'I stop')).toEqual({ before: 'I try.', quoted: '', after: '' });
});
