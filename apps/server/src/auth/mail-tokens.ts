import type { MailProof } from '@habit/contract/operations/auth';
import { DAY_MS, MAIL_CODE_DIGITS, MINUTE_MS, toStamp } from '@habit/core';
import { mailTokens } from '@habit/db/schema/mail-tokens';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Request } from 'express';
import { randomBytes, randomInt } from 'node:crypto';
import type { Context } from '../context';
import type { Mail } from '../mail/mailer';
import { confirmationMail, signInMail } from '../mail/messages';
import { deadLink, wrongCode } from './refusals';
import { hashOf } from './sessions';
import { spendMail, throttledTry } from './throttle';

const SIGN_IN_LIFETIME_MS = 30 * MINUTE_MS;
const CONFIRMATION_LIFETIME_MS = DAY_MS;
const CODE_TRIES = 5;

export type MailToken = typeof mailTokens.$inferSelect;

/** Keyed, because a plain hash of a few digits is undone by trying them all. */
function hashOfCode({ keys }: Context, email: string, code: string): string {
  return keys.sign('mail codes', `${email} ${code}`);
}

/**
 * Stores a new link and code and returns their mail: a confirmation for `userId`, or else a way to
 * sign in. Earlier ones stay good, since mail can be slow and anyone can ask for another.
 */
export async function prepareMail(
  context: Context,
  request: Request,
  email: string,
  userId?: string,
): Promise<Mail> {
  await spendMail(context, request, email, userId);
  // Hex, because mail programs leave a final - or _ out of a link.
  const token = randomBytes(16).toString('hex');
  const code = String(randomInt(10 ** MAIL_CODE_DIGITS)).padStart(MAIL_CODE_DIGITS, '0');
  await context.db.insert(mailTokens).values({
    tokenHash: hashOf(token),
    codeHash: hashOfCode(context, email, code),
    email,
    userId,
    expiresAt: toStamp(context.now() + (userId ? CONFIRMATION_LIFETIME_MS : SIGN_IN_LIFETIME_MS)),
  });
  const secrets = { to: email, serverUrl: context.url, token, code };
  return userId ? confirmationMail(secrets) : signInMail(secrets);
}

export async function findByLink({ db, now }: Context, token: string): Promise<MailToken> {
  const [found] = await db
    .select()
    .from(mailTokens)
    .where(and(eq(mailTokens.tokenHash, hashOf(token)), gt(mailTokens.expiresAt, toStamp(now()))));
  if (!found) throw deadLink();
  return found;
}

/** Counts and compares in one statement, so that guesses made at once get no extra tries. */
async function tryCode(
  context: Context,
  email: string,
  code: string,
): Promise<MailToken | undefined> {
  const codeHash = hashOfCode(context, email, code);
  const tried = await context.db
    .update(mailTokens)
    .set({ codeTries: sql`${mailTokens.codeTries} + (${mailTokens.codeHash} <> ${codeHash})::int` })
    .where(
      and(
        eq(mailTokens.email, email),
        lt(mailTokens.codeTries, CODE_TRIES),
        gt(mailTokens.expiresAt, toStamp(context.now())),
      ),
    )
    .returning();
  return tried.find((each) => each.codeHash === codeHash);
}

/** Finds the mail that a link or a code came in, without using it up. */
export async function findMailToken(
  context: Context,
  request: Request,
  { token, email = '', code = '' }: MailProof,
): Promise<MailToken> {
  if (token !== undefined) return findByLink(context, token);
  const found = await throttledTry(context, request, undefined, () =>
    tryCode(context, email, code),
  );
  if (!found) throw wrongCode();
  return found;
}
