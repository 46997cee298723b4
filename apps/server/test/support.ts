import { afterAll } from 'vitest';
import { startTestServer, type TestServer } from '../testing/test-server';

/** A server for the tests of one file. */
export async function serverForFile(settings?: NodeJS.ProcessEnv): Promise<TestServer> {
  const server = await startTestServer(settings);
  afterAll(server.stop);
  return server;
}
