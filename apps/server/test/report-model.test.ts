import { MINUTE_MS } from '@habit/core';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { claimReport, enqueue, settle } from '../src/reports/queue';
import { startServer } from '../src/server';
import { apiClient } from '../testing/api-client';
import { startFakeModel, wellWritten } from '../testing/fake-model';
import { generateHistory, pushAll } from '../testing/history';
import { serverForFile } from './support';

const model = await startFakeModel();
afterAll(model.stop);
const server = await serverForFile({ ...model.settings, MODEL_API_KEY: 'key' });
const { context } = server;
const THIS_WEEK = { period: 'week', periodStart: '2027-01-04' };
const NEVER = new Promise(() => {});
const PATIENT = { timeout: 30_000 };
const idle = (each = server) => each.context.reportWorker.wake();
const latest = async () => (await member.get('/reports')).body.items[0];
const makePending = () =>
  enqueue(context.db, context.now(), { ...THIS_WEEK, userId: member.id, final: false }, 'member');
let member;

async function generated() {
  await member.post('/reports/generate', THIS_WEEK);
  await idle();
  return latest();
}

/** Another server on the same database, with the member's client for it. */
async function anotherServer(settings) {
  const other = await startServer({
    ...context,
    config: { ...context.config, ...settings },
    webDir: context.config.DATA_DIR,
  });
  let stopped;
  const stop = () => (stopped ??= other.stop());
  onTestFinished(stop);
  const headers = async () => ({ authorization: `Bearer ${await member.accessToken()}` });
  return { ...other, stop, client: apiClient(other.address, headers) };
}

beforeEach(async () => {
  server.setClock('2027-01-09T20:00:00Z');
  await idle();
  Object.assign(model, { requests: [], reply: wellWritten });
  member = await server.addMember({ proExpiresAt: '2027-01-10T00:00:00.000Z' });
  await pushAll(member, generateHistory({ until: '2027-01-09', days: 14 }));
  await member.put('/model-consent', { agreed: true });
});

test('the model writes from the findings alone, and the report names it', async () => {
  expect(await generated()).toMatchObject({
    status: 'ready',
    model: 'fake-model',
    summary: expect.stringMatching(/^Well done. You checked in on 6 of 6 days/),
  });
  expect(model.requests).toMatchObject([
    {
      path: '/v1/chat/completions',
      authorization: 'Bearer key',
      model: 'fake-model',
      response_format: { type: 'json_schema' },
    },
  ]);
  const { items } = (await member.get('/checkins')).body;
  const notes = items.flatMap(({ wins, mistakes }) => [...wins, ...mistakes]);
  for (const secret of [member.id, member.email, ...notes])
    expect(JSON.stringify(model.requests)).not.toContain(secret);
});

test('nothing goes to a model that the member has not agreed to', async () => {
  const other = await anotherServer({ MODEL_NAME: 'another' });
  expect((await other.client.get('/model-consent')).body).toEqual({
    model: 'another',
    agreed: false,
  });
  await makePending();
  await member.put('/model-consent', { agreed: false });
  await idle();
  await expect.poll(latest, PATIENT).toMatchObject({ status: 'ready', model: null });
  expect(model.requests).toEqual([]);
});

test.each([
  ['400', () => 400],
  ['503', () => 503],
  ['cut-off JSON', (findings) => wellWritten(findings).slice(0, -20)],
  ['four focus items', (findings) => wellWritten({ ...findings, focus: ['a', 'b', 'c', 'd'] })],
  ['an invented number', (findings) => wellWritten({ ...findings, focus: ['Sleep 1234 hours'] })],
  ['a claim with no number', (findings) => wellWritten({ ...findings, strengths: ['You shine'] })],
  ['unstorable text', (findings) => wellWritten({ ...findings, focus: ['Rest\0'] })],
])('after %s the report has failed, and a retry writes it', async (_, reply) => {
  model.reply = reply;
  const { id, ...failed } = await generated();
  expect(failed).toMatchObject({ status: 'failed', summary: '' });
  expect(server.logLines.join()).not.toMatch(/checked in|Sleep/);
  model.reply = wellWritten;
  expect(await generated()).toMatchObject({ id, status: 'ready' });
});

test('a slow model leaves the report pending, and one past the deadline fails it', async () => {
  const hasty = await anotherServer({ MODEL_TIMEOUT: 0.2 });
  model.reply = () => NEVER;
  await hasty.client.post('/reports/generate', THIS_WEEK);
  await idle(hasty);
  expect((await latest()).status).toBe('failed');

  let answer;
  model.reply = (findings) => new Promise((done) => (answer = () => done(wellWritten(findings))));
  expect((await member.post('/reports/generate', THIS_WEEK)).body.status).toBe('pending');
  await expect.poll(() => answer, PATIENT).toBeDefined();
  expect((await latest()).status).toBe('pending');
  answer();
  await idle();
  expect((await latest()).status).toBe('ready');
});

test('a pending report survives a restart', async () => {
  const first = await anotherServer();
  model.reply = () => NEVER;
  await first.client.post('/reports/generate', THIS_WEEK);
  await expect.poll(() => model.requests, PATIENT).toHaveLength(1);
  await first.stop();
  expect((await latest()).status).toBe('pending');
  model.reply = wellWritten;
  await anotherServer();
  await expect.poll(latest, PATIENT).toMatchObject({ status: 'ready' });
});

test("a crashed server's report is taken over once its claim runs out, and its late result is dropped", async () => {
  await makePending();
  const abandoned = await claimReport(context);
  await idle();
  expect(model.requests).toEqual([]);
  server.setClock(context.now() + 3 * MINUTE_MS);
  await idle();
  await settle(context, abandoned, { status: 'failed' });
  expect((await latest()).status).toBe('ready');
});

test('a report that keeps ending its server is given up', async () => {
  await makePending();
  for (let crash = 0; crash < 3; crash++) {
    await claimReport(context);
    server.setClock(context.now() + 3 * MINUTE_MS);
  }
  await idle();
  expect((await latest()).status).toBe('failed');
});

test('three servers run a requested report once, and an automatic one once', async () => {
  const servers = [await anotherServer(), await anotherServer(), await anotherServer()];
  await Promise.all(servers.map(({ client }) => client.post('/reports/generate', THIS_WEEK)));
  await Promise.all(servers.map(idle));
  expect(model.requests).toHaveLength(1);

  await member.change({ proExpiresAt: '2027-01-13T00:00:00.000Z' });
  server.setClock('2027-01-12T00:00:00Z');
  await Promise.all(servers.map(idle));
  expect(await latest()).toMatchObject({ status: 'ready', final: true });
  expect(model.requests).toHaveLength(2);
});
