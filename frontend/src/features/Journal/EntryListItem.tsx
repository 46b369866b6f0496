import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Feather from 'lucide-react-native/icons/feather';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../design/tokens';
import { formatRelativeDate } from '../../domain/dateFormat';
import { createExcerpt } from '../../domain/excerpt';
import type { ListedEntry } from '../../domain/journalList';
import { ROOT_SHORT_NAMES } from '../../domain/roots';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useDeviceState';
import { ConflictCopyChip } from './ConflictCopyChip';

export const EntryListItem = memo(function EntryListItem(props: ListedEntry & { query: string }) {
  const { id, localDate, text, reflectionRoot, query } = props;
  const navigation = useAppNavigation();
  const today = useToday();

  return (
    <Stack gap="sm" style={props.isFirstOfDate ? styles.firstOfDate : styles.item}>
      {props.isFirstOfDate && (
        <Text variant="overline" color="textMuted" role="heading">
          {formatRelativeDate(localDate, today)}
        </Text>
      )}
      <Card
        onPress={() => {
          navigation.navigate('JournalEntry', { entryId: id });
        }}
      >
        <Text variant="reading" numberOfLines={3}>
          {createExcerpt(text, query)}
        </Text>
        {props.isOverLimit && <Chip icon={CircleAlert} color="error" label="Too long to sync" />}
        {props.conflictSourceId !== null && <ConflictCopyChip />}
        {reflectionRoot && (
          <Chip
            icon={Feather}
            color={reflectionRoot}
            label={`Reflection · ${ROOT_SHORT_NAMES[reflectionRoot]}`}
          />
        )}
      </Card>
    </Stack>
  );
});

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.sm },
  firstOfDate: { paddingTop: SPACING.xl },
});
