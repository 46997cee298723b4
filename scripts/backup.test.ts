import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import {
  emptyInstance,
  runCommand,
  scratchFolder,
  signIn,
  startCommand,
} from '../apps/server/testing/command';
import { generateHistory, pushAll } from '../apps/server/testing/history';

const AWKWARD_NAME = 'A\u2028"\\\' 🇳🇿 שלום';
const succeeds = { code: 0, stderr: '' };
const fails = (reason) => ({ code: 1, stderr: expect.stringContaining(reason) });

async function whileServing(settings, how, work) {
  const server = await startCommand(settings);
  const result = await work(await signIn(server, how));
  await server.stop();
  return result;
}

const pull = (settings, cursor) =>
  whileServing(
    settings,
    'login',
    async (member) => (await member.post('/sync/pull', { cursor })).body,
  );

test('a backup moves everything to PostgreSQL and back, and no failure costs data', async () => {
  const [embedded, postgres] = [await emptyInstance('pglite'), await emptyInstance('postgres')];
  const folder = scratchFolder();
  const [first, second, cut, text] = ['1.gz', '2.gz', 'cut.gz', 'text.gz'].map((name) =>
    join(folder, name),
  );
  const original = await whileServing(embedded, 'register', async (member) => {
    await pushAll(member, generateHistory({ until: '2024-03-01', days: 20 }));
    await member.put('/me', { displayName: AWKWARD_NAME, updatedAt: new Date().toISOString() });
    return (await member.post('/sync/pull', {})).body;
  });
  expect(original.user.displayName).toBe(AWKWARD_NAME);

  expect(await runCommand(postgres, 'backup', first)).toMatchObject(fails('no accounts'));
  expect(await runCommand(embedded, 'backup', first)).toMatchObject(succeeds);
  expect(statSync(first).mode & 0o777).toBe(0o600);
  expect(await runCommand(postgres, 'restore', first)).toMatchObject(succeeds);
  expect(await runCommand(postgres, 'backup', first)).toMatchObject(fails('already exists'));
  expect(await runCommand(postgres, 'restore', first)).toMatchObject(fails('add --replace'));

  writeFileSync(cut, readFileSync(first).subarray(0, -20));
  writeFileSync(text, gzipSync('Dear diary\n'));
  for (const [file, reason] of [
    [cut, 'incomplete'],
    [text, 'not a Habit Dashboard backup'],
    [join(folder, 'missing'), 'no such file'],
  ])
    expect(await runCommand(postgres, 'restore', file, '--replace')).toMatchObject(fails(reason));

  // A device that had seen everything is told to start again, and gets the same records.
  const moved = await pull(postgres, original.nextCursor);
  expect(moved).toMatchObject({ reset: true, items: original.items, user: original.user });
  expect(await pull(postgres, moved.nextCursor)).toMatchObject({ reset: false, items: [] });
  expect(await runCommand(postgres, 'new-epoch')).toMatchObject(succeeds);
  expect(await pull(postgres, moved.nextCursor)).toMatchObject({ reset: true });

  expect(await runCommand(postgres, 'backup', second)).toMatchObject(succeeds);
  expect(gunzipSync(readFileSync(second)).toString()).toMatch(
    /^{"format":"habit-dashboard-backup","version":1,/,
  );
  expect(await runCommand(embedded, 'restore', second, '--replace')).toMatchObject(succeeds);
  expect(await pull(embedded, original.nextCursor)).toMatchObject({
    reset: true,
    items: original.items,
  });
}, 300_000);
