import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import { fileURLToPath } from 'node:url';

/** Drizzle on either database, or one of its transactions. */
export type Db = PgDatabase<PgQueryResultHKT>;

/** Runs SQL whose text comes from the code alone, keeping its plan where the driver can. */
export type Query = <Row>(text: string, values: unknown[]) => Promise<Row[]>;

export interface Database {
  db: Db;
  query: Query;
  transaction<Result>(work: (query: Query) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

// The server's build copies the folder to the same place beside its bundle.
export const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));
