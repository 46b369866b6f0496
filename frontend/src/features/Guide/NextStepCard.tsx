import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { MIN_TARGET_SIZE } from '../../design/tokens';
import { useSaveStep } from './useSaveStep';

const STATUS_LABELS = {
  saved: { icon: House, label: 'Saved to Home' },
  done: { icon: Check, label: 'You did this' },
};

export function NextStepCard({ messageId, text }: { messageId: string; text: string }) {
  const { status, saveStep } = useSaveStep(messageId, text);

  return (
    <Card>
      <Text variant="overline" color="accent">
        One next step
      </Text>
      <Text variant="heading">{text}</Text>
      {status === 'saved' || status === 'done' ? (
        <Row gap="sm" style={styles.status}>
          <Icon icon={STATUS_LABELS[status].icon} color="accent" size={18} strokeWidth={2} />
          <Text variant="label" color="textSecondary">
            {STATUS_LABELS[status].label}
          </Text>
        </Row>
      ) : (
        <Button
          variant="secondary"
          isCompact
          icon={Plus}
          label="Save this step"
          isDisabled={status === undefined}
          onPress={saveStep}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ status: { minHeight: MIN_TARGET_SIZE } });
