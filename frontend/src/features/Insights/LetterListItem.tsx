import { StyleSheet, View } from 'react-native';

import type { Row } from '../../api/types';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SPACING } from '../../design/tokens';
import { createExcerpt } from '../../domain/excerpt';
import { formatWeekRange } from '../../domain/letters';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useDeviceState';

export function LetterListItem({ letter }: { letter: Row<'weeklyLetter'> }) {
  const navigation = useAppNavigation();
  const today = useToday();

  return (
    <View style={styles.item}>
      <Card
        gap="xs"
        onPress={() => {
          navigation.navigate('Letter', { letterId: letter.id });
        }}
      >
        <Text variant="overline" color="textMuted">
          {formatWeekRange(letter.weekStart, today)}
        </Text>
        <Text variant="heading">{letter.title}</Text>
        <Text color="textSecondary" numberOfLines={2}>
          {createExcerpt(letter.body ?? '')}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: SPACING.md } });
