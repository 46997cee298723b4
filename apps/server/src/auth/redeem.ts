import type { MailProof } from '@habit/contract/operations/auth';
import { toStamp } from '@habit/core';
import type { Db } from '@habit/db/database';
import { mailTokens } from '@habit/db/schema/mail-tokens';
import { users } from '@habit/db/schema/users';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { Request } from 'express';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { trySending } from '../mail/mailer';
import { addressChangedMail } from '../mail/messages';
import { loadAccount, userWithAddress, type UserRow } from './accounts';
import { findMailToken, type MailToken } from './mail-tokens';
import { demandPassword } from './password-checks';
import { hashPassword, replacePassword } from './passwords';
import { deadLink, emailTaken, otherAccount, unconfirmedAccount } from './refusals';
import { presentedRefreshToken } from './token-delivery';

interface Claim {
  mail: MailToken;
  /** The account that gets the address. Without one, a new account does. */
  user: UserRow | undefined;
  newPassword: string | undefined;
  keptRefreshToken?: string;
}

/** Every mail to the address and to the account goes too, so of two redeemed at once, one wins. */
async function useUp(tx: Db, { mail, user }: Claim): Promise<void> {
  const used = await tx
    .delete(mailTokens)
    .where(
      or(
        inArray(mailTokens.email, [mail.email, user?.email ?? mail.email]),
        user && eq(mailTokens.userId, user.id),
      ),
    )
    .returning({ tokenHash: mailTokens.tokenHash });
  if (!used.some(({ tokenHash }) => tokenHash === mail.tokenHash)) throw deadLink();
}

/** Gives the address, confirmed, to an account. One that held it unconfirmed is left without. */
async function claimAddress(context: Context, claim: Claim): Promise<string> {
  const { mail, user, newPassword, keptRefreshToken } = claim;
  const { email } = mail;
  const id = user?.id ?? randomUUID();
  const passwordHash = newPassword && (await hashPassword(newPassword));
  await context.db.transaction(async (tx) => {
    await useUp(tx, claim);
    await tx
      .update(users)
      .set({ email: null })
      .where(and(eq(users.email, email), eq(users.emailConfirmed, false)));
    const [owner] = await tx.select({ id: users.id }).from(users).where(eq(users.email, email));
    if (owner && owner.id !== id) throw emailTaken();
    const confirmed = { email, emailConfirmed: true };
    if (user) await tx.update(users).set(confirmed).where(eq(users.id, id));
    else await tx.insert(users).values({ id, ...confirmed, createdAt: toStamp(context.now()) });
    if (passwordHash) await replacePassword(tx, id, passwordHash, keptRefreshToken);
  });
  if (user?.email && user.emailConfirmed && user.email !== email)
    void trySending(context, addressChangedMail(user.email, email));
  return id;
}

/**
 * Returns the user to sign in. A mail proves the mailbox and no more: anyone can give an account
 * someone else's address, so an account that hasn't confirmed this one also needs its password.
 */
export async function redeemSignedOut(
  context: Context,
  request: Request,
  { password, startFresh, ...proof }: MailProof & { password?: string; startFresh?: boolean },
): Promise<string> {
  const mail = await findMailToken(context, request, proof);
  const holder = await userWithAddress(context, mail.email);
  const owner = holder?.emailConfirmed ? holder : undefined;
  const named = mail.userId ? await loadAccount(context, mail.userId) : holder;
  const user = startFresh ? owner : named;
  if (user && user.id !== owner?.id) {
    if (password === undefined) throw unconfirmedAccount();
    await demandPassword(context, request, user, password);
  }
  return claimAddress(context, { mail, user, newPassword: proof.newPassword });
}

/** Being signed in stands for the password. This never opens another account. */
export async function redeemSignedIn(
  context: Context,
  request: Request,
  user: UserRow,
  { refreshToken, ...proof }: MailProof & { refreshToken?: string },
): Promise<void> {
  const mail = await findMailToken(context, request, proof);
  if (mail.userId !== user.id && mail.email !== user.email) throw otherAccount();
  await claimAddress(context, {
    mail,
    user,
    newPassword: proof.newPassword,
    keptRefreshToken: presentedRefreshToken(request, refreshToken),
  });
}
