import { ReportThisLink } from '../../components/ReportThisLink';
import { Stack } from '../../components/Stack';
import { SupportCard } from '../../components/SupportCard';
import { Text } from '../../components/Text';
import type { ThreadMessage } from '../../domain/chatThread';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { NextStepCard } from './NextStepCard';

export function GuideReply({ message }: { message: ThreadMessage }) {
  const navigation = useAppNavigation();

  if (message.safetyFlag) {
    return (
      <SupportCard
        onOpenSupport={() => {
          navigation.navigate('Support');
        }}
      />
    );
  }
  return (
    <Stack gap="none">
      <Stack gap="lg">
        <Text variant="reading" selectable accessibilityLabel={`Wren: ${message.text}`}>
          {message.text}
        </Text>
        {message.nextStep && <NextStepCard messageId={message.id} text={message.nextStep} />}
      </Stack>
      <ReportThisLink
        onPress={() => {
          navigation.navigate('ContentReport', { entity: 'chatMessage', entityId: message.id });
        }}
      />
    </Stack>
  );
}
