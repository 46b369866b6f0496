import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useDeviceState';
import type { Plan } from '../../platform/billing';
import type { Purchase } from './usePurchase';

interface PurchaseActionsProps {
  plan: Plan | undefined;
  purchase: Purchase;
}

export function PurchaseActions({ plan, purchase }: PurchaseActionsProps) {
  const { activeOperation, purchasePlan, resubmitReceipt } = purchase;
  const isOnline = useIsOnline();

  if (activeOperation) {
    const label = activeOperation === 'restore' ? 'Restoring' : 'Subscribing';
    return <Button label={label} isLoading onPress={() => undefined} />;
  }
  if (resubmitReceipt) {
    return <Button label="Finish subscribing" isDisabled={!isOnline} onPress={resubmitReceipt} />;
  }
  return (
    <Stack gap="sm">
      {plan && (
        <Text variant="caption" color="textSecondary" align="center">
          {plan.localizedPrice} a {plan.period}. Renews until you cancel.
        </Text>
      )}
      <Button
        label="Subscribe"
        isDisabled={!plan || !isOnline}
        onPress={() => {
          if (plan) purchasePlan(plan.id);
        }}
      />
    </Stack>
  );
}
