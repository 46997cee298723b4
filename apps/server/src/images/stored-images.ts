import { toStamp } from '@habit/core';
import { IMAGE_FOLDER, IMAGE_LIMITS, imagePathOf } from '@habit/core/images';
import type { Db } from '@habit/db/database';
import { goals } from '@habit/db/schema/goals';
import { images } from '@habit/db/schema/images';
import { users } from '@habit/db/schema/users';
import { and, eq, isNull, ne, notExists, sql, type SQL } from 'drizzle-orm';
import { missingAccount } from '../auth/accounts';
import type { Context } from '../context';
import { refusedImage } from './read-upload';

function liveGoalWith(userId: string, path: string | SQL): SQL | undefined {
  return and(eq(goals.userId, userId), isNull(goals.deletedAt), eq(goals.imagePath, path));
}

export async function belongsToGoal(db: Db, userId: string, id: string): Promise<boolean> {
  return (await db.$count(goals, liveGoalWith(userId, imagePathOf(id)))) > 0;
}

export async function removeUnusedImages(db: Db, userId: string): Promise<void> {
  const itsGoals = db
    .select({ id: goals.id })
    .from(goals)
    .where(liveGoalWith(userId, sql`${IMAGE_FOLDER}::text || ${images.id}`));
  await db.delete(images).where(and(eq(images.userId, userId), notExists(itsGoals)));
}

export async function imageIds(db: Db, userId: string): Promise<string[]> {
  const rows = await db.select({ id: images.id }).from(images).where(eq(images.userId, userId));
  return rows.map(({ id }) => id);
}

export async function readImage(
  db: Db,
  userId: string,
  id: string,
): Promise<Uint8Array | undefined> {
  const [row] = await db
    .select({ jpeg: images.jpeg })
    .from(images)
    .where(and(eq(images.userId, userId), eq(images.id, id)));
  return row?.jpeg;
}

/** The user's row is locked, so that the limit holds for uploads that arrive together. */
export async function storeImage(
  context: Context,
  userId: string,
  id: string,
  jpeg: Buffer,
): Promise<void> {
  const stored = await context.db.transaction(async (tx) => {
    const [user] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) return false;
    await removeUnusedImages(tx, userId);
    const others = await tx.$count(images, and(eq(images.userId, userId), ne(images.id, id)));
    if (others >= IMAGE_LIMITS.perUser) throw refusedImage('too_many_images');
    await tx
      .insert(images)
      .values({ userId, id, jpeg, createdAt: toStamp(context.now()) })
      .onConflictDoUpdate({
        target: [images.userId, images.id],
        set: { jpeg: sql`excluded.jpeg` },
      });
    return true;
  });
  if (!stored) throw await missingAccount(context, userId);
}
