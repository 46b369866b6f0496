import type { Row } from '../../api/types';
import { Card } from '../../components/Card';
import { RootChip } from '../../components/RootChip';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getTintColor } from '../../design/tint';
import { useTheme } from '../../design/useTheme';
import { findQuestion } from '../../domain/questions';
import { splitAtQuote } from '../../domain/reportSections';
import { useRows } from '../../hooks/useRows';

export type ReportQuote = NonNullable<Row<'report'>['keyGapQuote']>;

interface AnswerSheetProps {
  isOpen: boolean;
  assessmentId: string;
  quote: ReportQuote | null;
  onClose: () => void;
}

/** Shows the answer that quote came from, with the quote marked. */
export function AnswerSheet({ isOpen, assessmentId, quote, onClose }: AnswerSheetProps) {
  const answers = useRows('answer', { group: assessmentId });
  const answer = answers?.find(({ questionId }) => questionId === quote?.questionId);

  return (
    <Sheet isOpen={isOpen} title="What you wrote" onClose={onClose}>
      {quote && answer ? (
        <MarkedAnswer answer={answer} quoteText={quote.text} />
      ) : (
        <Text color="textSecondary">This answer will appear once this phone has synced.</Text>
      )}
    </Sheet>
  );
}

function MarkedAnswer({ answer, quoteText }: { answer: Row<'answer'>; quoteText: string }) {
  const { colors } = useTheme();
  const { before, quoted, after } = splitAtQuote(answer.text, quoteText);

  return (
    <Stack>
      <RootChip root={answer.root} />
      <Text color="textSecondary">{findQuestion(answer.questionId)?.prompt}</Text>
      <Card>
        <Text variant="reading">
          {before}
          <Text
            variant="reading"
            style={{
              backgroundColor: getTintColor(colors, answer.root),
              textDecorationColor: colors[answer.root],
              textDecorationLine: 'underline',
            }}
          >
            {quoted}
          </Text>
          {after}
        </Text>
      </Card>
    </Stack>
  );
}
