import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { getLocalDate } from '../../domain/calendarDate';
import { formatDayAndMonth } from '../../domain/dateFormat';
import { useToday } from '../../hooks/useDeviceState';
import { useUser } from '../../hooks/useUser';

export function SubscriptionSummary() {
  const expiresAt = useUser()?.subscriptionExpiresAt;
  const today = useToday();
  if (!expiresAt) return null;

  return (
    <Card>
      <Text variant="heading">
        Paid until {formatDayAndMonth(getLocalDate(new Date(expiresAt)), today)}
      </Text>
      <Text color="textSecondary">
        Change or cancel it in your store account. What you have written and done stays yours either
        way.
      </Text>
    </Card>
  );
}
