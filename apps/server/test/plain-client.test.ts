import { DEFAULT_AREAS, MINUTE_MS } from '@habit/core';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { serverForFile } from './support';

const server = await serverForFile();
const TODAY = '2027-01-06';
const areaId = DEFAULT_AREAS[0].id;
const sleep = { name: 'Sleep', target: 7, weight: 1 };
const answers = { mood: 3, scores: [{ areaId, score: 5, target: 10, weight: 1 }] };
let member;

beforeEach(async () => {
  server.setClock(`${TODAY}T20:00:00Z`);
  member = await server.addMember();
});

/** A write from the app, a minute ago unless it says otherwise. */
async function synced(kind, fields) {
  const record = { updatedAt: server.stamp(-MINUTE_MS), ...fields };
  return (await member.post('/sync/push', { writes: [{ kind, record }] })).body.results[0].record;
}

async function put(path, fields) {
  return (await member.put(path, { ...fields, updatedAt: server.stamp() })).body;
}

async function readAndChange(path, changes) {
  const [record] = (await member.get(path)).body.items;
  return put(`${path}/${record.id}`, { ...record, ...changes });
}

test('a default area that is read and sent back changed takes every change', async () => {
  await synced('areas', { ...sleep, id: areaId, order: 3, provisional: true });
  expect(await readAndChange('/areas', { name: 'Rest', order: 1 })).toMatchObject({
    name: 'Rest',
    order: 1,
    provisional: false,
  });
});

test('an area sent back with its order unchanged gives way to a move made offline', async () => {
  const area = await synced('areas', { ...sleep, id: areaId, order: 3 });
  await readAndChange('/areas', { target: 9 });
  expect(
    await synced('areas', { ...area, order: 0, orderedAt: server.stamp(-1000) }),
  ).toMatchObject({ target: 9, order: 0 });
});

test('an untouched task can be ticked by sending its row back', async () => {
  const id = `${TODAY}_${randomUUID()}`;
  await synced('taskCompletions', { id, done: false, provisional: true });
  expect((await readAndChange('/task-completions', { done: true })).done).toBe(true);
});

test.each([
  ['areas', { ...sleep, archived: true }, { archived: false }],
  ['rules', { text: 'Walk', active: false }, { active: true }],
])('restored %s are no longer marked as over the limit', async (kind, fields, restored) => {
  await synced(kind, { ...fields, id: randomUUID(), archivedOverLimit: true });
  expect((await readAndChange(`/${kind}`, restored)).archivedOverLimit).toBe(false);
});

test('a check-in sent back changed is a new save, which a device that missed it cannot lose', async () => {
  const first = await synced('checkIns', { ...answers, id: TODAY, version: 'phone' });
  expect((await member.put(`/checkins/${TODAY}`, first)).body).toEqual(first);
  await readAndChange('/checkins', { wins: ['ran'] });
  expect((await member.get('/replaced-checkins')).body.items).toEqual([]);

  const offline = { version: 'phone-2', seenVersions: ['phone'], updatedAt: server.stamp(1000) };
  await synced('checkIns', { ...answers, ...offline, id: TODAY, mood: 1 });
  expect((await member.get('/replaced-checkins')).body.items).toMatchObject([{ wins: ['ran'] }]);
});

test.each([
  ['areas', sleep, { emoji: '😴', order: 4 }],
  ['tasks', { title: 'Run', recurrence: 'daily' }, { startDate: '2026-05-01' }],
  ['goals', { title: 'Run' }, { imagePath: `images/${randomUUID()}` }],
])('a minimal write to %s keeps what was set in the app', async (kind, minimal, chosen) => {
  const id = randomUUID();
  await synced(kind, { ...minimal, ...chosen, id });
  expect(await put(`/${kind}/${id}`, minimal)).toMatchObject(chosen);
  expect((await member.put(`/${kind}/nonsense`, minimal)).status).toBe(422);
});

test.each([
  [`/areas/${areaId}`, sleep],
  [`/checkins/${TODAY}`, answers],
])('a write to %s without its stamp is told of that alone', async (path, body) => {
  expect((await member.put(path, body)).body.fields).toEqual({ updatedAt: 'Fill this in' });
});
