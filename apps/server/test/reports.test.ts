import { addDays } from '@habit/core';
import { reports } from '@habit/db/schema/reports';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { generateHistory, pushAll } from '../testing/history';
import { serverForFile } from './support';

const server = await serverForFile();
const generate = (member, period = 'week', periodStart) =>
  member.post('/reports/generate', { period, periodStart });
const listed = async (member) => (await member.get('/reports')).body.items;

async function memberWith(shape, fields) {
  const member = await server.addMember({ proExpiresAt: '2030-01-01T00:00:00.000Z', ...fields });
  await pushAll(member, generateHistory(shape));
  return member;
}

function tickAt(instant) {
  server.setClock(instant);
  return server.context.reportWorker.wake();
}

test('too few check-ins do not use up the period; a report does', async () => {
  await tickAt('2027-02-04T20:00:00Z');
  const history = generateHistory({ until: '2027-02-04', days: 11 });
  const member = await server.addMember({ proExpiresAt: '2027-02-06T00:00:00.000Z' });
  await pushAll(member, history.slice(0, -1));
  expect(await generate(member)).toMatchObject({
    status: 422,
    body: { message: 'Not enough data yet' },
  });
  expect(await listed(member)).toEqual([]);

  await pushAll(member, history.slice(-1));
  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => generate(member)));
  const [report, ...others] = await listed(member);
  expect(others).toEqual([]);
  expect(answers.map(({ body }) => body.id)).toEqual(Array(5).fill(report.id));
  expect(report).toMatchObject({
    status: 'ready',
    periodStart: '2027-02-01',
    final: false,
    model: null,
    figures: { checkIns: 4, until: '2027-02-04' },
    summary: expect.stringMatching(/^You checked in on 4 of 4 days.*the week before.*rules.*tasks/),
  });
  server.setClock('2027-02-05T20:00:00Z');
  expect((await generate(member)).body).toEqual(report);

  const stranger = await memberWith({ until: '2027-02-04', days: 0 });
  expect((await stranger.get(`/reports/${report.id}`)).status).toBe(404);
  expect((await member.get('/reports/mistyped')).status).toBe(404);
  server.setClock('2027-02-06T00:00:00Z');
  expect((await member.get(`/reports/${report.id}`)).status).toBe(403);
  await member.change({ proExpiresAt: '2027-02-07T00:00:00.000Z' });
  expect((await member.get(`/reports/${report.id}`)).body).toEqual(report);
});

test("only the current period and the one before can be asked for, by the member's zone", async () => {
  await tickAt('2027-03-07T20:00:00Z');
  const member = await memberWith({ until: '2027-03-07', days: 70 }, { timezone: 'Asia/Tokyo' });
  expect((await generate(member)).body.code).toBe('not_enough_data');
  expect((await generate(member, 'week', '2027-03-01')).body.figures.checkIns).toBe(7);
  expect((await generate(member, 'month', '2027-02-01')).body).toMatchObject({
    final: true,
    figures: { checkIns: 28 },
  });
  for (const start of ['2027-02-22', '2027-03-02', '2027-03-15', '2027-02-30'])
    expect((await generate(member, 'week', start)).body.fields).toHaveProperty('periodStart');
  expect((await generate(member, 'year')).status).toBe(422);
});

test("a report comes by itself when the period closes in the member's zone, replacing an early one", async () => {
  await tickAt('2027-04-08T20:00:00Z');
  const history = generateHistory({ until: '2027-04-11', days: 7, tasks: 0 });
  const early = await memberWith({ until: '2027-04-08', days: 0 }, { timezone: 'Asia/Kathmandu' });
  await pushAll(early, history.slice(0, -3));
  const { id } = (await generate(early)).body;
  server.setClock('2027-04-11T20:00:00Z');
  await pushAll(early, history.slice(-3));
  const week = { until: '2027-04-11', days: 7 };
  const traveller = await memberWith(week, { timezone: 'Asia/Tokyo' });
  const without = [
    await memberWith(week, { proExpiresAt: null }),
    await memberWith(week, { proExpiresAt: '2027-04-12T15:00:00.000Z' }),
    await memberWith({ ...week, days: 3 }),
  ];

  await tickAt('2027-04-12T10:00:00Z');
  await traveller.change({ timezone: 'America/Los_Angeles' });
  await tickAt('2027-04-12T18:10:00Z');
  expect(await listed(early)).toMatchObject([{ id, final: false, figures: { checkIns: 4 } }]);
  await tickAt('2027-04-12T18:15:00Z');
  expect(await listed(early)).toMatchObject([{ id, final: true, figures: { checkIns: 7 } }]);
  await tickAt('2027-04-13T06:55:00Z');
  expect(await listed(traveller)).toEqual([]);
  await tickAt('2027-04-13T07:00:00Z');
  expect(await listed(traveller)).toMatchObject([{ period: 'week', status: 'ready' }]);
  for (const member of without)
    expect(await server.context.db.$count(reports, eq(reports.userId, member.id))).toBe(0);

  await tickAt('2027-05-02T07:00:00Z');
  expect((await listed(traveller)).map(({ period }) => period)).toEqual(['week', 'month']);
  expect(server.logLines.filter((line) => /failed/i.test(line))).toEqual([]);
});

test('the list is paged, latest first', async () => {
  const member = await memberWith({ until: '2027-01-01', days: 0 });
  const starts = Array.from({ length: 35 }, (_, index) => addDays('2026-12-28', -7 * index));
  const stamp = server.stamp();
  const ready = { period: 'week', status: 'ready', final: true, attempts: 1, runAt: stamp };
  await server.context.db
    .insert(reports)
    .values(
      starts.map((periodStart) => ({ ...ready, userId: member.id, periodStart, createdAt: stamp })),
    );
  const first = (await member.get('/reports')).body;
  const second = (await member.get(`/reports?cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map(({ periodStart }) => periodStart)).toEqual(starts);
  expect(second.nextCursor).toBeNull();
  expect((await member.get('/reports?cursor=2027-13-01_week')).status).toBe(422);
});
