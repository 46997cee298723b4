import { KINDS, toStamp, type Change, type PullPage } from '@habit/core';
import { users } from '@habit/db/schema/users';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { toUser, type Account } from '../auth/accounts';
import type { Context } from '../context';
import { selectAcross } from './record-sql';

const PAGE_SIZE = 2000;
const HEAD_START_PER_KIND = 400;

const CHANGES_SQL = `${selectAcross(KINDS, () => 'and revision > $2 and revision <= $3')} order by revision`;
const HEAD_START_SQL = selectAcross(KINDS, () => `order by id desc limit ${HEAD_START_PER_KIND}`);

interface Slice {
  items: Change[];
  revision: number;
}

/** A new device first gets the latest of every kind, enough for Home, then everything in order. */
async function headStart({ database }: Context, account: Account): Promise<Slice> {
  const items = await database.query<Change>(HEAD_START_SQL, [account.id]);
  const cut = KINDS.some(
    (kind) => items.filter((item) => item.kind === kind).length === HEAD_START_PER_KIND,
  );
  return { items, revision: cut ? 0 : account.revision };
}

/** Reads a span of revisions rather than a count of rows, so the work is bounded in every table. */
async function changesAfter(
  { database }: Context,
  account: Account,
  after: number,
): Promise<Slice> {
  const revision = Math.min(after + PAGE_SIZE, account.revision);
  return {
    revision,
    items:
      revision > after
        ? await database.query<Change>(CHANGES_SQL, [account.id, after, revision])
        : [],
  };
}

async function startEpoch({ db }: Context, account: Account): Promise<string> {
  const epoch = randomUUID();
  await db.update(users).set({ epoch }).where(eq(users.id, account.id));
  return epoch;
}

export async function pullPage(
  context: Context,
  account: Account,
  cursor: string | undefined,
): Promise<PullPage> {
  const [, cursorEpoch, digits] = /^(.+):(\d{1,15})$/.exec(cursor ?? '') ?? [];
  const after = Number(digits);
  // A device that is ahead of the server proves a restore that nobody announced.
  const epoch =
    cursorEpoch === account.epoch && after > account.revision
      ? await startEpoch(context, account)
      : account.epoch;
  const continues = cursorEpoch === epoch;
  const { items, revision } = continues
    ? await changesAfter(context, account, after)
    : await headStart(context, account);
  return {
    items,
    nextCursor: `${epoch}:${revision}`,
    hasMore: revision < account.revision,
    reset: cursor !== undefined && !continues,
    serverTime: toStamp(context.now()),
    user: toUser(account),
  };
}
