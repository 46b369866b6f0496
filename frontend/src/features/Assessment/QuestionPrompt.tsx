import { Entrance } from '../../components/Entrance';
import { RootChip } from '../../components/RootChip';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsCompactWindow } from '../../design/useIsCompactWindow';
import { getQuestion } from '../../domain/questions';
import { ROOT_NAMES } from '../../domain/roots';
import { formatQuestionNumber } from './QuestionProgress';

export function QuestionPrompt({ questionIndex }: { questionIndex: number }) {
  const { id, root, prompt, hint } = getQuestion(questionIndex);
  const isCompact = useIsCompactWindow();
  useAnnouncement(`${formatQuestionNumber(questionIndex)}. ${ROOT_NAMES[root]}. ${prompt}`);

  return (
    <Entrance key={id}>
      <Stack gap={isCompact ? 'sm' : 'md'}>
        <RootChip root={root} />
        <Text variant={isCompact ? 'heading' : 'title'} role="heading">
          {prompt}
        </Text>
        <Text color="textSecondary">{hint}</Text>
      </Stack>
    </Entrance>
  );
}
