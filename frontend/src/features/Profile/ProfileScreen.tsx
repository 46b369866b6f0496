import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useServices } from '../../hooks/useRuntime';
import { useUser } from '../../hooks/useUser';
import { AccountSection } from './AccountSection';
import { ConsentRow } from './ConsentRow';
import { ExportRow } from './ExportRow';
import { HelpSection } from './HelpSection';
import { MemberCard } from './MemberCard';
import { NotificationsRow } from './NotificationsRow';
import { ProfileSection } from './ProfileSection';
import { SignOutRow } from './SignOutRow';
import { SyncRow } from './SyncRow';
import { UnsyncedChangesLink } from './UnsyncedChangesLink';

export function ProfileScreen({ appLockRow }: { appLockRow?: ReactNode }) {
  const navigation = useAppNavigation();
  const { appVersion } = useServices().config;
  const isOnline = useIsOnline();
  const user = useUser();

  if (!user) {
    return (
      <Screen onBack={navigation.goBack} title="Profile">
        <Skeleton heights={[120, 200, 200]} />
      </Screen>
    );
  }
  return (
    <Screen
      onBack={navigation.goBack}
      title="Profile"
      gap="xl"
      banner={!isOnline && <OfflineBanner />}
    >
      <UnsyncedChangesLink />
      <MemberCard user={user} />
      <AccountSection user={user} />
      <ProfileSection title="Settings">
        <NotificationsRow />
        {appLockRow}
        <ConsentRow user={user} />
      </ProfileSection>
      <ProfileSection title="Your data">
        <SyncRow />
        <ExportRow />
      </ProfileSection>
      <HelpSection />
      <ListGroup>
        <SignOutRow />
        <ListRow
          icon={Trash}
          title="Delete account"
          isDestructive
          hasChevron
          onPress={() => {
            navigation.navigate('DeleteAccount');
          }}
        />
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        Understory {appVersion}
      </Text>
    </Screen>
  );
}
