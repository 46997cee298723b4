import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { generateHistory, pushAll } from '../../testing/history';
import { serverForFile } from '../support';
import { describedRoutes, exampleRequest, send } from './routes';

/** A route is open to everyone only by being named here. */
const PUBLIC = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/register',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
  'POST /auth/deleted',
  'POST /auth/magic',
  'POST /auth/magic/preview',
  'POST /auth/magic/redeem',
];
const PRIVATE_TEXT = 'for-my-eyes-only';
const isShared = ({ path }) => /^\/(posts|comments|me$)/.test(path);

const server = await serverForFile();
const { query } = server.context.database;
const routes = await describedRoutes(server);
const addPro = () => server.addMember({ proExpiresAt: '2100-01-01T00:00:00.000Z' });

/** A user's rows in every table, without the counts that others' likes and reports change. */
async function rowsOf(userId) {
  const tables = await query(
    `select table_name as name, column_name as owner from information_schema.columns
     where table_schema = 'public' and table_name <> 'rate_limits'
       and (column_name in ('user_id', 'author_id') or (table_name, column_name) = ('users', 'id'))`,
    [],
  );
  const rows = {};
  for (const { name, owner } of tables) {
    const row =
      owner === 'author_id'
        ? "jsonb_build_object('id', id, 'text', text, 'hidden', hidden)"
        : 'to_jsonb(t)';
    const found = await query(
      `select ${row} as row from ${name} t where ${owner} = $1 order by 1`,
      [userId],
    );
    rows[name] = found.map(({ row }) => row);
  }
  return rows;
}

test('every route but the public ones answers 401 without a good token', async () => {
  const member = await addPro();
  const [header, claims, signature] = (await member.accessToken()).split('.');
  const otherClaims = (await (await addPro()).accessToken()).split('.')[1];
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
  server.setClock(Date.now() - 86_400_000);
  const expired = await member.accessToken();
  server.setClock(Date.now());

  const guarded = routes.filter(({ name }) => !PUBLIC.includes(name));
  expect(guarded.length).toBeGreaterThan(20);
  for (const route of guarded) {
    expect.soft(route.security, route.name).toEqual([{ bearer: [] }]);
    const request = exampleRequest(route, { id: randomUUID(), text: 'text' });
    for (const token of [
      undefined,
      'junk',
      unsigned,
      expired,
      `${header}.${otherClaims}.${signature}`,
    ])
      expect.soft((await send(server, route, request, token)).status, route.name).toBe(401);
  }
});

test("no route lets one user read or change another's records", async () => {
  const [owner, other] = [await addPro(), await addPro()];
  await pushAll(owner, generateHistory({ until: server.stamp().slice(0, 10), days: 14 }));
  const id = randomUUID();
  for (const route of routes.filter(({ method }) => /PUT|POST/.test(method))) {
    if (/^\/(auth|blocks)|flags$/.test(route.path)) continue;
    const request = exampleRequest(route, { id, text: isShared(route) ? 'Hello' : PRIVATE_TEXT });
    await send(server, route, request, await owner.accessToken());
  }
  // Or it might add a scheduled report between the two looks at the rows.
  await server.context.reportWorker.stop();
  const before = await rowsOf(owner.id);
  const holdingText = Object.keys(before).filter((name) =>
    JSON.stringify(before[name]).includes(PRIVATE_TEXT),
  );
  expect(holdingText).toEqual(
    expect.arrayContaining(['areas', 'check_ins', 'goals', 'rules', 'tasks', 'triggers']),
  );

  for (const table of ['images', 'reports', 'posts', 'comments'])
    expect(before[table], table).not.toEqual([]);

  const knownIds = Object.values(before).map((rows) => rows[0]?.id);
  const ids = new Set([id, ...knownIds.filter((each) => /^[\da-f-]{36}$/.test(each))]);
  const token = await other.accessToken();
  await other.put('/me', { displayName: 'Other', updatedAt: server.stamp() });
  // Reading comes before the other user has anything of their own, and again afterwards.
  const reading = routes.filter(({ method }) => method === 'GET');
  for (const route of reading.filter(({ path }) => path.includes('{') && !isShared({ path }))) {
    for (const each of ids) {
      const { status } = await send(
        server,
        route,
        exampleRequest(route, { id: each, text: '' }),
        token,
      );
      expect.soft(status, route.name).toBe(404);
    }
  }
  for (const route of [...routes.filter(({ name }) => name !== 'DELETE /me'), ...reading]) {
    for (const each of ids) {
      const request = exampleRequest(route, { id: each, text: 'overwritten' });
      request.body &&= { ...request.body, userId: owner.id, authorId: owner.id };
      const { status, text } = await send(server, route, request, token);
      expect.soft(status, route.name).toBeLessThan(500);
      expect.soft(text, route.name).not.toContain(PRIVATE_TEXT);
      expect.soft(text, route.name).not.toContain(owner.email);
    }
  }
  await other.delete('/me');
  expect(await rowsOf(owner.id)).toEqual(before);
}, 300_000);
