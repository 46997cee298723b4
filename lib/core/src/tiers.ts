import { DAY_MS, type Stamp } from './dates';
import { oldestFirst, type Synced } from './entities/synced';

export const FREE_LIMITS = { areas: 10, rules: 10 } as const;
export const PRO_LIMITS = { areas: 200, rules: 500 } as const;
const LATE_SYNC_GRACE_MS = 30 * DAY_MS;

export type LimitedKind = keyof typeof FREE_LIMITS;

export interface Membership {
  proExpiresAt: Stamp | null;
}

export function isProAt({ proExpiresAt }: Membership, instant: number): boolean {
  return proExpiresAt !== null && instant < Date.parse(proExpiresAt);
}

/** A write stamped before the expiry still counts as Pro for 30 days after it. */
export function isProWrite(member: Membership, stampedAt: Stamp, now: number): boolean {
  return (
    isProAt(member, now) ||
    (isProAt(member, Date.parse(stampedAt)) && isProAt(member, now - LATE_SYNC_GRACE_MS))
  );
}

export function activeLimit(kind: LimitedKind, pro: boolean): number {
  return (pro ? PRO_LIMITS : FREE_LIMITS)[kind];
}

/** Of the active areas or rules, those beyond the limit: all but the oldest. */
export function readOnlyIds(
  kind: LimitedKind,
  active: readonly Synced[],
  pro: boolean,
): Set<string> {
  return new Set(
    [...active]
      .sort(oldestFirst)
      .slice(activeLimit(kind, pro))
      .map((record) => record.id),
  );
}
