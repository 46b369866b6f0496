import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Platform } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

const STORE =
  Platform.OS === 'android'
    ? { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' }
    : { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' };

export function ManageSubscriptionRow() {
  const { linkOpener } = useServices();
  const showToast = useToast();

  async function openStore(): Promise<void> {
    if (await linkOpener.openUrl(STORE.url)) return;
    showToast(`Open ${STORE.name}, then your account, then Subscriptions.`);
  }

  return (
    <ListRow
      role="link"
      icon={CreditCard}
      title="Manage subscription"
      subtitle={`Change or cancel in ${STORE.name}`}
      trailing={<Icon icon={ExternalLink} color="textMuted" size={18} />}
      onPress={() => void openStore()}
    />
  );
}
