import type { Block, Page } from '@habit/contract/operations/community-shapes';
import { toStamp } from '@habit/core';
import type { Db } from '@habit/db/database';
import { blocks } from '@habit/db/schema/blocks';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { invalid, notFound } from '../http/errors';
import { asMember, holdMember } from './locks';
import { keyset, pageFrom } from './paging';
import { nameOf } from './visibility';

export async function readBlocks(db: Db, userId: string, cursor?: string): Promise<Page<Block>> {
  const { past, order, limit } = keyset([blocks.createdAt, blocks.blockedId], cursor);
  return pageFrom(
    await db
      .select({ id: blocks.blockedId, name: nameOf(blocks.blockedId), createdAt: blocks.createdAt })
      .from(blocks)
      .where(and(eq(blocks.userId, userId), past))
      .orderBy(...order)
      .limit(limit),
  );
}

export function addBlock({ db, now }: Context, userId: string, blockedId: string): Promise<void> {
  if (blockedId === userId) throw invalid({ message: 'You cannot block yourself' });
  return asMember(db, userId, async (tx) => {
    if (!(await holdMember(tx, blockedId))) throw notFound('This member is no longer here');
    await tx
      .insert(blocks)
      .values({ userId, blockedId, createdAt: toStamp(now()) })
      .onConflictDoNothing();
  });
}

export async function removeBlock(db: Db, userId: string, blockedId: string): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId)));
}
