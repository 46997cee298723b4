import { STAMP_SQL_TYPE } from '@habit/db/stamp-column';
import { getTableColumns, type Table } from 'drizzle-orm';

/** SQL that gives a row as JSON with the API's field names and stamps. */
export function rowAsJson(table: Table, leaveOut: readonly string[] = []): string {
  const pairs = Object.entries(getTableColumns(table))
    .filter(([field]) => !leaveOut.includes(field))
    .map(([field, column]) =>
      column.getSQLType() === STAMP_SQL_TYPE
        ? `'${field}', to_char("${column.name}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
        : `'${field}', "${column.name}"`,
    );
  return `json_build_object(${pairs.join(', ')})`;
}
