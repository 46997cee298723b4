import type { Plan, PlanId } from '@habit/core/plans';
import { sandboxBilling } from './sandbox-billing';

export interface BillingStatus {
  /** Whether the server takes this store's receipts. */
  available: boolean;
  /** Purchases cost nothing and don't renew. */
  sandbox: boolean;
}

/** The store that sells Pro. It only hands over receipts: the server decides who has Pro. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** The receipt, or null if the user cancelled. */
  buy(planId: PlanId): Promise<string | null>;
  /** The receipt of the store account's latest purchase, if it has one. */
  restore(): Promise<string | null>;
  status(): Promise<BillingStatus>;
}

export const billing: Billing = sandboxBilling;
