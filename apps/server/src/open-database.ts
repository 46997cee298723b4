import type { Database } from '@habit/db/database';
import { openEmbedded } from '@habit/db/embedded';
import { openPostgres } from '@habit/db/postgres';
import type { Logger } from 'pino';
import type { Config } from './config';
import { rootCause } from './logger';

export async function openDatabase(
  { DATABASE_URL, DATA_DIR }: Config,
  log: Logger,
): Promise<Database> {
  try {
    return DATABASE_URL
      ? await openPostgres(DATABASE_URL, (err) => log.error({ err }, 'A database connection broke'))
      : await openEmbedded(DATA_DIR, (err) => log.error({ err }, 'A vacuum failed'));
  } catch (error) {
    const { message, code } = rootCause(error);
    const place = DATABASE_URL ? 'the database at DATABASE_URL' : `the data folder ${DATA_DIR}`;
    throw new Error(`Can't open ${place}: ${message || code}`, { cause: error });
  }
}
