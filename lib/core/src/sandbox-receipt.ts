import dayjs from 'dayjs';
import * as z from 'zod';
import { toStamp, type Stamp } from './dates';
import { id, stamp } from './fields';
import { PLAN_IDS, PLAN_MONTHS } from './plans';

const PREFIX = 'sandbox';

const receiptParts = z.tuple([z.literal(PREFIX), id, z.enum(PLAN_IDS), stamp]);

export interface SandboxPurchase {
  id: string;
  planId: (typeof PLAN_IDS)[number];
  boughtAt: Stamp;
}

/** Anyone can write one, which is why only a local server takes them. */
export function writeSandboxReceipt(purchase: SandboxPurchase): string {
  return [PREFIX, purchase.id, purchase.planId, purchase.boughtAt].join('/');
}

export function readSandboxReceipt(receipt: string): SandboxPurchase | undefined {
  const { data } = receiptParts.safeParse(receipt.split('/'));
  return data && { id: data[1], planId: data[2], boughtAt: data[3] };
}

/** A device whose clock is ahead gains no time. */
export function sandboxExpiry({ planId, boughtAt }: SandboxPurchase, now: number): Stamp {
  const start = dayjs.utc(Math.min(Date.parse(boughtAt), now));
  return toStamp(start.add(PLAN_MONTHS[planId], 'month').valueOf());
}
