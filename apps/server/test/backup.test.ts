import { readMigrations } from '@habit/db/backup/catalog';
import { dump } from '@habit/db/backup/dump';
import { load } from '@habit/db/backup/load';
import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from './support';

const server = await serverForFile();
const { database } = server.context;
const query = (text, ...values) => database.query(text, values);

// Stands for whatever a later release adds.
const ODD_TABLE = [
  `CREATE TABLE "odd" (id bigint primary key generated always as identity, parent bigint references odd,
    data bytea, doc jsonb, tags text[], at timestamptz, twice bigint generated always as (id * 2) stored)`,
];
const migrations = [...readMigrations(), ODD_TABLE];

async function backUp(through = migrations) {
  const lines = [];
  await dump(database, async (more) => void lines.push(...more), through);
  return lines;
}

async function* streamOf(lines) {
  yield* lines;
}

const restore = (lines, through = migrations) =>
  load(database, streamOf(lines), { replace: true, migrations: through });
const oddRows = () => query('select md5(odd::text) from odd order by id');

test('a backup holds every table that the catalog lists', async () => {
  const listed = await query("select tablename from pg_tables where schemaname = 'public'");
  const held = (await backUp()).flatMap((line) => JSON.parse(line).table ?? []);
  expect(held.sort()).toEqual(listed.map(({ tablename }) => tablename).sort());
});

test('images, counters and nulls come back exactly; a bad backup changes nothing', async () => {
  await server.addMember();
  await query(ODD_TABLE[0]);
  await query('create table theirs as select 1 as kept');
  await query('alter table odd alter id restart with 9007199254740993');
  for (let count = 0; count < 12; count++)
    await query(
      "insert into odd (data, at) values ($1, '2024-02-29 10:00:00.123456+05')",
      randomBytes(100_000),
    );
  await query(
    `insert into odd (doc, tags) values ('null', '{"a,b",NULL,"NULL",""}'), (null, '{}')`,
  );
  await query('update odd set parent = (select max(id) from odd)');
  const [{ id: deleted }] = await query('insert into odd default values returning id::text');
  await query('delete from odd where parent is null');
  const [rows, lines] = [await oddRows(), await backUp()];
  const [{ epoch }] = await query('select epoch from users');

  await query('update odd set data = null');
  const changed = await oddRows();
  await expect(restore(lines.slice(0, -1))).rejects.toThrow('incomplete');
  await expect(restore(lines, readMigrations())).rejects.toThrow('newer release');
  await expect(restore([lines[0].replace('"version":1', '"version":2')])).rejects.toThrow(
    'newer release',
  );
  await expect(
    restore(lines.map((line) => line.replace(/^\["9007199254740994"/, '["x"'))),
  ).rejects.toThrow('invalid input');
  expect(await oddRows()).toEqual(changed);
  expect(await query('select epoch from users')).toEqual([{ epoch }]);

  await restore(lines);
  expect(await oddRows()).toEqual(rows);
  expect(await query('select epoch from users')).toEqual([
    { epoch: expect.not.stringMatching(epoch) },
  ]);
  expect(await query('select kept from theirs')).toEqual([{ kept: 1 }]);
  await expect(query('insert into odd (parent) values (1)')).rejects.toThrow('foreign key');
  const [{ id: next }] = await query('insert into odd default values returning id::text');
  expect(BigInt(next)).toBeGreaterThan(BigInt(deleted));
});

test("a later release runs its own migrations over an older backup's rows", async () => {
  const later = [
    ...migrations,
    [
      'ALTER TABLE "odd" RENAME COLUMN "data" TO "image"',
      'update odd set doc = to_jsonb(length(image))',
    ],
  ];
  await query('drop table if exists odd');
  await query(ODD_TABLE[0]);
  await query("insert into odd (data) values ('abc')");
  await restore(await backUp(), later);
  expect(await query("select encode(image, 'escape') as image, doc from odd")).toEqual([
    { image: 'abc', doc: 3 },
  ]);
});
