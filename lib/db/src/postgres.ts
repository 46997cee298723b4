import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { migrationsFolder, type Database, type Query } from './database';

const MIGRATION_LOCK = 7_001;
const statementNames = new Map<string, string>();

function preparedQuery(client: pg.Pool | pg.PoolClient): Query {
  return async <Row>(text: string, values: unknown[]) => {
    const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
    statementNames.set(text, name);
    return (await client.query({ name, text, values })).rows as Row[];
  };
}

async function inTransaction<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    return await drizzle(client).transaction(() => work(client));
  } finally {
    client.release();
  }
}

export async function openPostgres(
  url: string,
  onConnectionError: (error: Error) => void,
): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // A connection that breaks with nobody listening would end the process.
  pool
    .on('error', onConnectionError)
    .on('connect', (client) => client.on('error', onConnectionError));
  const db = drizzle(pool);
  await inTransaction(pool, async (client) => {
    // Servers that start together take turns.
    await client.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await migrate(db, { migrationsFolder });
  });
  return {
    db,
    query: preparedQuery(pool),
    transaction: (work) => inTransaction(pool, (client) => work(preparedQuery(client))),
    close: () => pool.end(),
  };
}
