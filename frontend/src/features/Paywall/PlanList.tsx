import { Notice } from '../../components/Notice';
import { RadioRow } from '../../components/RadioRow';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { useIsOnline } from '../../hooks/useDeviceState';
import { BILLING_PERIOD_LABELS } from './paywallContent';
import type { PlanSelection } from './usePlans';

export function PlanList({ selection }: { selection: PlanSelection }) {
  const { plans, hasFailed, selectedPlan, selectPlan, reloadPlans } = selection;
  const isOnline = useIsOnline();

  if (!plans) {
    if (!isOnline) return null;
    if (!hasFailed) return <Skeleton heights={[76, 76]} label="Loading plans" />;
    return <Notice variant="error" message="Couldn't load the plans." onAction={reloadPlans} />;
  }
  if (plans.length === 0) {
    return (
      <Notice message="Subscriptions are unavailable right now. Your report, journal and habits stay free." />
    );
  }
  return (
    <Stack role="radiogroup" aria-label="Plans">
      {plans.map((plan) => (
        <RadioRow
          key={plan.id}
          variant="card"
          label={plan.title}
          subtitle={BILLING_PERIOD_LABELS[plan.period]}
          value={plan.localizedPrice}
          isSelected={plan === selectedPlan}
          onSelect={() => {
            selectPlan(plan.id);
          }}
        />
      ))}
    </Stack>
  );
}
