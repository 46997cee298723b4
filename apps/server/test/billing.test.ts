import { DAY_MS } from '@habit/core';
import { writeSandboxReceipt } from '@habit/core/sandbox-receipt';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { readConfig } from '../src/config';
import { serverForFile } from './support';

const server = await serverForFile();
const deployed = await serverForFile({
  PUBLIC_URL: 'https://habits.example.com',
  SMTP_URL: 'smtp://mail.invalid',
  OPERATOR_NAME: 'Smith & <b>Sons</b>',
  OPERATOR_CONTACT: 'help@example.com',
  TERMS_URL: 'https://example.com/terms',
});
const receiptFor = (planId, boughtAt = '2027-01-31T10:00:00.000Z') =>
  writeSandboxReceipt({ id: randomUUID(), planId, boughtAt });
const redeem = (member, receipt) => member.post('/billing/receipts', { receipt });
let member;

beforeEach(async () => {
  server.setClock('2027-01-31T10:00:00Z');
  member = await server.addMember();
});

test('a receipt gives Pro for its plan, and sending it again never extends it', async () => {
  const receipt = receiptFor('monthly');
  const proExpiresAt = '2027-02-28T10:00:00.000Z';
  const answers = await Promise.all([1, 2, 3, 4].map(() => redeem(member, receipt)));
  for (const { body } of answers) expect(body).toMatchObject({ isPro: true, proExpiresAt });
  server.setClock(proExpiresAt);
  expect((await redeem(member, receipt)).body).toMatchObject({ isPro: false, proExpiresAt });
});

test('a shorter plan never cuts a longer one short', async () => {
  await redeem(member, receiptFor('annual'));
  expect((await redeem(member, receiptFor('monthly'))).body.proExpiresAt).toBe(
    '2028-01-31T10:00:00.000Z',
  );
});

test('a receipt dated ahead counts from now, once', async () => {
  const receipt = receiptFor('monthly', server.stamp(400 * DAY_MS));
  const { proExpiresAt } = (await redeem(member, receipt)).body;
  expect(proExpiresAt).toMatch(/^2027-02-28/);
  server.setClock('2027-02-20T10:00:00Z');
  expect((await redeem(member, receipt)).body.proExpiresAt).toBe(proExpiresAt);
});

test('of accounts that send one receipt at once, one gets Pro', async () => {
  const receipt = receiptFor('annual');
  const members = [member, await server.addMember(), await server.addMember()];
  const answers = await Promise.all(members.map((each) => redeem(each, receipt)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  const users = await Promise.all(members.map((each) => each.get('/me')));
  expect(users.filter(({ body }) => body.isPro)).toHaveLength(1);
});

test('a bad receipt, or saying so, gives no Pro', async () => {
  for (const receipt of ['', 'paid', 7, receiptFor('forever'), receiptFor('annual', 'soon')])
    expect((await redeem(member, receipt)).status).toBe(422);
  const claim = { isPro: true, proExpiresAt: server.stamp(DAY_MS), updatedAt: server.stamp() };
  expect((await member.put('/me', claim)).body).toMatchObject({ isPro: false, proExpiresAt: null });
});

test('a deployed server sells nothing and refuses sandbox receipts', async () => {
  const visitor = await deployed.addMember();
  expect((await member.get('/billing')).body).toEqual({ store: 'sandbox' });
  expect((await visitor.get('/billing')).body).toEqual({ store: null });
  expect(await redeem(visitor, receiptFor('annual', deployed.stamp()))).toMatchObject({
    status: 422,
    body: { code: 'purchases_unavailable' },
  });
  expect((await visitor.get('/me')).body.isPro).toBe(false);
});

test("the legal pages show the operator's settings as text", async () => {
  const privacy = await (await fetch(`${deployed.address}/privacy`)).text();
  expect(privacy).toContain('Smith &amp; &lt;b&gt;Sons&lt;/b&gt;');
  expect(privacy).toContain('Contact: help@example.com');
  const terms = await fetch(`${deployed.address}/terms`, { redirect: 'manual' });
  expect(terms.headers.get('location')).toBe('https://example.com/terms');
  expect(await (await fetch(`${server.address}/terms`)).text()).toContain('<h1>Terms</h1>');
});

test("the model's address is taken as people write it, and a fault is named", () => {
  const read = (MODEL_URL) => readConfig({ MODEL_URL, MODEL_NAME: 'small' }).MODEL_URL;
  for (const path of ['', '/', '/v1', '/v1/', '/v1/chat/completions'])
    expect(read(`http://model.invalid:8000${path}`)).toBe('http://model.invalid:8000/v1');
  expect(() => read('model.invalid:8000')).toThrow('MODEL_URL must look like');
  expect(() => read('http://me:secret@model.invalid')).toThrow('use MODEL_API_KEY');
  expect(() => readConfig({ MODEL_URL: 'http://model.invalid' })).toThrow('MODEL_NAME is needed');
});
