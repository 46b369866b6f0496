import { StyleSheet } from 'react-native';

import type { Row } from '../../api/types';
import { Card } from '../../components/Card';
import { CornerRoots } from '../../components/CornerRoots';
import { Text } from '../../components/Text';
import { SPACING } from '../../design/tokens';
import { getLocalDate } from '../../domain/calendarDate';
import { formatDate } from '../../domain/dateFormat';

export function MemberCard({ user }: { user: Row<'user'> }) {
  const joinDate = getLocalDate(new Date(user.createdAt));

  return (
    <Card variant="hero" gap="xs">
      <CornerRoots />
      <Text variant="overline" color="accent">
        Since {formatDate(joinDate, 'MMM yyyy')}
      </Text>
      <Text variant="title" style={styles.name}>
        {user.displayName ?? 'Your account'}
      </Text>
      <Text color="textSecondary">{user.email}</Text>
    </Card>
  );
}

// A long name starts below the roots in the corner.
const styles = StyleSheet.create({ name: { marginTop: SPACING.xl } });
