import { createDatabase } from '@habit/server/testing/postgres';
import { startTestServer, type TestServer } from '@habit/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { Killed } from './disk';
import { runHistory } from './history';
import { nextId } from './next-id';

/** Histories run side by side, each with a server to itself for the sake of the clock. */
const SERVERS = 4;

vi.mock('@/data/new-id', () => ({ newId: () => nextId.value }));

/** Starts servers on PostgreSQL for this file. Returns the way to run a range of seeds and get their faults. */
export function setUpSimulation(): (first: number, last: number) => Promise<string[]> {
  const servers: TestServer[] = [];
  beforeAll(async () => {
    vi.stubEnv('TZ', 'UTC');
    const DATABASE_URL = await createDatabase(process.env.TEST_POSTGRES_URL);
    while (servers.length < SERVERS) servers.push(await startTestServer({ DATABASE_URL }));
  });
  beforeEach(() => {
    const { warn } = console;
    // An app that was killed says nothing more.
    console.warn = (...parts) => parts.some((part) => part instanceof Killed) || warn(...parts);
    return () => (console.warn = warn);
  });
  afterAll(() => Promise.all(servers.map((server) => server.stop())));

  return async (first, last) => {
    const faults: string[] = [];
    let next = first;
    await Promise.all(
      servers.map(async (server) => {
        while (next <= last) {
          const seed = next++;
          for (const fault of await runHistory(server, seed)) faults.push(`Seed ${seed}: ${fault}`);
        }
      }),
    );
    return faults;
  };
}
