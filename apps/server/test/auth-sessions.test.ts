import { DAY_MS, HOUR_MS, MINUTE_MS } from '@habit/core';
import { deletedAccounts } from '@habit/db/schema/deleted-accounts';
import { mailTokens } from '@habit/db/schema/mail-tokens';
import { rateLimits } from '@habit/db/schema/rate-limits';
import { sessions } from '@habit/db/schema/sessions';
import { users } from '@habit/db/schema/users';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { LIMITS } from '../src/auth/throttle';
import { apiClient } from '../testing/api-client';
import { TEST_PASSWORD } from '../testing/test-server';
import { serverForFile } from './support';

const server = await serverForFile();
const { api } = server;
const { db } = server.context;
const withHeaders = (headers) => apiClient(server.address, async () => headers);
const login = (email, password = TEST_PASSWORD, client = api) =>
  client.post('/auth/login', { email, password });
const refresh = (refreshToken) => api.post('/auth/refresh', { refreshToken });
const wait = (ms) => server.setClock(server.stamp(ms));
const times = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const statuses = (answers) => answers.map(({ status }) => status).sort();
let member;

beforeEach(async () => {
  wait(HOUR_MS);
  member = await server.addMember();
});

test('an address ignores case and spaces, and a password how its accents are composed', async () => {
  const password = 'crème brûlée à deux';
  const made = await api.post('/auth/register', { email: ' Ana@Example.com ', password });
  expect(made.body.user).toMatchObject({
    email: 'ana@example.com',
    emailConfirmed: false,
    hasPassword: true,
    onboarded: false,
  });
  expect(JSON.stringify(made.body)).not.toContain('argon2');
  const [stored] = await db.select().from(users).where(eq(users.id, made.body.user.id));
  expect(stored.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);

  const { body } = await login('ANA@example.com', password.normalize('NFD'));
  const me = await withHeaders({ authorization: `Bearer ${body.accessToken}` }).get('/me');
  expect(me.body.id).toBe(made.body.user.id);
  const again = await api.post('/auth/register', { email: 'ana@example.com', password });
  expect(again).toMatchObject({ status: 422, body: { code: 'email_taken' } });
});

test.each([
  [11, 422],
  [12, 200],
  [128, 200],
  [129, 422],
])('a password of %i emoji is answered with %i', async (length, status) => {
  const registration = { email: `length${length}@example.com`, password: '🇳🇿'.repeat(length) };
  expect((await api.post('/auth/register', registration)).status).toBe(status);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const refusal = { status: 401, body: { message: 'Wrong e-mail or password' } };
  expect(await login(member.email, 'not the password')).toMatchObject(refusal);
  expect(await login('nobody@example.com')).toMatchObject(refusal);
});

test('a replaced refresh token is good until its successor is used; an older one ends the sign-in', async () => {
  const otherDevice = (await login(member.email)).body.refreshToken;
  const first = (await login(member.email)).body.refreshToken;
  await refresh(first);
  const second = (await refresh(first)).body.refreshToken;
  const third = (await refresh(second)).body.refreshToken;
  expect(new Set([first, second, third]).size).toBe(3);
  expect(JSON.stringify(await db.select().from(sessions))).not.toContain(third.split('.')[2]);

  expect((await refresh(first)).status).toBe(401);
  expect((await refresh(third)).status).toBe(401);
  expect((await refresh(otherDevice)).status).toBe(200);
});

test('tokens end by time, by signing out, and with the account', async () => {
  const [idle, left, gone, missing] = (await times(4, () => login(member.email))).map(
    ({ body }) => body,
  );
  wait(16 * MINUTE_MS);
  expect(
    (await withHeaders({ authorization: `Bearer ${idle.accessToken}` }).get('/me')).status,
  ).toBe(401);
  await api.post('/auth/logout', { refreshToken: left.refreshToken });
  expect((await refresh(left.refreshToken)).body.code).toBe('not_signed_in');
  wait(300 * DAY_MS);
  const used = (await refresh(gone.refreshToken)).body;
  wait(66 * DAY_MS);
  expect((await refresh(idle.refreshToken)).status).toBe(401);
  expect((await refresh(used.refreshToken)).status).toBe(200);

  await db.delete(users).where(eq(users.id, member.id));
  expect((await refresh(missing.refreshToken)).body.code).toBe('not_signed_in');
  await db.insert(deletedAccounts).values({ id: member.id });
  expect((await refresh(used.refreshToken)).body.code).toBe('account_deleted');
});

test("a browser's refresh token is in a cookie that scripts and other sites can't use", async () => {
  const { body, headers } = await login(
    member.email,
    TEST_PASSWORD,
    withHeaders({ 'x-cookie-session': '1' }),
  );
  expect(body.refreshToken).toBeUndefined();
  expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
  const [cookie] = headers.get('set-cookie').split(';');
  expect((await withHeaders({ cookie }).post('/auth/refresh', {})).status).toBe(401);
  const browser = withHeaders({ cookie, 'x-cookie-session': '1' });
  expect((await browser.post('/auth/refresh', {})).status).toBe(200);
  expect((await browser.post('/auth/logout', {})).headers.get('set-cookie')).toMatch(
    /^habit_refresh=;/,
  );
  expect((await browser.post('/auth/refresh', {})).status).toBe(401);
});

test('changing the password needs the old one, and ends the other sign-ins', async () => {
  const [here, there] = (await times(2, () => login(member.email))).map(
    ({ body }) => body.refreshToken,
  );
  const change = { newPassword: 'a brand new password', refreshToken: here };
  expect(await member.post('/auth/password', { ...change, password: 'a guess' })).toMatchObject({
    status: 422,
    body: { fields: { password: 'Wrong password' } },
  });
  await member.post('/auth/password', { ...change, password: TEST_PASSWORD });
  expect((await refresh(here)).status).toBe(200);
  expect((await refresh(there)).status).toBe(401);
  expect((await login(member.email)).status).toBe(401);
  expect((await login(member.email, change.newPassword)).status).toBe(200);
});

test('failed sign-ins are limited per account, also when made at once, until the window ends', async () => {
  const { limit } = LIMITS.failuresOfAccount;
  expect(statuses(await times(limit + 5, () => login(member.email, 'a guess')))).toEqual([
    ...Array(limit).fill(401),
    ...Array(5).fill(429),
  ]);
  expect((await login(member.email)).status).toBe(429);
  expect((await login((await server.addMember()).email)).status).toBe(200);
  expect(JSON.stringify(await db.select().from(rateLimits))).not.toMatch(/example\.com|127\.0\.0/);
  wait(15 * MINUTE_MS);
  expect((await login(member.email)).status).toBe(200);
});

test('failures are limited per network, and successes never are', async () => {
  // Only a header, from the range kept for examples: the requests still go to the test server.
  const from = (ip) => withHeaders({ 'x-forwarded-for': ip });
  const { limit } = LIMITS.failuresFromNetwork;
  await times(limit, (index) =>
    from(`2001:db8::${index + 1}`).post('/auth/magic/redeem', { email: member.email, code: '1' }),
  );
  expect((await login(member.email, TEST_PASSWORD, from('2001:db8:0:0:1:2:3:4'))).status).toBe(429);
  expect((await login(member.email, TEST_PASSWORD, from('2001:db8:0:1::1'))).status).toBe(200);
  expect(new Set(statuses(await times(limit + 1, () => login(member.email))))).toEqual(
    new Set([200]),
  );
});

test('expired sign-ins, links and counts are deleted', async () => {
  await login(member.email);
  await api.post('/auth/magic', { email: member.email });
  const counts = () =>
    Promise.all([sessions, mailTokens, rateLimits].map((table) => db.$count(table)));
  expect(await counts()).not.toContain(0);
  wait(366 * DAY_MS);
  await login(member.email);
  expect(await counts()).toEqual([1, 0, 0]);
});
