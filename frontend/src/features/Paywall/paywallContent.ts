import type { PaywallReason } from '../../hooks/useAppNavigation';
import type { Plan } from '../../platform/billing';

export const PAYWALL_TITLES: Record<PaywallReason, string> = {
  day: 'Open the rest of your path',
  chat: 'Keep talking with Wren',
  letters: 'Get a letter every Monday',
  goals: 'Turn your goals into steps',
  general: 'Keep growing with Understory',
};

export const BILLING_PERIOD_LABELS: Record<Plan['period'], string> = {
  month: 'Billed every month',
  year: 'Billed once a year',
};

export const PURCHASE_NOTICES = {
  cancelled: { variant: 'info', message: "Cancelled. You haven't been charged." },
  purchaseFailed: {
    variant: 'error',
    message: "The store couldn't complete the purchase. If you were charged, use Restore.",
  },
  restoreFailed: { variant: 'error', message: "Couldn't reach the store. Try Restore again." },
  nothingToRestore: {
    variant: 'info',
    message: 'No active subscription was found for this store account.',
  },
  receiptRejected: {
    variant: 'error',
    message: "We couldn't confirm that purchase. If you were charged, use Restore.",
  },
  receiptUnsent: {
    variant: 'error',
    message: "Couldn't add your purchase to your account. Try again; you won't pay twice.",
  },
} as const;

export type PurchaseNotice = keyof typeof PURCHASE_NOTICES;
