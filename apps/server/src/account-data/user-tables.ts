import type { Query } from '@habit/db/database';

/** Secrets and the server's own bookkeeping. */
const WITHHELD_TABLES = ['sessions', 'mail_tokens', 'rate_limits'];
/** The same, and `reported`, which tells what other members did. */
const WITHHELD_COLUMNS = /_hash$|^(epoch|revision|claim|recipient|reported)$/;
const OWNER_COLUMNS = ['user_id', 'author_id', 'reporter_id'];
/** Any other column that names a second person is withheld. This one is the owner's own choice. */
const CHOSEN_PEOPLE = ['blocked_id'];

const CATALOG_SQL = `select relname as name,
    (select json_agg(json_build_object(
        'name', attname,
        'type', format_type(atttypid, null),
        'keyPosition', (select array_position(conkey, attnum) from pg_constraint
          where conrelid = attrelid and contype = 'p'),
        'namesUser', exists (select from pg_constraint
          where conrelid = attrelid and confrelid = 'users'::regclass and attnum = any(conkey))
      ) order by attnum)
      from pg_attribute where attrelid = pg_class.oid and attnum > 0 and not attisdropped) as columns
  from pg_class
  where oid = 'users'::regclass
    or oid in (select conrelid from pg_constraint where confrelid = 'users'::regclass)
  order by relname <> 'users', relname`;

export interface Column {
  name: string;
  type: string;
  keyPosition: number | null;
  namesUser: boolean;
}

export interface UserTable {
  name: string;
  /** The column that says whose a row is. */
  owner: string;
  /** The primary key, by which the rows are paged. */
  key: Column[];
  exported: Column[];
}

function describe({ name, columns }: { name: string; columns: Column[] }): UserTable {
  const owner =
    name === 'users'
      ? 'id'
      : columns.find((column) => column.namesUser && OWNER_COLUMNS.includes(column.name))?.name;
  const key = columns
    .filter(({ keyPosition }) => keyPosition)
    .sort((a, b) => a.keyPosition! - b.keyPosition!);
  // A guess could hand one person's rows to another.
  if (!owner || key.length === 0)
    throw new Error(`The table ${name} needs a primary key and one of ${OWNER_COLUMNS.join(', ')}`);
  const exported = columns.filter(
    (column) =>
      !WITHHELD_COLUMNS.test(column.name) &&
      (!column.namesUser || CHOSEN_PEOPLE.includes(column.name)),
  );
  return { name, owner, key, exported };
}

/** Read from the database's catalog, so that a table added later can't be missed. */
export async function userTables(query: Query): Promise<UserTable[]> {
  const tables = await query<{ name: string; columns: Column[] }>(CATALOG_SQL, []);
  return tables.filter(({ name }) => !WITHHELD_TABLES.includes(name)).map(describe);
}
