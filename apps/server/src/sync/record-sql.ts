import { KINDS, type Kind } from '@habit/core';
import { recordTables } from '@habit/db/record-tables';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { rowAsJson } from '../row-json';

/** Pieces of SQL for one entity, made from its table. `$1` is always the user's id. */
interface RecordSql {
  /** Selects `kind`, `revision` and `record` of the user's rows. More conditions may follow. */
  select: string;
  /** Upserts the JSON array in a parameter, if the statement's `account` has a row. */
  upsert(parameter: string): string;
}

function sqlFor(kind: Kind): RecordSql {
  const table = recordTables[kind];
  const name = getTableName(table);
  const columns = Object.entries(getTableColumns(table)).filter(([field]) => field !== 'userId');
  const names = columns.map(([, column]) => `"${column.name}"`);
  const fields = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join(', ');
  const updates = names.map((column) => `${column} = excluded.${column}`).join(', ');
  return {
    select: `select '${kind}' as kind, revision::float8, ${rowAsJson(table, ['userId', 'revision'])} as record from ${name} where user_id = $1`,
    upsert: (parameter) => `insert into ${name} (user_id, ${names.join(', ')})
      select account.id, sent.* from account, json_to_recordset(${parameter}::text::json) as sent(${fields})
      on conflict (user_id, id) do update set ${updates}`,
  };
}

export const recordSql = Object.fromEntries(KINDS.map((kind) => [kind, sqlFor(kind)])) as Record<
  Kind,
  RecordSql
>;

/** One query over several kinds, each narrowed by its own tail. */
export function selectAcross(
  kinds: readonly Kind[],
  tail: (kind: Kind, index: number) => string,
): string {
  return kinds
    .map((kind, index) => `(${recordSql[kind].select} ${tail(kind, index)})`)
    .join(' union all ');
}
