import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TextLink } from '../../components/TextLink';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const TITLE = 'Thank you for telling us';

export function ReportThanks() {
  const navigation = useAppNavigation();
  useAnnouncement(TITLE);

  return (
    <Screen
      footer={<Button label="Done" onPress={navigation.goBack} />}
      onClose={navigation.goBack}
    >
      <EmptyState
        title={TITLE}
        message="Your report was sent. It may not be read right away, so don't wait on it if you need help now."
      >
        <TextLink
          label="Get support"
          onPress={() => {
            navigation.navigate('Support');
          }}
        />
      </EmptyState>
    </Screen>
  );
}
