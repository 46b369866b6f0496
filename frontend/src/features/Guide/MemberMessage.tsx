import { View } from 'react-native';

import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles } from '../../design/createStyles';
import { HeroTheme } from '../../design/ThemeScope';
import { RADIUS, SPACING } from '../../design/tokens';
import { isUnanswered, type ThreadItem } from '../../domain/chatThread';
import { DeliveryFailure } from './DeliveryFailure';
import type { DeliveryAttempt } from './useMessageDelivery';

interface MemberMessageProps {
  message: ThreadItem;
  attempt: DeliveryAttempt | undefined;
  onRetry: () => void;
  onDiscard: () => void;
}

export function MemberMessage({ message, attempt, onRetry, onDiscard }: MemberMessageProps) {
  const styles = useStyles();

  return (
    <Stack gap="sm" align="flex-end">
      <View style={styles.bubble}>
        <HeroTheme>
          <Text selectable accessibilityLabel={`You: ${message.text}`}>
            {message.text}
          </Text>
        </HeroTheme>
      </View>
      {isUnanswered(message) && attempt?.status !== 'sending' && (
        <DeliveryFailure
          summary={message.isUnsent ? 'Not sent.' : "Wren couldn't reply."}
          detail={attempt?.errorMessage ?? 'Your message is saved.'}
          onRetry={onRetry}
          onDiscard={message.isUnsent ? onDiscard : undefined}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.hero,
  },
}));
