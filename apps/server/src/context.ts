import type { Database, Db } from '@habit/db/database';
import type { Logger } from 'pino';
import type { SigningKeys } from './auth/signing-keys';
import type { Config } from './config';
import type { ReportWorker } from './reports/worker';

/** What a running server is made of. */
export interface Context {
  config: Config;
  database: Database;
  db: Db;
  keys: SigningKeys;
  log: Logger;
  /** The only clock that the server reads, so that tests can set it. */
  now: () => number;
  reportWorker: ReportWorker;
  /** Where people reach this server: `PUBLIC_URL`, or the address it listens on. */
  url: string;
}
