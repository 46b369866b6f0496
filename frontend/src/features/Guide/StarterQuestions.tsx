import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Entrance } from '../../components/Entrance';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SCREEN_GUTTER, SPACING } from '../../design/tokens';
import { listStarterQuestions } from '../../domain/starterQuestions';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useLatestRow } from '../../hooks/useRows';

export function StarterQuestions({ onSelect }: { onSelect: (question: string) => void }) {
  const report = useLatestRow('report');
  const isOnline = useIsOnline();
  if (report === undefined) return null;

  return (
    <ScrollView
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Stack gap="sm">
        <Text variant="title" role="heading">
          What&apos;s on your mind?
        </Text>
        <Text color="textSecondary">
          {report
            ? 'Wren draws on your report and your progress, and helps you find one next step.'
            : 'Ask anything. After your assessment, Wren can draw on your report too.'}
        </Text>
      </Stack>
      <Stack gap="sm">
        {listStarterQuestions(report).map((question, index) => (
          <Entrance key={question} index={index}>
            <Touchable
              disabled={!isOnline}
              accessibilityHint="Sends this question to Wren"
              onPress={() => {
                onSelect(question);
              }}
            >
              <Card variant={isOnline ? 'surface' : 'inset'} hasChevron={isOnline}>
                <Text color={isOnline ? 'text' : 'textMuted'}>{question}</Text>
              </Card>
            </Touchable>
          </Entrance>
        ))}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SCREEN_GUTTER },
});
