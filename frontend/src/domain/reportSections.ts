import { type Root, ROOT_NAMES } from './roots';

/** The sections that carry a quote, in reading order. */
export const SUMMARY_SECTIONS = ['keyGap', 'working', 'avoiding'] as const;

export type SummarySection = (typeof SUMMARY_SECTIONS)[number];
export type ReportSection = SummarySection | Root;

export const SECTION_NAMES: Record<ReportSection, string> = {
  keyGap: 'Key gap',
  working: 'Working',
  avoiding: 'Avoiding',
  ...ROOT_NAMES,
};

interface QuotedText {
  before: string;
  quoted: string;
  after: string;
}

/** Splits answerText around the first occurrence of quoteText; `quoted` is empty without one. */
export function splitAtQuote(answerText: string, quoteText: string): QuotedText {
  const startIndex = answerText.indexOf(quoteText);
  if (startIndex < 0) return { before: answerText, quoted: '', after: '' };
  return {
    before: answerText.slice(0, startIndex),
    quoted: quoteText,
    after: answerText.slice(startIndex + quoteText.length),
  };
}
