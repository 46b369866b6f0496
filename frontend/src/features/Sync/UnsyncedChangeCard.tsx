import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { SPACING } from '../../design/tokens';
import { getLocalDate } from '../../domain/calendarDate';
import { formatRelativeDate } from '../../domain/dateFormat';
import { findTypedText, getChangeLabel, getFailureReason } from '../../domain/unsyncedChanges';
import { useCopyText } from '../../hooks/useCopyText';
import { useIsOnline, useToday } from '../../hooks/useDeviceState';
import type { QueuedItem } from '../../storage/queueQueries';
import { useRowName } from './useRowName';

const PREVIEW_LINE_COUNT = 6;

interface UnsyncedChangeCardProps {
  item: QueuedItem;
  isRetrying: boolean;
  onRetry: (item: QueuedItem) => void;
  onDiscard: (item: QueuedItem) => void;
}

export function UnsyncedChangeCard({
  item,
  isRetrying,
  onRetry,
  onDiscard,
}: UnsyncedChangeCardProps) {
  const today = useToday();
  const isOnline = useIsOnline();
  const copyText = useCopyText();
  const rowName = useRowName(item);
  const typedText = findTypedText(item.fields);
  const previewText = typedText ?? rowName;
  const isRejected = item.rejectionCode !== null;

  return (
    <Card gap="md" style={styles.card}>
      <Row justify="space-between" gap="xs" isWrapping>
        <Text variant="overline" color="accent" role="heading">
          {getChangeLabel(item)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatRelativeDate(getLocalDate(new Date(item.queuedAt)), today)}
        </Text>
      </Row>
      {previewText && (
        <Text variant="reading" numberOfLines={PREVIEW_LINE_COUNT}>
          {previewText}
        </Text>
      )}
      <Row gap="sm">
        <Icon
          icon={isRejected ? CircleAlert : RefreshCw}
          color={isRejected ? 'error' : 'textMuted'}
          size={16}
        />
        <Stack isFlexible>
          <Text variant="caption" color={isRejected ? 'error' : 'textMuted'}>
            {getFailureReason(item)}
          </Text>
        </Stack>
      </Row>
      <Row gap="sm" isWrapping>
        <Button
          isCompact
          variant="secondary"
          label="Retry"
          isLoading={isRetrying}
          isDisabled={!isOnline}
          onPress={() => {
            onRetry(item);
          }}
        />
        {typedText && (
          <Button
            isCompact
            variant="secondary"
            label="Copy text"
            onPress={() => {
              copyText(typedText);
            }}
          />
        )}
        {isRejected && (
          <TextLink
            role="button"
            color="error"
            label="Discard"
            style={styles.discard}
            onPress={() => {
              onDiscard(item);
            }}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  discard: { marginLeft: 'auto' },
});
