import { toStamp } from '@habit/core';
import type { Query } from '@habit/db/database';
import type { Context } from '../context';
import { userTables, type Column, type UserTable } from './user-tables';

const ROWS_PER_PAGE = 500;
const FILES_PER_PAGE = 4;

function camelCase(name: string): string {
  return name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

function selected({ name, type }: Column): string {
  const field = `"${camelCase(name)}"`;
  if (type === 'bytea') return `replace(encode("${name}", 'base64'), E'\\n', '') as ${field}`;
  // Both drivers give an instant as a Date, which JSON writes as the API does.
  return type.startsWith('timestamp') ? `"${name}" as ${field}` : `to_json("${name}") as ${field}`;
}

/** Each page is the rows' JSON with commas between. No transaction stays open while a slow client reads. */
async function* pagesOf(query: Query, table: UserTable, userId: string): AsyncGenerator<string> {
  const size = table.exported.some(({ type }) => type === 'bytea') ? FILES_PER_PAGE : ROWS_PER_PAGE;
  const key = table.key.map(({ name }) => `stored."${name}"`);
  const lastKey = table.key.map(({ type }, index) => `$${index + 2}::text::${type}`);
  const select = `select array[${key.map((column) => `${column}::text`).join()}] as "_key",
    ${table.exported.map(selected).join()} from "${table.name}" stored where "${table.owner}" = $1`;
  let after: string[] = [];
  for (;;) {
    const next = after.length > 0 ? `and (${key.join()}) > (${lastKey.join()})` : '';
    const rows = await query<{ _key: string[] }>(
      `${select} ${next} order by ${key.join()} limit ${size}`,
      [userId, ...after],
    );
    if (rows.length > 0)
      yield (next && ',') + rows.map(({ _key, ...row }) => `\n${JSON.stringify(row)}`).join();
    if (rows.length < size) return;
    after = rows.at(-1)!._key;
  }
}

/** One JSON object: `user`, and a list for every table that holds something of theirs. */
export async function everythingAsJson(
  { database: { query }, now }: Context,
  userId: string,
): Promise<AsyncIterable<string>> {
  const tables = await userTables(query);
  return (async function* () {
    yield `{"exportedAt":"${toStamp(now())}"`;
    for (const table of tables) {
      const single = table.name === 'users';
      yield single ? ',\n"user":' : `,\n"${camelCase(table.name)}":[`;
      yield* pagesOf(query, table, userId);
      if (!single) yield ']';
    }
    yield '}\n';
  })();
}
