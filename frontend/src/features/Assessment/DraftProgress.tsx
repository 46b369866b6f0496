import { SegmentedProgressBar } from '../../components/SegmentedProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { type AssessmentDraft, countValidAnswers } from '../../domain/assessmentDraft';
import { QUESTIONS } from '../../domain/questions';

export function DraftProgress({ draft }: { draft: AssessmentDraft }) {
  const answerCount = countValidAnswers(draft);
  const label = `${answerCount} of ${QUESTIONS.length} answered`;

  return (
    <Stack gap="sm">
      <SegmentedProgressBar label={label} value={answerCount} max={QUESTIONS.length} />
      <Text aria-hidden variant="caption" color="textMuted">
        {label}
      </Text>
    </Stack>
  );
}
