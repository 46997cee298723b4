import { DAY_MS, HOUR_MS, PRO_LIMITS } from '@habit/core';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { pushAll } from '../testing/history';
import { serverForFile } from './support';

const server = await serverForFile();
const EXPIRY = '2027-01-07T20:00:00.000Z';
const TIERS = { free: null, pro: EXPIRY, lapsed: '2027-01-06T10:00:00.000Z' };
const FIELDS = {
  areas: (label) => ({ name: label, target: 7, weight: 1 }),
  rules: (label) => ({ text: label }),
  affirmations: (label) => ({ text: label }),
};
const PUT_AWAY = { areas: { archived: true }, rules: { active: false } };

const memberOn = (tier) => server.addMember({ proExpiresAt: TIERS[tier] });
const drafts = (kind, count) =>
  Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    ...FIELDS[kind](`Number ${index}`),
    createdAt: server.stamp(index - HOUR_MS),
    updatedAt: server.stamp(index - HOUR_MS),
  }));
const put = (member, kind, record, changes) =>
  member.put(`/${kind}/${record.id}`, { ...record, updatedAt: server.stamp(), ...changes });
const push = async (member, kind, record) =>
  (await member.post('/sync/push', { writes: [{ kind, record }] })).body.results[0];
const listed = async (member, kind) => (await member.get(`/${kind}`)).body.items;
const isActive = (record) => record.active ?? !record.archived;

async function stocked(tier, kind, count) {
  const member = await memberOn(tier);
  const records = drafts(kind, count);
  await pushAll(
    member,
    records.map((record) => ({ kind, record })),
  );
  return { member, records };
}

beforeEach(() => server.setClock('2027-01-06T20:00:00Z'));

describe.each(['areas', 'rules'])('%s', (kind) => {
  test.each([
    ['free', 10],
    ['lapsed', 10],
    ['pro', 16],
  ])('of 16 sent at once, a %s member gets %d', async (tier, allowed) => {
    const member = await memberOn(tier);
    const answers = await Promise.all(drafts(kind, 16).map((each) => put(member, kind, each)));
    expect(answers.filter(({ status }) => status !== 200)).toMatchObject(
      Array(16 - allowed).fill({ status: 403, body: { code: 'needs_pro' } }),
    );
    expect(await listed(member, kind)).toHaveLength(allowed);
  });

  test('devices that sync over the free limit at once lose nothing', async () => {
    const { member } = await stocked('free', kind, 9);
    await Promise.all(drafts(kind, 4).map((record) => push(member, kind, record)));
    const records = await listed(member, kind);
    expect(records.filter(isActive)).toHaveLength(10);
    expect(records.filter(({ archivedOverLimit }) => archivedOverLimit)).toHaveLength(3);
  });

  test("Pro's ceiling holds, and is not a reason to buy", async () => {
    const { member } = await stocked('pro', kind, PRO_LIMITS[kind] - 1);
    const answers = await Promise.all(drafts(kind, 3).map((each) => put(member, kind, each)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  test('from the moment of expiry, all but the ten oldest are read-only until some are archived', async () => {
    const { member, records } = await stocked('pro', kind, 12);
    const rename = async (index) =>
      (await put(member, kind, records[index], FIELDS[kind](randomUUID().slice(0, 8)))).status;
    expect(await rename(11)).toBe(200);
    server.setClock(EXPIRY);
    expect([await rename(9), await rename(10), await rename(11)]).toEqual([200, 403, 403]);
    expect((await listed(member, kind)).filter(isActive)).toHaveLength(12);

    await put(member, kind, records[0], PUT_AWAY[kind]);
    expect([await rename(10), await rename(11)]).toEqual([200, 403]);
    expect((await put(member, kind, records[0])).status).toBe(403);
    expect((await put(member, kind, records[11], { deletedAt: server.stamp() })).status).toBe(200);
  });

  test('a read-only one does not become one of the oldest by claiming an earlier creation', async () => {
    const { member, records } = await stocked('pro', kind, 11);
    server.setClock(EXPIRY);
    const newest = { ...records[10], createdAt: '2020-01-01T00:00:00.000Z' };
    expect((await put(member, kind, newest)).body.createdAt).toBe(records[10].createdAt);
    expect((await put(member, kind, newest, FIELDS[kind]('Renamed'))).status).toBe(403);
    expect((await put(member, kind, records[9], FIELDS[kind]('Renamed'))).status).toBe(200);
  });

  test('one made offline before the lapse syncs for 30 days, and is then kept as archived', async () => {
    const { member } = await stocked('pro', kind, 10);
    const [inTime, tooLate] = drafts(kind, 2);
    server.setClock(Date.parse(EXPIRY) + 30 * DAY_MS - HOUR_MS);
    expect(isActive((await push(member, kind, inTime)).record)).toBe(true);
    server.setClock(Date.parse(EXPIRY) + 30 * DAY_MS);
    expect((await push(member, kind, tooLate)).record.archivedOverLimit).toBe(true);
  });
});

test('a read-only area is still reordered and scored', async () => {
  const { member, records } = await stocked('pro', 'areas', 11);
  server.setClock(EXPIRY);
  const moved = { ...records[10], order: 5, orderedAt: server.stamp() };
  expect((await push(member, 'areas', moved)).record).toMatchObject({ order: 5, archived: false });
  const scores = records.map(({ id }) => ({ areaId: id, score: 7, target: 7, weight: 1 }));
  const checkIn = { mood: 3, scores, updatedAt: server.stamp() };
  expect((await member.put('/checkins/2027-01-07', checkIn)).body.scores).toHaveLength(11);
});

test.each([
  ['free', 403],
  ['lapsed', 403],
  ['pro', 200],
])('affirmations and reports answer a %s member with %d', async (tier, expected) => {
  const member = await memberOn(tier);
  const answers = await Promise.all([
    ...drafts('affirmations', 3).map((each) => put(member, 'affirmations', each)),
    member.get('/reports'),
  ]);
  expect(answers.map(({ status }) => status)).toEqual(Array(4).fill(expected));
  const generated = await member.post('/reports/generate', { period: 'week' });
  expect(generated.body.code).toBe(tier === 'pro' ? 'not_enough_data' : 'needs_pro');
});

test('after a lapse, affirmations are kept and can be deleted, and only earlier writes sync', async () => {
  const { member, records } = await stocked('pro', 'affirmations', 2);
  const [inTime, tooLate] = drafts('affirmations', 2);
  server.setClock(EXPIRY);
  expect((await put(member, 'affirmations', records[0], { text: 'New' })).status).toBe(403);
  await put(member, 'affirmations', records[1], { deletedAt: server.stamp() });
  await push(member, 'affirmations', inTime);
  server.setClock(Date.parse(EXPIRY) + 30 * DAY_MS);
  expect((await push(member, 'affirmations', tooLate)).refusal.code).toBe('needs_pro');
  expect(new Set((await listed(member, 'affirmations')).map(({ id }) => id))).toEqual(
    new Set([records[0].id, inTime.id]),
  );
});
