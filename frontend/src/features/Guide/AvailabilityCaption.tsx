import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { countFreeMessagesLeft, FREE_DAILY_MESSAGE_COUNT } from '../../domain/chatQuota';
import { useIsOnline, useToday } from '../../hooks/useDeviceState';
import { OFFLINE_AI_MESSAGE } from '../../hooks/useServerAction';
import { useIsSubscribed, useUser } from '../../hooks/useUser';
import { MAX_FIXED_TEXT_SCALE } from './fixedTextScale';

/** Says that the device is offline, or how many free messages are left; empty for a subscriber. */
export function AvailabilityCaption() {
  const isOnline = useIsOnline();
  const isSubscribed = useIsSubscribed();
  const user = useUser();
  const today = useToday();

  if (!isOnline) {
    return (
      <Row gap="sm">
        <Icon icon={CloudOff} color="textSecondary" size={16} />
        <Text
          role="status"
          variant="captionStrong"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          {OFFLINE_AI_MESSAGE}
        </Text>
      </Row>
    );
  }
  if (!user || isSubscribed !== false) return null;
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
    >
      {countFreeMessagesLeft(user, today)} of {FREE_DAILY_MESSAGE_COUNT} free messages left today
    </Text>
  );
}
