import { addDays, DAY_MS, localDateOf, PROFILE_ID, toStamp, type Kind } from '@habit/core';
import { randomUUID } from 'node:crypto';
import { untilStopped } from '../src/commands/serve';
import type { SentWrite } from '../src/sync/write-records';
import { generateHistory, pushAll } from './history';
import { startTestServer, TEST_PASSWORD, type TestServer } from './test-server';

const EMAIL = 'demo@example.com';
const DAYS = 365;

const daysAgo = (days: number): string => toStamp(Date.now() - days * DAY_MS);

const GOALS = [
  { title: 'Run a half marathon', why: 'To feel strong and keep up with the kids.', pinned: true },
  { title: 'Save six months of expenses', why: 'So that I can say no to bad work.', pinned: true },
  { title: 'Finish writing the book', why: 'It has been in my head for ten years.' },
  { title: 'Learn to cook ten dinners', status: 'completed', completedAt: daysAgo(40) },
];
const AFFIRMATIONS = [
  'Small steps, taken daily, get me there.',
  'I keep the promises that I make to myself.',
  'Rest is part of the work.',
];

function written(kind: Kind, fields: object): SentWrite {
  return { kind, record: { id: randomUUID(), updatedAt: daysAgo(30), ...fields } };
}

async function fillAccount(server: TestServer): Promise<void> {
  const member = await server.addMember({
    email: EMAIL,
    createdAt: daysAgo(DAYS),
    proExpiresAt: daysAgo(-DAYS),
  });
  // Today is left open, for the visitor's own check-in.
  const until = addDays(localDateOf(Date.now()), -1);
  await pushAll(member, [
    written('profiles', { id: PROFILE_ID, displayName: 'Alex' }),
    ...generateHistory({ until, days: DAYS, missed: 0.06 }),
    ...GOALS.map((goal) => written('goals', goal)),
    ...AFFIRMATIONS.map((text) => written('affirmations', { text })),
  ]);
}

async function runDemo(): Promise<void> {
  const stopped = untilStopped();
  // A port of its own, so that it can run beside a real server and shares no browser storage.
  const server = await startTestServer({
    PORT: process.env.PORT ?? '8090',
    HOST: process.env.HOST,
  });
  try {
    await fillAccount(server);
    console.log(`The demo is running at ${server.address}
  E-mail:   ${EMAIL}
  Password: ${TEST_PASSWORD}
Its year of entries is made up. Everything is gone when you stop it with Ctrl-C.`);
    await stopped;
  } finally {
    await server.stop();
  }
}

await runDemo().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
