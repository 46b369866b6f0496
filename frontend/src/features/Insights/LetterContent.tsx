import type { Row as StoredRow } from '../../api/types';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { WrenAvatar } from '../../components/WrenAvatar';
import { formatWeekRange, splitParagraphs } from '../../domain/letters';
import { useToday } from '../../hooks/useDeviceState';
import { useUser } from '../../hooks/useUser';

export function LetterContent({ letter }: { letter: StoredRow<'weeklyLetter'> }) {
  const today = useToday();
  const displayName = useUser()?.displayName;

  return (
    <Card variant="paper" gap="lg">
      <Stack gap="sm">
        <Text variant="overline" color="accent">
          {formatWeekRange(letter.weekStart, today)}
        </Text>
        <Text variant="title" role="heading">
          {letter.title}
        </Text>
      </Stack>
      <Divider />
      <Text variant="reading">{displayName ? `Dear ${displayName},` : 'Hello,'}</Text>
      {splitParagraphs(letter.body ?? '').map((paragraph, index) => (
        <Text key={index} variant="reading" selectable>
          {paragraph}
        </Text>
      ))}
      <Row justify="space-between">
        <Stack gap="none" isFlexible>
          <Text variant="displayItalic">Wren</Text>
          <Text variant="caption" color="textMuted">
            Your AI guide
          </Text>
        </Stack>
        <WrenAvatar size={52} />
      </Row>
    </Card>
  );
}
