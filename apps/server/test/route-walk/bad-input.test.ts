import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { expect, test } from 'vitest';
import { generateHistory, pushAll } from '../../testing/history';
import { TEST_PASSWORD } from '../../testing/test-server';
import { serverForFile } from '../support';
import { describedRoutes, exampleRequest, send } from './routes';
import { spoilt } from './spoil';

const SEED = Number(process.env.WALK_SEED ?? 1);
const ROUNDS = Number(process.env.WALK_ROUNDS ?? 2);
const ENTRY_TEXT = 'dear-diary';
const NEEDS_A_SECRET = /\/(auth|billing)\//;

const server = await serverForFile();
const routes = await describedRoutes(server);
const member = await server.addMember({
  proExpiresAt: '2100-01-01T00:00:00.000Z',
  isModerator: true,
});

const neighbour = await server.addMember();
await pushAll(member, generateHistory({ until: server.stamp().slice(0, 10), days: 14 }));

/** Makes the things that a route's id can stand for, so that requests get past "not found". */
async function idFor(route) {
  if (route.path === '/reports/{id}') return (await member.get('/reports')).body.items[0].id;
  const author = /flags|blocks/.test(route.path) ? neighbour : member;
  const filling = {
    id: route.path.startsWith('/blocks') ? neighbour.id : randomUUID(),
    text: ENTRY_TEXT,
  };
  const makers = route.path.startsWith('/images')
    ? ['PUT /goals/{id}', 'PUT /images/{id}']
    : ['PUT /me', 'POST /posts', 'POST /posts/{id}/comments'];
  for (const name of makers) {
    const maker = routes.find((each) => each.name === name);
    await send(server, maker, exampleRequest(maker, filling), await author.accessToken());
  }
  return filling.id;
}

test('no invalid body, parameter or cursor gives a 500', async () => {
  const faults = [];
  const neverAccepted = [];
  for (const [index, route] of routes.entries()) {
    const good = exampleRequest(route, { id: await idFor(route), text: ENTRY_TEXT });
    const token = await member.accessToken();
    if ((await send(server, route, good, token)).status >= 300) neverAccepted.push(route.name);
    for (const request of spoilt(good, SEED * 100_000 + index * 100, ROUNDS)) {
      // A newer stamp, or the write would be dropped as a repeat before it reached the database.
      if (request.body?.updatedAt && request.body.updatedAt === good.body.updatedAt)
        request.body = { ...request.body, updatedAt: server.stamp() };
      const { status, text } = await send(server, route, request, token);
      if (status >= 500 || (status >= 400 && !/^{"code":"\w+","message":"./.test(text)))
        faults.push(
          `${status} from ${route.name}: ${inspect(request, { maxStringLength: 60, maxArrayLength: 2, depth: 4, breakLength: Infinity })}`,
        );
    }
  }
  expect(faults).toEqual([]);
  // The spoilt requests mean little unless the ones that they were made from are good.
  expect(neverAccepted.filter((name) => !NEEDS_A_SECRET.test(name))).toEqual([]);
}, 900_000);

test('logs hold no token, password or entry text, even when the database quotes it', async () => {
  const credentials = { email: `${ENTRY_TEXT}-logs@example.com`, password: TEST_PASSWORD };
  const { body: tokens } = await server.api.post('/auth/register', credentials);
  await server.api.post('/auth/login', { ...credentials, password: `not ${TEST_PASSWORD}` });
  await server.api.post('/auth/refresh', { refreshToken: `${tokens.refreshToken}x` });
  await server.context.database.query(
    'alter table triggers add check (name::int > 0) not valid',
    [],
  );
  const writer = await server.addMember();
  const failed = await writer.put(`/triggers/${randomUUID()}`, {
    name: ENTRY_TEXT,
    updatedAt: server.stamp(),
  });
  expect(failed).toMatchObject({ status: 500, body: { code: 'server_error' } });

  const log = server.logLines.join('');
  expect(log).toContain('"code":"22P02"');
  // Every access token starts with eyJ.
  for (const secret of [ENTRY_TEXT, TEST_PASSWORD, tokens.refreshToken, 'eyJ', member.email])
    expect(server.logLines.filter((line) => line.includes(secret))).toEqual([]);
});
