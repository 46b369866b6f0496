import { StyleSheet, View } from 'react-native';

import { SegmentedProgressBar } from '../../components/SegmentedProgressBar';
import { Text } from '../../components/Text';
import { SCREEN_GUTTER, SPACING } from '../../design/tokens';
import { QUESTIONS } from '../../domain/questions';

export function formatQuestionNumber(questionIndex: number): string {
  return `Question ${questionIndex + 1} of ${QUESTIONS.length}`;
}

/** Hidden from screen readers, which get the same position from the progress bar. */
export function QuestionCounter({ questionIndex }: { questionIndex: number }) {
  return (
    <Text aria-hidden variant="caption" color="textSecondary">
      <Text variant="captionStrong">{questionIndex + 1}</Text> / {QUESTIONS.length}
    </Text>
  );
}

export function QuestionProgressBar({ questionIndex }: { questionIndex: number }) {
  return (
    <View style={styles.bar}>
      <SegmentedProgressBar
        label={formatQuestionNumber(questionIndex)}
        value={questionIndex + 1}
        max={QUESTIONS.length}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.md },
});
