import { entities, parseInput, type AnyRecord, type Change, type Kind } from '@habit/core';
import { id } from '@habit/core/fields';
import type { Context } from '../context';
import { badCursor, toPage } from '../http/page';
import { recordSql } from './record-sql';

const PAGE_SIZE = 200;

/** A page of live records by falling id, which for dated kinds is newest first. */
export async function listRecords(
  { database }: Context,
  userId: string,
  kind: Kind,
  cursor: string | undefined,
): Promise<{ items: AnyRecord[]; nextCursor: string | null }> {
  if (cursor && !entities[kind].dated && !parseInput(id, cursor).ok) {
    throw badCursor();
  }
  const rows = await database.query<Change>(
    `${recordSql[kind].select} and deleted_at is null ${cursor ? 'and id < $2' : ''} order by id desc limit ${PAGE_SIZE + 1}`,
    cursor ? [userId, cursor] : [userId],
  );
  return toPage(
    rows.map(({ record }) => record),
    PAGE_SIZE,
    (last) => last.id,
  );
}
