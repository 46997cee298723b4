import { DAY_MS, DEFAULT_AREAS, draftFrom, HOUR_MS, toStamp } from '@habit/core';
import { generateHistory, pushAll } from '@habit/server/testing/history';
import { startTestServer } from '@habit/server/testing/test-server';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { retried } from '../../apps/mobile/data/store/entry';
import { openRecordStore } from '../../apps/mobile/data/store/record-store';
import { liveRecord, unsentEntries } from '../../apps/mobile/data/store/selectors';
import { NewerFormatError } from '../../apps/mobile/data/stored-value';
import { syncOnce } from '../../apps/mobile/data/sync/sync-pass';
import { saveCheckIn } from '../../apps/mobile/features/check-in/save-check-in';
import { likelyDays, reDate } from '../../apps/mobile/features/sync/re-date';
import { backUp } from './backup';
import { Disk } from './disk';

vi.mock('@/data/new-id', () => ({ newId: () => randomUUID() }));

const TODAY = '2027-01-06';
const AREA = DEFAULT_AREAS[0].id;
let server, member, now;

beforeAll(async () => {
  vi.stubEnv('TZ', 'UTC');
  server = await startTestServer();
});
beforeEach(async () => {
  now = Date.parse(`${TODAY}T20:00:00Z`);
  server.context.now = () => now;
  member = await server.addMember();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop());

const listed = async (path) => (await member.get(path)).body.items;

async function openDevice({ skew = 0, disk = new Disk() } = {}) {
  const device = { skew, disk, afterPull: () => {} };
  const store = await openRecordStore(disk.open(), member.id, () => now + device.skew);
  const api = {
    pull: async (cursor) =>
      (await member.post('/sync/pull', { cursor }).finally(device.afterPull)).body,
    push: async (writes) => (await member.post('/sync/push', { writes })).body.results,
  };
  return Object.assign(device, {
    store,
    sync: () => syncOnce(store, api),
    unsent: () => unsentEntries(store.state.getState()),
    name: (name) => store.write({ kind: 'triggers', id: AREA, fields: { name } }),
    checkIn: (date, win) =>
      saveCheckIn(
        store,
        date,
        { ...draftFrom(undefined), scores: { [AREA]: 7 }, mood: 3, wins: [win] },
        { areas: [{ areaId: AREA, target: 7, weight: 1 }], tasks: [] },
      ),
  });
}

test('an app that is suspended while it waits for an answer keeps its stamps right', async () => {
  const phone = await openDevice({ skew: 3 * HOUR_MS });
  const madeAt = toStamp(now);
  await phone.name('Made at 20:00');
  phone.afterPull = vi.fn().mockImplementationOnce(() => (now += 8 * HOUR_MS));
  await phone.sync();
  expect(await listed('/triggers')).toMatchObject([{ updatedAt: madeAt }]);
});

test('a write is stored although the clock jumped a year ahead and back before it was sent', async () => {
  const phone = await openDevice({ skew: 365 * DAY_MS });
  await phone.name('First');
  phone.skew = 0;
  await phone.name('Second');
  await phone.sync();
  expect(await listed('/triggers')).toMatchObject([{ name: 'Second', updatedAt: toStamp(now) }]);
});

test('a write refused as too far ahead goes through when it is tried again', async () => {
  const phone = await openDevice();
  await phone.name('Ahead');
  phone.afterPull = vi.fn().mockImplementationOnce(() => {
    server.context.now = () => now - HOUR_MS;
  });
  await phone.sync();
  expect(phone.unsent()).toMatchObject([{ unsent: { refusal: { code: 'stamp_ahead' } } }]);
  await phone.store.changeEntries([{ kind: 'triggers', id: AREA, change: retried }]);
  await phone.sync();
  expect(await listed('/triggers')).toMatchObject([{ name: 'Ahead' }]);
});

test('a check-in keeps its date if the clock went wrong only after it was saved', async () => {
  const phone = await openDevice();
  await phone.checkIn(TODAY, 'On time');
  now += 10 * DAY_MS;
  phone.skew = -5 * DAY_MS;
  await phone.sync();
  const [{ record }] = phone.unsent();
  expect(likelyDays(record)).toContainEqual({ date: TODAY, why: 'own' });
  await reDate(phone.store, record, TODAY);
  await phone.sync();
  expect(await listed('/checkins')).toMatchObject([{ date: TODAY, wins: ['On time'] }]);
});

test.each([true, false])(
  "re-dating never overwrites another day's check-in (heard of: %s)",
  async (heardOf) => {
    const [phone, tablet] = [await openDevice({ skew: 4 * DAY_MS }), await openDevice()];
    await phone.checkIn('2027-01-10', 'Wrong date');
    await phone.sync();
    await tablet.checkIn(TODAY, 'Right date');
    await tablet.sync();
    now += HOUR_MS;
    if (heardOf) await phone.sync();
    await reDate(phone.store, phone.unsent()[0].record, TODAY);
    await phone.sync();
    expect(phone.unsent()).toEqual([]);
    expect(await listed('/checkins')).toMatchObject([{ wins: ['Right date'] }]);
    expect(await listed('/replaced-checkins')).toMatchObject([{ wins: ['Wrong date'] }]);
  },
);

test('a check-in that lost is still kept if the server is restored before the next pull', async () => {
  const [phone, tablet] = [await openDevice(), await openDevice()];
  await phone.checkIn(TODAY, 'Earlier');
  now += HOUR_MS;
  await tablet.checkIn(TODAY, 'Later');
  await tablet.sync();
  const restore = await backUp(server, member.id);
  phone.afterPull = vi.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('Lost'));
  await expect(phone.sync()).rejects.toThrow('Lost');
  await restore();
  await phone.sync();
  expect(await listed('/replaced-checkins')).toMatchObject([{ wins: ['Earlier'] }]);
});

test('a restore that nobody announced is noticed by a device that is ahead of the server', async () => {
  const phone = await openDevice();
  await phone.sync();
  const [epoch] = (await phone.store.readPosition()).cursor.split(':');
  const restore = await backUp(server, member.id);
  await phone.name('After the backup');
  await phone.sync();
  await restore();
  await member.change({ epoch });
  await phone.sync();
  expect(await listed('/triggers')).toMatchObject([{ name: 'After the backup' }]);
});

test('years of history come page by page, and go back in batches to a server that lost them', async () => {
  const restore = await backUp(server, member.id);
  const history = generateHistory({ until: TODAY, days: 1100, areas: 1, rules: 0, tasks: 1 });
  await pushAll(member, history);
  const phone = await openDevice();
  await phone.sync();
  await restore();
  await phone.sync();
  const tablet = await openDevice();
  await tablet.sync();
  const { buckets } = tablet.store.state.getState();
  expect(Object.values(buckets).flatMap(Object.keys)).toHaveLength(history.length);
  expect(buckets).toEqual(phone.store.state.getState().buckets);
});

test.each(['', '{"version":1,"value":{"a":null}}', '[1]', 'null'])(
  'a value that turns into %j while the app is open loses no unsent write',
  async (damaged) => {
    const phone = await openDevice();
    await phone.checkIn('2027-01-05', 'Before');
    const key = `user/${member.id}/records/checkIns/2027-01`;
    phone.disk.values.set(key, damaged);
    await phone.checkIn(TODAY, 'After');
    await phone.sync();
    expect(await listed('/checkins')).toHaveLength(2);
    expect(phone.disk.values.get(`${key}#unreadable`)).toBe(damaged);
    expect(phone.store.state.getState().unreadable).toEqual(['records/checkIns/2027-01']);
  },
);

test('the app opens with a damaged value on a full disk, and a refused draft goes with the next', async () => {
  vi.spyOn(console, 'warn').mockReturnValue();
  const { disk, name } = await openDevice();
  await name('Kept');
  disk.values.set(`user/${member.id}/drafts`, '{');
  disk.full = true;
  const { store } = await openDevice({ disk });
  expect(liveRecord(store.state.getState(), 'triggers', AREA).name).toBe('Kept');
  await expect(store.drafts.put(TODAY, draftFrom(undefined))).rejects.toThrow('full');
  disk.full = false;
  await store.drafts.put('2027-01-05', draftFrom(undefined));
  const { drafts } = (await openDevice({ disk })).store;
  expect(Object.keys(drafts.state.getState()).sort()).toEqual(['2027-01-05', TODAY]);
});

test('what a newer release has stored is left alone', async () => {
  const phone = await openDevice();
  const [key, newer] = [`user/${member.id}/records/triggers`, '{"version":999,"value":{}}'];
  phone.disk.values.set(key, newer);
  await expect(phone.name('Old tab')).rejects.toThrow(NewerFormatError);
  expect(phone.disk.values.get(key)).toBe(newer);
});
