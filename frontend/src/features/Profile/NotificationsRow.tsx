import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useReminderPermission } from '../../hooks/useReminderPermission';

export function NotificationsRow() {
  const { permission, requestPermission, openSettings } = useReminderPermission();

  if (permission === 'granted') {
    return (
      <ListRow
        icon={Bell}
        title="Notifications"
        subtitle="Only the reminders you set"
        value="On"
        onPress={openSettings}
      />
    );
  }

  const isDenied = permission === 'denied';
  const actionLabel = isDenied ? 'Open settings' : 'Turn on';
  return (
    <ListRow
      icon={BellOff}
      title="Notifications"
      subtitle="Reminders are off"
      aria-label={`Notifications, Reminders are off, ${actionLabel}`}
      trailing={
        <Text variant="captionStrong" color="accent">
          {actionLabel}
        </Text>
      }
      onPress={isDenied ? openSettings : () => void requestPermission()}
    />
  );
}
