import { useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { RootScene } from '../../components/RootScene';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsCompactWindow } from '../../design/useIsCompactWindow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsSubscribed } from '../../hooks/useUser';
import { BenefitList } from './BenefitList';
import { PaywallLinks } from './PaywallLinks';
import { PlanList } from './PlanList';
import { PurchaseActions } from './PurchaseActions';
import { SubscriptionSummary } from './SubscriptionSummary';
import { usePaywallTitle } from './usePaywallTitle';
import { usePlans } from './usePlans';
import { usePurchase } from './usePurchase';

const HERO_HEIGHT = 160;
// Above this scale a sticky footer would leave a small phone no room for the plans.
const MAX_STICKY_FOOTER_FONT_SCALE = 1.4;

export function PaywallScreen() {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const title = usePaywallTitle();
  const selection = usePlans();
  const purchase = usePurchase();
  const isSubscribed = useIsSubscribed() === true && !purchase.activeOperation;
  // A compact window gives the illustration's space to the plans, and lists them first.
  const isCompact = useIsCompactWindow();
  const hasStickyFooter = fontScale <= MAX_STICKY_FOOTER_FONT_SCALE;

  const actions = isSubscribed ? (
    <Stack gap="none">
      <Button label="Continue" onPress={navigation.goBack} />
      <PaywallLinks />
    </Stack>
  ) : (
    <PurchaseActions plan={selection.selectedPlan} purchase={purchase} />
  );

  return (
    <Screen
      title={isSubscribed ? "You're subscribed" : title}
      titleVariant={isCompact ? 'title' : 'display'}
      hero={!isCompact && <RootScene height={HERO_HEIGHT} />}
      gap="xl"
      footer={hasStickyFooter && actions}
      onClose={navigation.goBack}
    >
      {!isCompact && <BenefitList />}
      {isSubscribed ? <SubscriptionSummary /> : <PlanList selection={selection} />}
      {isCompact && <BenefitList />}
      {!isSubscribed && selection.selectedPlan && (
        <Text variant="caption" color="textMuted" align="center">
          Charged to your store account. Cancel in the store at least a day before it renews, and
          keep access until the period ends.
        </Text>
      )}
      {!hasStickyFooter && actions}
    </Screen>
  );
}
