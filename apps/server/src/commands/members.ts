import { DAY_MS, toStamp } from '@habit/core';
import type { Db } from '@habit/db/database';
import { users } from '@habit/db/schema/users';
import { eq } from 'drizzle-orm';

const MAX_GRANT_DAYS = 36_500;

async function changeMember(
  db: Db,
  email: string,
  changes: Partial<typeof users.$inferInsert>,
): Promise<void> {
  const changed = await db
    .update(users)
    .set(changes)
    .where(eq(users.email, email.trim().toLowerCase()))
    .returning({ id: users.id });
  if (changed.length === 0) throw new Error(`No account has the address ${email}`);
}

export async function grantPro(db: Db, email: string, days: string): Promise<void> {
  if (!/^\d+$/.test(days) || Number(days) > MAX_GRANT_DAYS)
    throw new Error(`--days must be a whole number from 0 to ${MAX_GRANT_DAYS}`);
  const proExpiresAt = toStamp(Date.now() + Number(days) * DAY_MS);
  await changeMember(db, email, { proExpiresAt });
  console.log(`${email} has Pro until ${proExpiresAt}`);
}

export async function setModerator(db: Db, email: string, isModerator: boolean): Promise<void> {
  await changeMember(db, email, { isModerator });
  console.log(`${email} is ${isModerator ? 'now' : 'no longer'} a moderator`);
}
