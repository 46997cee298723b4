import { isTimeZone } from '@habit/contract/operations/me';
import { defaultProfile, isProAt, userSchema, type Profile, type User } from '@habit/core';
import { deletedAccounts } from '@habit/db/schema/deleted-accounts';
import { profiles } from '@habit/db/schema/profiles';
import { users } from '@habit/db/schema/users';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { ApiError, notSignedIn } from '../http/errors';
import { rowAsJson } from '../row-json';

export type UserRow = typeof users.$inferSelect;

/** A user with what only the server may see. Answers carry `toUser(account)`. */
export type Account = User & UserRow;

const ACCOUNT_SQL = `select ${rowAsJson(users)} as "user",
  (select ${rowAsJson(profiles, ['id', 'userId', 'revision', 'createdAt'])} from profiles where user_id = $1) as profile,
  exists (select from areas where user_id = $1) as onboarded
  from users where id = $1`;

export async function isDeleted({ db }: Context, userId: string): Promise<boolean> {
  return (await db.$count(deletedAccounts, eq(deletedAccounts.id, userId))) > 0;
}

/** The 401 for a token whose user is gone. Only a deletion on record tells devices to clear themselves. */
export async function missingAccount(context: Context, userId: string): Promise<ApiError> {
  return (await isDeleted(context, userId))
    ? new ApiError(401, { code: 'account_deleted', message: 'This account has been deleted' })
    : notSignedIn();
}

export async function loadAccount(context: Context, userId: string): Promise<Account> {
  const [row] = await context.database.query<{
    user: UserRow;
    profile: Profile | null;
    onboarded: boolean;
  }>(ACCOUNT_SQL, [userId]);
  if (!row) throw await missingAccount(context, userId);
  const { user, profile, onboarded } = row;
  return {
    ...(profile ?? defaultProfile),
    ...user,
    onboarded,
    hasPassword: user.passwordHash !== null,
    isPro: isProAt(user, context.now()),
  };
}

export async function userWithAddress(
  { db }: Context,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export function toUser(account: Account): User {
  return userSchema.parse(account);
}

/** A zone that this server doesn't know is passed over, so that it can't stop a device's sync. */
export async function followTimezone(
  { db }: Context,
  account: Account,
  timezone: string | undefined,
): Promise<Account> {
  if (timezone === undefined || timezone === account.timezone || !isTimeZone(timezone))
    return account;
  await db.update(users).set({ timezone }).where(eq(users.id, account.id));
  return { ...account, timezone };
}
