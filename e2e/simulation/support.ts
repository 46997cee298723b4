import { createDatabase } from '@habit/server/testing/postgres';
import { startTestServer, type TestServer } from '@habit/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { Killed } from './disk';
import { runHistory } from './history';

const ids = vi.hoisted(() => ({ last: 0 }));
// The phone's source of random ids is native, and a history must repeat from its seed.
vi.mock('@/data/new-id', () => ({ newId: () => `version-${++ids.last}` }));

/** Starts a server on PostgreSQL for this file. Returns the way to run one history against it. */
export function setUpSimulation(): (seed: number) => Promise<string[]> {
  let server: TestServer;
  beforeAll(async () => {
    vi.stubEnv('TZ', 'UTC');
    server = await startTestServer({
      DATABASE_URL: await createDatabase(process.env.TEST_POSTGRES_URL),
    });
  });
  beforeEach(() => {
    const { warn } = console;
    // An app that was killed says nothing more.
    console.warn = (...parts) => parts.some((part) => part instanceof Killed) || warn(...parts);
    return () => (console.warn = warn);
  });
  afterAll(() => server.stop());
  return (seed) => {
    ids.last = 0;
    server.logLines.length = 0;
    return runHistory(server, seed);
  };
}
