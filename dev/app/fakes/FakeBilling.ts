import type {
  Billing,
  BillingStatus,
  Plan,
  PurchaseResult,
  RestoreResult,
} from '../../../frontend/src/platform/billing';

const SANDBOX_PLANS: Plan[] = [
  { id: 'yearly', title: 'Yearly', localizedPrice: '$49.99', period: 'year' },
  { id: 'monthly', title: 'Monthly', localizedPrice: '$7.99', period: 'month' },
];

/** A store whose receipts the development server's sandbox verifier accepts. */
export class FakeBilling implements Billing {
  /** `cancel` applies to purchase and restore; `fail` makes every method reject. */
  mode: 'normal' | 'cancel' | 'fail' | 'unavailable' = 'normal';
  delayMs = 0;
  /** The receipt that restore returns; purchase sets it. */
  receipt: string | null = null;

  async getPlans(): Promise<Plan[]> {
    await this.simulateRequest();
    return this.mode === 'unavailable' ? [] : SANDBOX_PLANS;
  }

  async purchase(planId: string): Promise<PurchaseResult> {
    const plans = await this.getPlans();
    if (!plans.some((plan) => plan.id === planId)) {
      throw new Error(`No plan is available for planId ${planId}`);
    }
    if (this.mode === 'cancel') {
      return { outcome: 'cancelled' };
    }
    // The server resolves `now` with its own adjustable clock, which the device does not follow.
    this.receipt = `sandbox:${planId}:now`;
    return { outcome: 'purchased', receipt: this.receipt };
  }

  async restore(): Promise<RestoreResult> {
    await this.simulateRequest();
    if (this.mode === 'cancel') {
      return { outcome: 'cancelled' };
    }
    return this.receipt === null || this.mode === 'unavailable'
      ? { outcome: 'nothingToRestore' }
      : { outcome: 'purchased', receipt: this.receipt };
  }

  async getStatus(): Promise<BillingStatus> {
    await this.simulateRequest();
    if (this.mode === 'unavailable') {
      return 'unavailable';
    }
    return this.receipt === null ? 'none' : 'active';
  }

  private async simulateRequest(): Promise<void> {
    if (this.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    }
    if (this.mode === 'fail') {
      throw new Error('FakeBilling.mode is "fail"');
    }
  }
}
