import { type Root, ROOT_NAMES } from './roots';
import { countCharacters } from './text';

const MAX_QUOTE_LENGTH = 120;

const QUESTIONS_WITHOUT_REPORT = [
  'Where do I start?',
  'A lot is changing. How do I pick one thing?',
  'How do I keep going when I lose motivation?',
];

interface StarterSource {
  focusRoot: Root;
  keyGapQuote: { text: string } | null;
}

function buildKeyGapQuestion(quote: StarterSource['keyGapQuote']): string {
  return quote && countCharacters(quote.text) <= MAX_QUOTE_LENGTH
    ? `Help me with something I wrote: “${quote.text}”`
    : 'What can I do about my key gap?';
}

export function listStarterQuestions(report: StarterSource | null): string[] {
  if (!report) return QUESTIONS_WITHOUT_REPORT;
  return [
    `Where do I start with ${ROOT_NAMES[report.focusRoot]}?`,
    buildKeyGapQuestion(report.keyGapQuote),
    'How can I build on what is working?',
  ];
}
