import { useEffect, useState } from 'react';

import { useIsOnline } from '../../hooks/useDeviceState';
import { useServices } from '../../hooks/useRuntime';
import type { Plan } from '../../platform/billing';

export interface PlanSelection {
  /** Undefined until the store has answered; empty when subscriptions are unavailable. */
  plans: Plan[] | undefined;
  hasFailed: boolean;
  selectedPlan: Plan | undefined;
  selectPlan: (planId: string) => void;
  reloadPlans: () => void;
}

export function usePlans(): PlanSelection {
  const { billing, crashReporter } = useServices();
  const isOnline = useIsOnline();
  const [plans, setPlans] = useState<Plan[]>();
  const [hasFailed, setHasFailed] = useState(false);
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const shouldLoad = isOnline && !plans && !hasFailed;

  useEffect(() => {
    if (!shouldLoad) return;
    billing.getPlans().then(setPlans, (error: unknown) => {
      crashReporter.reportError(error, { operation: 'request', code: 'billing_plans_failed' });
      setHasFailed(true);
    });
  }, [shouldLoad, billing, crashReporter]);

  return {
    plans,
    hasFailed,
    selectedPlan: plans?.find((plan) => plan.id === selectedPlanId) ?? plans?.[0],
    selectPlan: setSelectedPlanId,
    reloadPlans: () => {
      setHasFailed(false);
    },
  };
}
