import { MINUTE_MS } from '@habit/core';
import type { Request } from 'express';
import { isIPv6 } from 'node:net';
import type { Context } from '../context';
import { ensureLeft, spend, type Allowance } from '../rate-limit';

const FAILURES = { minutes: 15, what: 'failed tries' };
const MAILS = { minutes: 30, what: 'mails' };

export const LIMITS = {
  failuresOfAccount: { ...FAILURES, limit: 10 },
  failuresFromNetwork: { ...FAILURES, limit: 100 },
  mailsToAddress: { ...MAILS, limit: 5 },
  mailsOfAccount: { ...MAILS, limit: 10 },
  mailsFromNetwork: { ...MAILS, limit: 50 },
};

/** The key is a keyed hash, so the table names no mailbox and no IP address. */
function allowance({ keys, now }: Context, name: keyof typeof LIMITS, subject: string): Allowance {
  const { limit, minutes, what } = LIMITS[name];
  return {
    key: keys.sign(name, subject),
    limit,
    resetsAt: now() + minutes * MINUTE_MS,
    message: `Too many ${what}. Try again in ${minutes} minutes.`,
  };
}

/** One IPv6 subscriber has a whole /64 to send from. */
function networkOf({ ip = '' }: Request): string {
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [head = [], tail = []] = ip.split('::').map((part) => (part ? part.split(':') : []));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

/**
 * Makes a try, which fails by giving nothing, and counts only failures. The limits are looked at
 * again after a success, so that a right guess among many made at once is refused like the others.
 */
export async function throttledTry<Result>(
  context: Context,
  request: Request,
  account: string | undefined,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const allowances = [
    allowance(context, 'failuresFromNetwork', networkOf(request)),
    ...(account ? [allowance(context, 'failuresOfAccount', account)] : []),
  ];
  const applyToAll = async (step: typeof spend): Promise<unknown> =>
    Promise.all(allowances.map((each) => step(context.db, context.now(), each)));
  await applyToAll(ensureLeft);
  const result = await attempt();
  await applyToAll(result ? ensureLeft : spend);
  return result;
}

export async function spendMail(
  context: Context,
  request: Request,
  email: string,
  userId: string | undefined,
): Promise<void> {
  const { db, now } = context;
  await spend(db, now(), allowance(context, 'mailsFromNetwork', networkOf(request)));
  if (userId) await spend(db, now(), { ...allowance(context, 'mailsOfAccount', userId), userId });
  await spend(db, now(), allowance(context, 'mailsToAddress', email));
}
