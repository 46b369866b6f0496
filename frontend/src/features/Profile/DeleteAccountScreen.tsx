import Footprints from 'lucide-react-native/icons/footprints';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRound from 'lucide-react-native/icons/user-round';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DeletionForm } from './DeletionForm';
import { ExportRow } from './ExportRow';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { ProfileSection } from './ProfileSection';

const REMOVED_DATA = [
  { icon: ScrollText, label: 'Answers, reports and letters' },
  { icon: NotebookPen, label: 'Journal, drafts and chats with Wren' },
  { icon: Footprints, label: 'Paths, habits, goals and reminders' },
  { icon: UserRound, label: 'Your name and email address' },
];

export function DeleteAccountScreen() {
  const navigation = useAppNavigation();

  return (
    <Screen onBack={navigation.goBack} title="Delete account" gap="xl">
      <Stack>
        <Text color="textSecondary">{"This can't be undone. It removes:"}</Text>
        {REMOVED_DATA.map(({ icon, label }) => (
          <Row key={label}>
            <Icon icon={icon} color="error" />
            <Text>{label}</Text>
          </Row>
        ))}
        <Text variant="caption" color="textMuted">
          They leave our server and this phone at once, your other phones when they next connect,
          and our backups within 30 days.
        </Text>
      </Stack>
      <Stack gap="sm">
        <ProfileSection title="Before you go">
          <ExportRow />
          <ManageSubscriptionRow />
        </ProfileSection>
        <Text variant="captionStrong" color="textSecondary">
          {"Deleting your account doesn't stop store billing. Cancel any subscription separately."}
        </Text>
      </Stack>
      <DeletionForm />
    </Screen>
  );
}
