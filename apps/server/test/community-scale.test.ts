import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { readComments } from '../src/community/comments';
import { readBookmarks, readFeed } from '../src/community/posts';
import { readQueue } from '../src/community/queue';
import { addMany, post } from './community-support';
import { serverForFile } from './support';

const ROWS = 5000;
const server = await serverForFile();
const { db } = server.context;
const [author, reader] = await addMany(server, 2);
const { id } = await post(author);

const generated = sql`${author.id}::uuid, 'Text', n % 10 = 0, n % 7 = 0,
  '2026-01-01'::timestamptz + n * interval '1 minute' from generate_series(1, ${ROWS}::int) n`;
const columns = sql`author_id, text, hidden, reported, created_at`;
await db.execute(sql`insert into posts (type, ${columns}) select 'win', ${generated}`);
await db.execute(sql`insert into comments (post_id, ${columns}) select ${id}::uuid, ${generated}`);
for (const table of ['likes', 'bookmarks'])
  await db.execute(sql`insert into ${sql.identifier(table)} (user_id, post_id, created_at)
    select ${reader.id}::uuid, id, created_at from posts`);
await db.execute(sql`insert into flags (target_type, target_id, post_id, reporter_id, reason, created_at)
  select 'post', id, id, ${reader.id}::uuid, 'Spam', created_at from posts where reported`);

const PAGES = {
  feed: (tx, cursor) => readFeed(tx, reader.id, cursor),
  bookmarks: (tx, cursor) => readBookmarks(tx, reader.id, cursor),
  comments: (tx, cursor) => readComments(tx, reader.id, id, cursor),
  waiting: (tx, cursor) => readQueue(tx, 'waiting', cursor),
  hidden: (tx, cursor) => readQueue(tx, 'hidden', cursor),
};

async function rowsRead(tx) {
  const [{ total }] = await tx
    .select({ total: sql`sum(seq_tup_read + idx_tup_fetch)`.mapWith(Number) })
    .from(sql`pg_stat_xact_user_tables`);
  return total;
}

test.each(['without', 'with'])('a page reads few rows, %s statistics', async (statistics) => {
  if (statistics === 'with') await db.execute(sql`analyze`);
  for (const [name, read] of Object.entries(PAGES))
    for (const cursor of [undefined, `2026-01-02T12:00:00.000Z_${randomUUID()}`])
      await db.transaction(async (tx) => {
        const before = await rowsRead(tx);
        expect((await read(tx, cursor)).items).toHaveLength(20);
        const rows = (await rowsRead(tx)) - before;
        expect.soft(rows, name).toBeGreaterThan(20);
        expect.soft(rows, name).toBeLessThan(300);
      });
});
