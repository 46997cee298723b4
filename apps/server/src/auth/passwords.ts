import type { Db } from '@habit/db/database';
import { mailTokens } from '@habit/db/schema/mail-tokens';
import { users } from '@habit/db/schema/users';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { endOtherSessions } from './sessions';

/** The library's algorithm is argon2id unless told otherwise. */
export function hashPassword(password: string): Promise<string> {
  return hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });
}

/** Takes as long without a hash as with one, so that timing doesn't tell who has an account. */
export async function isRightPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

/** Whoever knew the old password is shut out: their sign-ins end, as does a change of address that they began. */
export async function replacePassword(
  tx: Db,
  userId: string,
  passwordHash: string,
  keptRefreshToken?: string,
): Promise<void> {
  await tx.delete(mailTokens).where(eq(mailTokens.userId, userId));
  await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await endOtherSessions(tx, userId, keptRefreshToken);
}
