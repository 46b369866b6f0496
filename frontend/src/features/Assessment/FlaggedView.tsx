import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { SupportCard } from '../../components/SupportCard';
import { Text } from '../../components/Text';
import type { AssessmentDraft } from '../../domain/assessmentDraft';
import { QUESTIONS } from '../../domain/questions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { StartOverButton } from './StartOverButton';
import { useReopenAnswer } from './useReopenAnswer';

interface FlaggedViewProps {
  draft: AssessmentDraft;
  /** Empty when the model raised the concern without naming an answer. */
  flaggedQuestionIds: string[];
}

export function FlaggedView({ draft, flaggedQuestionIds }: FlaggedViewProps) {
  const navigation = useAppNavigation();
  const reopenAnswer = useReopenAnswer(draft);
  const flaggedQuestions = QUESTIONS.map((question, index) => ({ ...question, index })).filter(
    ({ id }) => flaggedQuestionIds.includes(id),
  );

  return (
    <Screen onClose={navigation.goBack} title="Support comes first">
      <SupportCard
        onOpenSupport={() => {
          navigation.navigate('Support');
        }}
      />
      <Text color="textSecondary">
        Something you wrote sounded heavy, so Wren has not written a report. Your answers are saved.
        Whenever you are ready, you can reopen them and submit again.
      </Text>
      <Stack gap="sm">
        {flaggedQuestions.map(({ id, index, prompt }) => (
          <Card key={id} gap="xs" hasChevron onPress={() => void reopenAnswer(index)}>
            <Text variant="overline" color="accent">{`Reopen answer ${index + 1}`}</Text>
            <Text>{prompt}</Text>
          </Card>
        ))}
        {flaggedQuestions.length === 0 && (
          <Button
            label="Reopen my answers"
            variant="secondary"
            onPress={() => void reopenAnswer(0)}
          />
        )}
        <StartOverButton variant="quiet" />
      </Stack>
    </Screen>
  );
}
