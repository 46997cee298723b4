import type { Page, QueueStatus, ReportedItem } from '@habit/contract/operations/community-shapes';
import { FLAGS_TO_HIDE, type TargetType } from '@habit/core/community';
import type { Db } from '@habit/db/database';
import { flags } from '@habit/db/schema/flags';
import { and, desc, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { flagsOn, openFlagsOn } from './flags';
import { keyset, pageFrom } from './paging';
import { CONTENT, contentFields } from './visibility';

/** A page of posts and one of comments, each from its own index, merged in one query. */
export async function readQueue(
  db: Db,
  status: QueueStatus,
  cursor?: string,
): Promise<Page<ReportedItem>> {
  const waiting = status === 'waiting';
  const first = waiting ? 'oldest' : 'newest';

  const pageOfType = (targetType: TargetType) => {
    const table = CONTENT[targetType];
    const { past, order, limit } = keyset([table.createdAt, table.id], cursor, first);
    const reasons = db
      .select({ reason: flags.reason })
      .from(flags)
      .where((waiting ? openFlagsOn : flagsOn)(targetType, table.id))
      .orderBy(desc(flags.createdAt))
      .limit(FLAGS_TO_HIDE);
    const listed = waiting
      ? sql`${table.reported}`
      : sql`${table.hidden} and not ${table.reported}`;
    return db
      .select({
        ...contentFields(table),
        targetType: sql<TargetType>`${targetType}::text`.as('target_type'),
        hidden: table.hidden,
        reasons: sql<string[]>`to_json(array${reasons})`.as('reasons'),
      })
      .from(table)
      .where(and(listed, past))
      .orderBy(...order)
      .limit(limit);
  };

  const both = unionAll(pageOfType('post'), pageOfType('comment')).as('both');
  const { order, limit } = keyset([both.createdAt, both.id], cursor, first);
  return pageFrom(
    await db
      .select()
      .from(both)
      .orderBy(...order)
      .limit(limit),
  );
}
