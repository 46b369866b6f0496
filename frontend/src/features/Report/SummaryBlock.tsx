import type { PropsWithChildren } from 'react';

import type { Row } from '../../api/types';
import { Divider } from '../../components/Divider';
import { Entrance } from '../../components/Entrance';
import { Quote } from '../../components/Quote';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { findQuestion } from '../../domain/questions';
import { SECTION_NAMES, SUMMARY_SECTIONS, type SummarySection } from '../../domain/reportSections';
import type { ReportQuote } from './AnswerSheet';

type SummaryBlockProps = PropsWithChildren<{
  report: Row<'report'>;
  section: SummarySection;
  onOpenQuote: (quote: ReportQuote) => void;
}>;

export function SummaryBlock({ report, section, onOpenQuote, children }: SummaryBlockProps) {
  const quote = report[`${section}Quote`];

  return (
    <Entrance index={SUMMARY_SECTIONS.indexOf(section)}>
      <Stack gap="sm">
        <Text variant="overline" color="accent" role="heading">
          {SECTION_NAMES[section]}
        </Text>
        <Text variant="reading">{report[section]}</Text>
        {quote && (
          <Quote
            text={quote.text}
            color={findQuestion(quote.questionId)?.root}
            accessibilityHint="Opens the answer this came from"
            onPress={() => {
              onOpenQuote(quote);
            }}
          />
        )}
      </Stack>
      {children}
      <Divider />
    </Entrance>
  );
}
