import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useDeviceState';
import type { Plan } from '../../platform/billing';
import { PURCHASE_NOTICES } from './paywallContent';
import { PaywallLinks } from './PaywallLinks';
import type { Purchase } from './usePurchase';

interface PurchaseActionsProps {
  plan: Plan | undefined;
  purchase: Purchase;
}

function SubscribeButton({ plan, purchase }: PurchaseActionsProps) {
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

export function PurchaseActions({ plan, purchase }: PurchaseActionsProps) {
  const isOnline = useIsOnline();

  return (
    <Stack gap="sm">
      {!isOnline && (
        <Notice variant="offline" message="You're offline. Connect to subscribe or restore." />
      )}
      {isOnline && purchase.notice && <Notice {...PURCHASE_NOTICES[purchase.notice]} />}
      <Stack gap="none">
        <SubscribeButton plan={plan} purchase={purchase} />
        <PaywallLinks onRestore={isOnline ? purchase.restorePurchase : undefined} />
      </Stack>
    </Stack>
  );
}
