import { listStarterQuestions } from '../starterQuestions';

test('names the focus root', () => {
  const questions = listStarterQuestions({ focusRoot: 'body_energy', keyGapQuote: null });

  expect(questions).toContain('Where do I start with Body and Energy?');
});

test("quotes the member's key gap", () => {
  const keyGapQuote = { text: 'I make tea instead.' };

  expect(listStarterQuestions({ focusRoot: 'purpose', keyGapQuote })).toContain(
    'Help me with something I wrote: “I make tea instead.”',
  );
});

test('omits a quote longer than 120 characters', () => {
  const keyGapQuote = { text: 'a'.repeat(121) };

  expect(listStarterQuestions({ focusRoot: 'purpose', keyGapQuote })).toContain(
    'What can I do about my key gap?',
  );
});

test('offers general questions without a report', () => {
  expect(listStarterQuestions(null)).toContain('Where do I start?');
});
