import { toStamp } from '@habit/core';
import { FLAGS_TO_HIDE, type TargetType } from '@habit/core/community';
import type { Db } from '@habit/db/database';
import { flags } from '@habit/db/schema/flags';
import { eq, not, sql, type Column, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { invalid } from '../http/errors';
import { spendHourly } from './allowances';
import { changeCount } from './counts';
import { asMember, lock, lockVisible, type Locked, type Target } from './locks';
import { readPost } from './posts';
import { CONTENT } from './visibility';

export function flagsOn(targetType: TargetType, id: string | Column): SQL {
  return sql`${eq(flags.targetId, id)} and ${eq(flags.targetType, targetType)}`;
}

export function openFlagsOn(targetType: TargetType, id: string | Column): SQL {
  return sql`${flagsOn(targetType, id)} and ${not(flags.reviewed)}`;
}

async function setStanding(
  tx: Db,
  item: Locked,
  standing: { hidden: boolean; reported: boolean },
): Promise<void> {
  const table = CONTENT[item.targetType];
  await tx.update(table).set(standing).where(eq(table.id, item.id));
  if (item.targetType === 'comment' && standing.hidden !== item.hidden)
    await changeCount(tx, item.postId, 'commentCount', standing.hidden ? -1 : 1);
}

/** A member's report of an item counts once, also after a moderator has restored the item. */
export function addFlag(
  { db, now }: Context,
  reporterId: string,
  target: Target,
  reason: string,
): Promise<void> {
  const { targetType, id } = target;
  return asMember(db, reporterId, async (tx) => {
    const item = await lockVisible(tx, reporterId, target);
    if (targetType === 'comment') await readPost(tx, reporterId, item.postId);
    if (item.authorId === reporterId)
      throw invalid({ message: `This is your own ${targetType}. You can delete it instead.` });
    const [added] = await tx
      .insert(flags)
      .values({
        targetType,
        targetId: id,
        reporterId,
        reason,
        postId: item.postId,
        commentId: targetType === 'comment' ? id : null,
        createdAt: toStamp(now()),
      })
      .onConflictDoNothing()
      .returning({ id: flags.id });
    if (!added) return;
    await spendHourly(tx, now(), reporterId, 'reports');
    const open = await tx.$count(flags, openFlagsOn(targetType, id));
    await setStanding(tx, item, { hidden: open >= FLAGS_TO_HIDE, reported: true });
  });
}

export function review(db: Db, target: Target, hidden: boolean): Promise<void> {
  return db.transaction(async (tx) => {
    await setStanding(tx, await lock(tx, target), { hidden, reported: false });
    await tx.update(flags).set({ reviewed: true }).where(openFlagsOn(target.targetType, target.id));
  });
}
