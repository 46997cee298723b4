import { toStamp } from '@habit/core';
import { users } from '@habit/db/schema/users';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { issueAccessToken } from '../src/auth/access-tokens';
import { hashPassword } from '../src/auth/passwords';
import { readConfig } from '../src/config';
import type { Context } from '../src/context';
import { createLogger } from '../src/logger';
import { openDatabase } from '../src/open-database';
import { startServer } from '../src/server';
import { apiClient, type ApiClient } from './api-client';
import { openInMemory } from './memory-database';
import { createDatabase } from './postgres';

export const TEST_PASSWORD = 'correct horse battery';

type MemberFields = Partial<typeof users.$inferInsert>;

/** An account, with a client that is always signed in to it. */
export interface Member extends ApiClient {
  id: string;
  email: string;
  accessToken(): Promise<string>;
  change(fields: MemberFields): Promise<void>;
}

export interface TestServer {
  address: string;
  context: Context;
  /** A client with no token. */
  api: ApiClient;
  logLines: string[];
  /** The server's time, as a stamp. */
  stamp(offsetMs?: number): string;
  /** The clock runs on from that instant. */
  setClock(instant: string | number): void;
  addMember(fields?: MemberFields): Promise<Member>;
  stop(): Promise<void>;
}

/** The real server with a settable clock, in memory or, where the tests ask for it, on PostgreSQL. */
export async function startTestServer(settings: NodeJS.ProcessEnv = {}): Promise<TestServer> {
  const { TEST_DATABASE, TEST_POSTGRES_URL = '' } = process.env;
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'habit-test-'));
  const DATABASE_URL =
    settings.DATABASE_URL ??
    (TEST_DATABASE === 'postgres' ? await createDatabase(TEST_POSTGRES_URL) : undefined);
  const config = readConfig({ PORT: '0', DATA_DIR, DATABASE_URL, ...settings });
  const logLines: string[] = [];
  const log = createLogger({ write: (line) => logLines.push(line) });
  const database = DATABASE_URL ? await openDatabase(config, log) : await openInMemory();
  const passwordHash = await hashPassword(TEST_PASSWORD);
  let clockOffset = 0;
  const now = (): number => Date.now() + clockOffset;
  const webDir = fileURLToPath(new URL('../../../dist/web', import.meta.url));
  const release = async (): Promise<void> => {
    await database.close();
    rmSync(DATA_DIR, { recursive: true, force: true });
  };
  const { address, context, stop } = await startServer({
    config,
    database,
    log,
    webDir,
    now,
  }).catch(async (error: unknown) => {
    await release();
    throw error;
  });

  async function addMember(fields: MemberFields = {}): Promise<Member> {
    const id = fields.id ?? randomUUID();
    const email = fields.email ?? `member-${id.slice(0, 8)}@example.com`;
    await database.db.insert(users).values({
      id,
      email,
      passwordHash,
      emailConfirmed: true,
      createdAt: toStamp(now()),
      ...fields,
    });
    const accessToken = (): Promise<string> => issueAccessToken(context, id);
    return {
      id,
      email,
      accessToken,
      change: async (changes) =>
        void (await database.db.update(users).set(changes).where(eq(users.id, id))),
      ...apiClient(address, async () => ({ authorization: `Bearer ${await accessToken()}` })),
    };
  }

  return {
    address,
    context,
    api: apiClient(address),
    logLines,
    addMember,
    stamp: (offsetMs = 0) => toStamp(now() + offsetMs),
    setClock: (instant) => void (clockOffset = new Date(instant).getTime() - Date.now()),
    stop: () => stop().then(release),
  };
}
