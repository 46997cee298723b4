export const PLAN_IDS = ['monthly', 'annual'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export const PLAN_MONTHS: Record<PlanId, number> = { monthly: 1, annual: 12 };

export interface Plan {
  id: PlanId;
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

export function pricePerMonth({ id, price }: Plan): number {
  return price / PLAN_MONTHS[id];
}

/** Whole per cents saved against the dearest of `plans`, rounded down so that it never overstates. */
export function savingPercent(plan: Plan, plans: readonly Plan[]): number {
  const dearest = Math.max(...plans.map(pricePerMonth));
  return Math.floor(Number((100 * (1 - pricePerMonth(plan) / dearest)).toFixed(6)));
}
