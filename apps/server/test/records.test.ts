import { operations } from '@habit/contract/operations/index';
import { DAY_MS, DEFAULT_AREAS, HOUR_MS } from '@habit/core';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { allRoutes } from '../src/routes';
import { generateHistory, pushAll } from '../testing/history';
import { serverForFile } from './support';

const server = await serverForFile();
const areaId = DEFAULT_AREAS[0].id;
const area = (fields) => ({
  name: 'Sleep',
  target: 7,
  weight: 1,
  updatedAt: server.stamp(),
  ...fields,
});
const checkIn = (fields) => ({
  mood: 3,
  scores: [{ areaId, score: 5, target: 10, weight: 1 }],
  updatedAt: server.stamp(),
  ...fields,
});
let member;

beforeEach(async () => {
  server.setClock('2027-01-06T20:00:00Z');
  member = await server.addMember();
});

test('the server has exactly the routes of the contract', () => {
  expect(new Set(allRoutes(server.context).map(({ operation }) => operation))).toEqual(
    new Set(Object.values(operations)),
  );
});

test('the server computes the score and answers with the record that it lists', async () => {
  const scores = [
    { areaId, score: 5, target: 10, weight: 1 },
    { areaId: randomUUID(), score: 5, target: 5, weight: 3 },
  ];
  const { body } = await member.put(
    '/checkins/2027-01-06',
    checkIn({ scores, overallScore: 1, wins: ['{"a", b}\\'] }),
  );
  expect(body).toMatchObject({ date: '2027-01-06', overallScore: 87.5, wins: ['{"a", b}\\'] });
  expect((await member.get('/checkins')).body).toEqual({ items: [body], nextCursor: null });
});

test('a write that arrives late loses, and a deleted record leaves the list', async () => {
  await member.put(`/areas/${areaId}`, area({ name: 'Later' }));
  const late = await member.put(
    `/areas/${areaId}`,
    area({ name: 'Earlier', updatedAt: server.stamp(-HOUR_MS) }),
  );
  expect(late.body).toMatchObject({ name: 'Later', isDefault: true });
  await member.put(`/areas/${areaId}`, area({ deletedAt: server.stamp() }));
  expect((await member.get('/areas')).body.items).toEqual([]);
});

test('a check-in is judged by its stamp, not by its arrival', async () => {
  expect(
    (await member.put('/checkins/2026-12-01', checkIn({ updatedAt: '2026-12-02T09:00:00Z' })))
      .status,
  ).toBe(200);
  expect((await member.put('/checkins/2027-01-03', checkIn())).body.code).toBe('date_closed');
  expect((await member.put('/checkins/2027-01-08', checkIn())).body.code).toBe('date_closed');
  expect(
    (await member.put('/checkins/2027-01-06', checkIn({ updatedAt: server.stamp(HOUR_MS) }))).body
      .code,
  ).toBe('stamp_ahead');
});

test('a check-in replaced unseen is kept once; one that was seen is not', async () => {
  const save = (record) =>
    member.post('/sync/push', {
      writes: [{ kind: 'checkIns', record: { ...record, id: '2027-01-06' } }],
    });
  const phone = checkIn({ wins: ['ran'], version: 'phone', updatedAt: server.stamp(-HOUR_MS) });
  await save(checkIn({ version: 'tablet' }));
  await save(phone);
  await save(
    checkIn({ mood: 5, version: 'edit', seenVersions: ['tablet'], updatedAt: server.stamp(1) }),
  );
  const { nextCursor } = (await member.post('/sync/pull', {})).body;
  await save(phone);
  expect((await member.get('/replaced-checkins')).body.items).toMatchObject([{ wins: ['ran'] }]);
  expect((await member.post('/sync/pull', { cursor: nextCursor })).body.items).toEqual([]);
});

test.each([
  ['areas', area],
  ['rules', () => ({ text: 'Walk', updatedAt: server.stamp() })],
])(
  'the free limit of %s holds under concurrent requests, and Pro lifts it',
  async (kind, record) => {
    const answers = await Promise.all(
      Array.from({ length: 25 }, () => member.put(`/${kind}/${randomUUID()}`, record())),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(200),
      ...Array(15).fill(403),
    ]);
    expect((await member.get(`/${kind}`)).body.items).toHaveLength(10);
    await member.change({ proExpiresAt: server.stamp(DAY_MS) });
    expect((await member.put(`/${kind}/${randomUUID()}`, record())).status).toBe(200);
  },
);

test('a push has a result for each write, and archives what is over the limit', async () => {
  const writes = Array.from({ length: 12 }, (_, index) => ({
    kind: 'areas',
    record: area({ id: randomUUID(), weight: index === 0 ? 9 : 1 }),
  }));
  const { results } = (await member.post('/sync/push', { writes })).body;
  expect(results[0].refusal.fields).toHaveProperty('weight');
  expect(results[10].record.archived).toBe(false);
  expect(results[11].record).toMatchObject({ archived: true, archivedOverLimit: true });
  expect((await member.post('/sync/push', { writes })).body.results).toEqual(results);
});

test('a first pull starts with what Home needs, and its pages bring everything', async () => {
  const writes = generateHistory({ until: '2027-01-06', days: 900 });
  await pushAll(member, writes);
  let page = (await member.post('/sync/pull', {})).body;
  const seen = new Set(page.items.map(({ record }) => record.id));
  expect([seen.has('2027-01-06'), seen.has(areaId), page.hasMore]).toEqual([true, true, true]);
  while (page.hasMore) {
    page = (await member.post('/sync/pull', { cursor: page.nextCursor })).body;
    for (const { record } of page.items) seen.add(record.id);
  }
  expect(seen).toEqual(new Set(writes.map(({ record }) => record.id)));
});

test('lists are paged, newest first', async () => {
  await pushAll(member, generateHistory({ until: '2027-01-06', days: 201, tasks: 0 }));
  const first = (await member.get('/checkins')).body;
  expect(first.items[0].date).toBe('2027-01-06');
  expect((await member.get(`/checkins?cursor=${first.nextCursor}`)).body).toMatchObject({
    items: [{ date: '2026-06-20' }],
    nextCursor: null,
  });
  expect((await member.get('/areas?cursor=nonsense')).status).toBe(422);
});

test('the profile keeps the fields that a change leaves out', async () => {
  await member.put('/me', { reminderTime: '20:30', updatedAt: server.stamp() });
  const { body } = await member.put('/me', {
    displayName: ' Ann ',
    timezone: 'Asia/Tokyo',
    updatedAt: server.stamp(1),
  });
  expect(body).toMatchObject({
    id: member.id,
    displayName: 'Ann',
    reminderTime: '20:30',
    timezone: 'Asia/Tokyo',
  });
  expect(body).not.toHaveProperty('passwordHash');
});

test.each([
  ['malformed', 400, 'application/json', '{"name":'],
  ['malformed', 415, 'text/plain', '{}'],
  ['too_large', 413, 'application/json', JSON.stringify({ name: 'a'.repeat(3_000_000) })],
  ['invalid', 422, 'application/json', JSON.stringify(area({ name: 'a\0' }))],
])('a %s body gets %i and stores nothing', async (code, status, type, body) => {
  const headers = { 'content-type': type, authorization: `Bearer ${await member.accessToken()}` };
  const response = await fetch(`${server.address}/api/areas/${areaId}`, {
    method: 'PUT',
    headers,
    body,
  });
  expect([response.status, (await response.json()).code]).toEqual([status, code]);
  expect((await member.get('/areas')).body.items).toEqual([]);
});
