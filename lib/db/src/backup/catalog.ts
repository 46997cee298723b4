import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrationsFolder, type Query } from '../database';

/** The SQL statements of each migration, oldest first. */
export type Migrations = string[][];

export interface Table {
  name: string;
  columns: { name: string; type: string }[];
}

export const quoted = (name: string): string => `"${name.replaceAll('"', '""')}"`;

export function readMigrations(): Migrations {
  return readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql);
}

/** The tables that the migrations made, as they now stand. Another program's are left out. */
export async function readTables(query: Query, migrations: Migrations): Promise<Table[]> {
  const [applied] = await query<{ count: number }>(
    'select count(*)::int from drizzle.__drizzle_migrations',
    [],
  );
  if (applied!.count > migrations.length)
    throw new Error('the database belongs to a newer release; upgrade first');
  const made = migrations
    .flat()
    .flatMap((statement) => /(?:CREATE TABLE|RENAME TO) "(\w+)"/.exec(statement)?.[1] ?? []);
  return query<Table>(
    `select relname as name,
       json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod))
         order by attnum) as columns
     from pg_class join pg_attribute on attrelid = pg_class.oid
     where relnamespace = current_schema()::regnamespace and relkind = 'r'
       and relname = any($1::text[]) and attnum > 0 and not attisdropped and attgenerated = ''
     group by relname order by relname`,
    [made],
  );
}

export async function readSequences(
  query: Query,
  tables: Table[],
): Promise<Record<string, string>> {
  const sequences = await query<{ name: string; last: string }>(
    `select seqrelid::regclass::text as name, pg_sequence_last_value(seqrelid)::text as last
     from pg_sequence join pg_depend on objid = seqrelid and classid = 'pg_class'::regclass
     where refobjid = any($1::text[]::regclass[]) and pg_sequence_last_value(seqrelid) is not null`,
    [tables.map(({ name }) => quoted(name))],
  );
  return Object.fromEntries(sequences.map(({ name, last }) => [name, last]));
}

/** The statements that take the tables' foreign keys off, and put them back. */
export function readForeignKeys(
  query: Query,
  tables: Table[],
): Promise<{ drop: string; add: string }[]> {
  return query(
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
       format('alter table %s add constraint %I %s',
         conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
     from pg_constraint where contype = 'f' and conrelid = any($1::text[]::regclass[])`,
    [tables.map(({ name }) => quoted(name))],
  );
}
