import type { Database, Query } from '../database';
import { quoted, readMigrations, readSequences, readTables, type Table } from './catalog';
import {
  FORMAT,
  FORMAT_VERSION,
  totalOf,
  type End,
  type Header,
  type RowCounts,
  type TableStart,
} from './format';

const ROWS_AT_ONCE = 2000;
const IMAGE_ROWS_AT_ONCE = 10;

type Write = (lines: string[]) => Promise<void>;

async function dumpTable(query: Query, { name, columns }: Table, write: Write): Promise<number> {
  const start: TableStart = { table: name, columns: columns.map((column) => column.name) };
  await write([JSON.stringify(start)]);
  const values = start.columns.map((column) => `${quoted(column)}::text`).join();
  const size = columns.some(({ type }) => type === 'bytea') ? IMAGE_ROWS_AT_ONCE : ROWS_AT_ONCE;
  await query(
    `declare backup no scroll cursor for
     select array_to_json(array[${values}])::text as line from ${quoted(name)}`,
    [],
  );
  let count = 0;
  for (;;) {
    const rows = await query<{ line: string }>(`fetch ${size} from backup`, []);
    if (rows.length === 0) break;
    await write(rows.map(({ line }) => line));
    count += rows.length;
  }
  await query('close backup', []);
  return count;
}

/** Writes every table as it was at one instant, a few rows at a time. */
export function dump(
  database: Database,
  write: Write,
  migrations = readMigrations(),
): Promise<RowCounts> {
  return database.transaction(async (query) => {
    await query('set transaction isolation level repeatable read, read only', []);
    await query("set local datestyle = 'ISO'", []);
    const tables = await readTables(query, migrations);
    const header: Header = {
      format: FORMAT,
      version: FORMAT_VERSION,
      migrations: migrations.length,
    };
    await write([JSON.stringify(header)]);
    const counts: RowCounts = {};
    for (const table of tables) counts[table.name] = await dumpTable(query, table, write);
    const end: End = { rows: totalOf(counts), sequences: await readSequences(query, tables) };
    await write([JSON.stringify(end)]);
    return counts;
  });
}
