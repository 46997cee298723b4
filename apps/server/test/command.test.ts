import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { emptyInstance, runCommand, signIn, startCommand } from '../testing/command';

const KILLS = 20;
const WRITERS = 4;

async function allTriggers(member) {
  const ids = new Set();
  for (let cursor = ''; cursor !== null;) {
    const { body } = await member.get(
      `/triggers${cursor && `?cursor=${encodeURIComponent(cursor)}`}`,
    );
    for (const { id } of body.items) ids.add(id);
    cursor = body.nextCursor;
  }
  return ids;
}

const putTrigger = (member, id) =>
  member.put(`/triggers/${id}`, { name: 'Late scrolling', updatedAt: new Date().toISOString() });

test("data outlives a restart, and the operator's commands take effect", async () => {
  const settings = await emptyInstance();
  const first = await startCommand(settings);
  const id = randomUUID();
  await putTrigger(await signIn(first, 'register'), id);
  expect(await first.stop()).toMatchObject({ code: 0, stderr: '' });

  expect(await runCommand(settings, 'grant-pro', ' Ada@Example.com', '--days', '30')).toMatchObject(
    { code: 0 },
  );
  expect(await runCommand(settings, 'moderator', 'ada@example.com')).toMatchObject({ code: 0 });
  expect(await runCommand(settings, 'grant-pro', 'nobody@example.com')).toMatchObject({
    code: 1,
    stderr: 'No account has the address nobody@example.com\n',
  });

  const member = await signIn(await startCommand(settings), 'login');
  expect(await allTriggers(member)).toEqual(new Set([id]));
  const { body: user } = await member.get('/me');
  expect(user).toMatchObject({ isPro: true, isModerator: true });
  expect((Date.parse(user.proExpiresAt) - Date.now()) / 86_400_000).toBeCloseTo(30, 1);
}, 300_000);

test(`SIGKILL under writes, ${KILLS} times, loses no acknowledged write`, async () => {
  const settings = await emptyInstance();
  const acknowledged = [];
  let server = await startCommand(settings);
  let member = await signIn(server, 'register');
  for (let round = 0; round < KILLS; round++) {
    const killAt = acknowledged.length + 5 + ((round * 7) % 11);
    // The kill follows an acknowledgement at once, while the other writers' requests are under way.
    const writeUntilKilled = async () => {
      for (;;) {
        const id = randomUUID();
        const answer = await putTrigger(member, id).catch((error) => {
          if (!server.child.killed) throw error;
        });
        if (!answer) return;
        expect(answer.status).toBe(200);
        if (acknowledged.push(id) === killAt) server.child.kill('SIGKILL');
      }
    };
    await Promise.all(Array.from({ length: WRITERS }, writeUntilKilled));
    await server.ended;

    server = await startCommand(settings);
    member = await signIn(server, 'login');
    const stored = await allTriggers(member);
    expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  }
}, 600_000);
