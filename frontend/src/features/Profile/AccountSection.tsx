import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sprout from 'lucide-react-native/icons/sprout';

import type { Row } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import { describeSubscription } from '../../domain/profile';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useDeviceState';
import { useIsSubscribed } from '../../hooks/useUser';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { NameRow } from './NameRow';
import { ProfileSection } from './ProfileSection';

export function AccountSection({ user }: { user: Row<'user'> }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const isSubscribed = useIsSubscribed() ?? false;
  const subscription = describeSubscription(isSubscribed, user.subscriptionExpiresAt, today);

  return (
    <ProfileSection title="Account">
      <NameRow displayName={user.displayName} />
      <ListRow
        icon={ScrollText}
        title="Past reports"
        onPress={() => {
          navigation.navigate('PastReports');
        }}
      />
      <ListRow
        icon={Sprout}
        title="Subscription"
        subtitle={subscription.detail}
        value={subscription.status}
        onPress={() => {
          navigation.navigate('Paywall', { reason: 'general' });
        }}
      />
      {user.subscriptionExpiresAt !== null && <ManageSubscriptionRow />}
    </ProfileSection>
  );
}
