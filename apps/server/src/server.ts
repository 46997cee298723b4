import type { Database } from '@habit/db/database';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app';
import { loadSigningKeys } from './auth/signing-keys';
import type { Config } from './config';
import type { Context } from './context';
import { createReportWorker } from './reports/worker';

const SHUTDOWN_GRACE_MS = 5000;
/** Longer than proxies and clients keep a connection, so that none is closed as it is reused. */
const KEEP_ALIVE_MS = 65_000;

export interface ServerParts {
  config: Config;
  database: Database;
  log: Logger;
  webDir: string;
  now?: () => number;
}

export interface RunningServer {
  context: Context;
  address: string;
  /** Lets requests under way finish. The database is the caller's to close. */
  stop(): Promise<void>;
}

async function listen(server: Server, { HOST, PORT }: Config): Promise<string> {
  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const reason = code === 'EADDRINUSE' ? 'the port is in use; set PORT to another' : code;
    throw new Error(`Can't listen on ${HOST}:${PORT}: ${reason}`, { cause: error });
  }
  return `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${(server.address() as AddressInfo).port}`;
}

export async function startServer({
  config,
  database,
  log,
  webDir,
  now = Date.now,
}: ServerParts): Promise<RunningServer> {
  const keys = await loadSigningKeys(database.db);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS });
  const address = await listen(server, config);
  const reportWorker = createReportWorker(() => context);
  const context: Context = {
    config,
    database,
    db: database.db,
    keys,
    log,
    now,
    reportWorker,
    url: config.PUBLIC_URL ?? address,
  };
  server.on('request', createApp(context, webDir));
  reportWorker.start();

  async function stop(): Promise<void> {
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await Promise.all([once(server.close(), 'close'), reportWorker.stop()]);
    clearTimeout(deadline);
  }
  return { context, address, stop };
}
