import { DEFAULT_AREAS, HOUR_MS, MINUTE_MS } from '@habit/core';
import { mailTokens } from '@habit/db/schema/mail-tokens';
import { beforeEach, describe, expect, test } from 'vitest';
import { LIMITS } from '../src/auth/throttle';
import { takeMail } from '../testing/mailbox';
import { TEST_PASSWORD } from '../testing/test-server';
import { serverForFile } from './support';

const server = await serverForFile();
const { api } = server;
const redeem = (body) => api.post('/auth/magic/redeem', body);
const login = (email, password = TEST_PASSWORD) => api.post('/auth/login', { email, password });
let member;

async function magicMail(email) {
  expect(await api.post('/auth/magic', { email })).toMatchObject({ status: 204, body: '' });
  return takeMail(server, email);
}

async function addressMail(asker, email, password) {
  expect((await asker.post('/auth/email', { email, password })).status).toBe(204);
  return takeMail(server, email);
}

beforeEach(async () => {
  server.setClock(server.stamp(HOUR_MS));
  member = await server.addMember();
});

test('a link survives being opened, signs in once, and is stored and logged nowhere', async () => {
  const { link, token, code } = await magicMail(member.email);
  expect(link).toBe(`${server.address}/link#${token}`);
  expect((await api.post('/auth/magic/preview', { token })).body).toEqual({
    email: member.email,
    purpose: 'signIn',
  });
  const kept = JSON.stringify([await server.context.db.select().from(mailTokens), server.logLines]);
  for (const secret of [token, code.replace(' ', '')]) expect(kept).not.toContain(secret);
  expect(server.logLines.join()).toContain(server.context.config.DATA_DIR);

  const answers = await Promise.all([redeem({ token }), redeem({ token }), redeem({ token })]);
  expect(answers.map(({ body }) => body.code ?? body.user.id).sort()).toEqual(
    [member.id, 'dead_link', 'dead_link'].sort(),
  );
  expect((await redeem({ email: member.email, code })).body.code).toBe('wrong_code');
});

test('an unknown address gets a new account, and a link ends after 30 minutes', async () => {
  const late = await magicMail('new@example.com');
  server.setClock(server.stamp(20 * MINUTE_MS));
  const { token } = await magicMail('new@example.com');
  server.setClock(server.stamp(10 * MINUTE_MS));
  expect((await redeem({ token: late.token })).body.code).toBe('dead_link');
  expect((await redeem({ email: late.to, code: late.code })).body.code).toBe('wrong_code');
  expect((await redeem({ token })).body.user).toMatchObject({
    emailConfirmed: true,
    hasPassword: false,
  });
  expect((await login('new@example.com')).status).toBe(401);
});

test('a code is read as people type it, only for its address, and has five tries', async () => {
  const { email } = member;
  const guess = (count) =>
    Promise.all(Array.from({ length: count }, () => redeem({ email, code: '1' })));
  const first = await magicMail(email);
  expect((await redeem({ email: 'other@example.com', code: first.code })).status).toBe(422);
  await guess(4);
  expect((await redeem({ email, code: ` ${first.code.replace(' ', '–')}\n` })).status).toBe(200);

  const { code, token } = await magicMail(email);
  await guess(5);
  expect((await redeem({ email, code })).body.code).toBe('wrong_code');
  expect((await redeem({ token })).status).toBe(200);
  expect((await redeem({ email })).body.fields).toHaveProperty('token');
});

test('a forgotten password is replaced, which ends sign-ins and a change of address', async () => {
  const { refreshToken } = (await login(member.email)).body;
  const change = await addressMail(member, 'thief@example.com', TEST_PASSWORD);
  const { token } = await magicMail(member.email);
  expect((await redeem({ token, newPassword: 'short' })).status).toBe(422);
  await redeem({ token, newPassword: 'a brand new password' });
  expect((await login(member.email, 'a brand new password')).status).toBe(200);
  expect((await login(member.email)).status).toBe(401);
  expect((await api.post('/auth/refresh', { refreshToken })).status).toBe(401);
  expect((await member.post('/auth/email/confirm', { token: change.token })).body.code).toBe(
    'dead_link',
  );
});

test('mails are limited per address, account and network, but never stop a sign-up', async () => {
  async function accepted(count, send) {
    const answers = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
    server.setClock(server.stamp(MINUTE_MS));
    return answers.filter(({ status }) => status === 204).length;
  }
  await member.change({ emailConfirmed: false });
  expect(await accepted(7, () => api.post('/auth/magic', { email: 'one@example.com' }))).toBe(
    LIMITS.mailsToAddress.limit,
  );
  expect(
    await accepted(12, (index) => member.post('/auth/email', { email: `a${index}@example.com` })),
  ).toBe(LIMITS.mailsOfAccount.limit);
  expect(
    await accepted(40, (index) => api.post('/auth/magic', { email: `b${index}@example.com` })),
  ).toBe(LIMITS.mailsFromNetwork.limit - 7 - 12);
  expect(
    (await api.post('/auth/register', { email: 'late@example.com', password: TEST_PASSWORD }))
      .status,
  ).toBe(200);
});

describe('an unconfirmed account', () => {
  beforeEach(() => member.change({ emailConfirmed: false }));

  test('is mailed a confirmation at sign-up, which opens it with its password', async () => {
    const email = 'ben@example.com';
    const { user } = (await api.post('/auth/register', { email, password: TEST_PASSWORD })).body;
    const { token } = await takeMail(server, email);
    expect((await redeem({ token })).body.code).toBe('unconfirmed_account');
    expect((await redeem({ token, newPassword: 'taking it over now' })).status).toBe(422);
    expect((await redeem({ token, password: 'a guess' })).body.code).toBe('wrong_password');
    expect((await redeem({ token, password: TEST_PASSWORD })).body.user).toMatchObject({
      id: user.id,
      emailConfirmed: true,
    });
  });

  test('is confirmed from a device signed in to it, and from no other', async () => {
    const { token } = await magicMail(member.email);
    const stranger = await server.addMember();
    expect((await stranger.post('/auth/email/confirm', { token })).body.code).toBe('other_account');
    expect((await member.post('/auth/email/confirm', { token })).body).toMatchObject({
      id: member.id,
      emailConfirmed: true,
    });
  });

  test("loses its address to the mailbox's owner, and neither reaches the other", async () => {
    await member.put(`/areas/${DEFAULT_AREAS[0].id}`, {
      name: 'Sleep',
      target: 7,
      weight: 1,
      updatedAt: server.stamp(),
    });
    const { refreshToken } = (await login(member.email)).body;
    const { code } = await magicMail(member.email);
    const { user } = (await redeem({ email: member.email, code, startFresh: true })).body;
    expect(user).toMatchObject({ email: member.email, onboarded: false, hasPassword: false });
    expect((await login(member.email)).status).toBe(401);
    expect((await api.post('/auth/refresh', { refreshToken })).body.user).toMatchObject({
      id: member.id,
      email: null,
      onboarded: true,
    });

    const { token } = await addressMail(member, 'meant@example.com');
    await member.post('/auth/email/confirm', { token });
    expect((await login('meant@example.com')).body.user.id).toBe(member.id);
  });
});

test('an address changes with the password and the new mailbox, and the old one is told', async () => {
  const email = 'moved@example.com';
  expect((await member.post('/auth/email', { email })).body.code).toBe('wrong_password');
  const stale = await magicMail(member.email);
  const { token, code } = await addressMail(member, email, TEST_PASSWORD);
  expect((await member.get('/me')).body.email).toBe(member.email);
  expect((await redeem({ token })).body.code).toBe('unconfirmed_account');
  expect((await member.post('/auth/email/confirm', { email, code })).body.email).toBe(email);
  expect((await takeMail(server, member.email)).subject).toContain('changed');
  expect((await redeem({ token: stale.token })).body.code).toBe('dead_link');
  expect((await login(member.email)).status).toBe(401);
});

test("a confirmed address can't be moved to another account", async () => {
  const other = await server.addMember();
  const { token } = await addressMail(member, other.email, TEST_PASSWORD);
  expect((await member.post('/auth/email/confirm', { token })).body.code).toBe('email_taken');
  expect((await login(other.email)).body.user.id).toBe(other.id);
});
