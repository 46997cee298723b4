import type { Database, Query } from '../database';
import {
  quoted,
  readForeignKeys,
  readMigrations,
  readTables,
  type Migrations,
  type Table,
} from './catalog';
import {
  FORMAT,
  FORMAT_VERSION,
  totalOf,
  type End,
  type Header,
  type RowCounts,
  type TableStart,
} from './format';

const BATCH_CHARACTERS = 1_000_000;

type Lines = AsyncIterableIterator<string>;

async function readHeader(lines: Lines, migrations: Migrations): Promise<Header> {
  const first = await lines.next();
  if (first.done || !first.value.startsWith(`{"format":"${FORMAT}"`))
    throw new Error('it is not a Habit Dashboard backup');
  const header = JSON.parse(first.value) as Header;
  if (header.version > FORMAT_VERSION || header.migrations > migrations.length)
    throw new Error('it was made by a newer release; upgrade first');
  return header;
}

async function runAll(query: Query, statements: string[]): Promise<void> {
  for (const statement of statements) await query(statement, []);
}

async function dropTables(query: Query, tables: Table[], replace: boolean): Promise<void> {
  const names = tables.map(({ name }) => quoted(name)).join();
  await query(`lock table ${names}`, []);
  const [accounts] = await query<{ count: number }>('select count(*)::int from users', []);
  if (accounts!.count > 0 && !replace)
    throw new Error('the database already has accounts; use an empty one, or add --replace');
  await query(`drop table ${names}`, []);
}

function insertionFor({ table, columns }: TableStart, tables: Table[]): string {
  const values = columns.map((column, index) => {
    const known = tables.find(({ name }) => name === table)?.columns;
    const type = known?.find(({ name }) => name === column)?.type;
    if (!type) throw new Error(`this release has no column ${table}.${column}`);
    return `(line ->> ${index})::${type}`;
  });
  return `insert into ${quoted(table)} (${columns.map(quoted).join()}) overriding system value
    select ${values.join()} from jsonb_array_elements($1::text::jsonb) as line`;
}

async function loadRows(query: Query, lines: Lines, tables: Table[]): Promise<RowCounts> {
  const counts: RowCounts = {};
  let target = { table: '', insertion: '' };
  let batch = '';
  let end: End | undefined;
  for await (const line of lines) {
    const isRow = line.startsWith('[');
    if (isRow) {
      batch += `${batch && ','}${line}`;
      counts[target.table] = (counts[target.table] ?? 0) + 1;
    }
    if (batch && (!isRow || batch.length > BATCH_CHARACTERS)) {
      await query(target.insertion, [`[${batch}]`]);
      batch = '';
    }
    if (isRow) continue;
    const mark = JSON.parse(line) as TableStart | End;
    if ('table' in mark) target = { table: mark.table, insertion: insertionFor(mark, tables) };
    else end = mark;
  }
  if (end?.rows !== totalOf(counts)) throw new Error('it is incomplete');
  for (const sequence of Object.entries(end.sequences))
    await query('select setval($1::text::regclass, $2::text::bigint)', sequence);
  return counts;
}

/** Makes every device send all its records again, and pull from the start. */
export async function startNewEpoch(query: Query): Promise<void> {
  await query('update users set epoch = gen_random_uuid()', []);
}

/**
 * Restores a backup in one transaction. The tables are rebuilt as they were when it was made, and
 * the later migrations then run over its rows, so any later release can read it.
 */
export async function load(
  database: Database,
  lines: Lines,
  { replace = false, migrations = readMigrations() } = {},
): Promise<RowCounts> {
  const header = await readHeader(lines, migrations);
  return database.transaction(async (query) => {
    await dropTables(query, await readTables(query, migrations), replace);
    await runAll(query, migrations.slice(0, header.migrations).flat());
    const tables = await readTables(query, migrations);
    // Without them the rows can come in any order. Putting them back checks every reference.
    const foreignKeys = await readForeignKeys(query, tables);
    await runAll(
      query,
      foreignKeys.map(({ drop }) => drop),
    );
    const counts = await loadRows(query, lines, tables);
    await runAll(
      query,
      foreignKeys.map(({ add }) => add),
    );
    await runAll(query, migrations.slice(header.migrations).flat());
    await startNewEpoch(query);
    return counts;
  });
}
