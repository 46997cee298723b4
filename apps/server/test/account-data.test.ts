import { DEFAULT_AREAS, lastDates } from '@habit/core';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { generateHistory, pushAll } from '../testing/history';
import { addGoalWithImage, plainImage, rawRequest, uploadImage } from '../testing/images';
import { TEST_PASSWORD } from '../testing/test-server';
import { serverForFile } from './support';

const server = await serverForFile();
let member;

const bytesOf = async (path) =>
  Buffer.from(await (await rawRequest(server, member, path)).arrayBuffer());
const csv = async () => (await bytesOf('/me/export/checkins.csv')).toString();
const put = (path, fields) => member.put(path, { updatedAt: server.stamp(), ...fields });

beforeEach(async () => {
  server.setClock('2027-01-06T20:00:00Z');
  member = await server.addMember({ proExpiresAt: '2027-02-01T00:00:00.000Z' });
});

test('both exports hold each check-in once, across their pages', async () => {
  await pushAll(member, generateHistory({ until: '2027-01-06', days: 1000, tasks: 0 }));
  const dates = lastDates('2027-01-06', 1000);
  const { checkIns } = (await member.get('/me/export')).body;
  expect(checkIns.map(({ date }) => date)).toEqual(dates);
  expect(checkIns.at(-1)).toEqual((await member.get('/checkins')).body.items[0]);
  expect((await csv()).match(/(?<=\r\n")[\d-]{10}/g)).toEqual(dates.reverse());
});

test('the export holds the images byte for byte, also after Pro has lapsed', async () => {
  const stored = {};
  for (let width = 1; width <= 5; width++) {
    const id = await addGoalWithImage(server, member);
    await uploadImage(server, member, id, await plainImage(width, 9).png().toBuffer());
    stored[id] = (await bytesOf(`/images/${id}`)).toString('base64');
  }
  await member.change({ proExpiresAt: null });
  const { images } = (await member.get('/me/export')).body;
  expect(Object.fromEntries(images.map(({ id, jpeg }) => [id, jpeg]))).toEqual(stored);
});

test('the CSV has a BOM, quotes its text, starts no formula, and keeps a deleted area', async () => {
  const [sleep, work, unscored] = DEFAULT_AREAS.map(({ id }) => id);
  const [ruleId, triggerId] = [randomUUID(), randomUUID()];
  const area = { target: 10, weight: 1 };
  await put(`/areas/${sleep}`, { ...area, name: '=Sleep', order: 0 });
  await put(`/areas/${work}`, {
    ...area,
    name: 'Café, "work"',
    order: 1,
    deletedAt: server.stamp(),
  });
  await put(`/areas/${unscored}`, { ...area, name: 'Unscored', order: 2 });
  await put(`/rules/${ruleId}`, { text: '@home by ten' });
  await put(`/triggers/${triggerId}`, { name: 'Stress' });
  await put('/checkins/2027-01-05', { mood: 1, scores: [{ ...area, areaId: work, score: 0 }] });
  await put('/checkins/2027-01-06', {
    mood: 4,
    scores: [{ ...area, areaId: sleep, score: 7 }],
    wins: ['+1 km 🏃', '=1+1'],
    mistakes: ['late;=2+2'],
    triggerIds: [triggerId],
    rules: [{ ruleId, kept: false }],
  });
  expect((await csv()).split('\r\n')).toEqual([
    `\uFEFF"Date","Overall score","Mood","'=Sleep","Café, ""work""","Wins","Mistakes","Triggers","Rules kept","Rules broken"`,
    `"2027-01-06",70,4,7,,"'+1 km 🏃\n'=1+1","late;'=2+2","Stress","","'@home by ten"`,
    `"2027-01-05",0,1,,0,"","","","",""`,
    '',
  ]);
});

test("a deleted account's tokens stop at once, and its address is free again", async () => {
  const credentials = { email: member.email, password: TEST_PASSWORD };
  const { refreshToken } = (await server.api.post('/auth/login', credentials)).body;
  expect((await member.delete('/me')).status).toBe(204);

  const answers = [
    await member.get('/me/export'),
    await member.post('/sync/push', { writes: [] }),
    await member.delete('/me'),
    await server.api.post('/auth/refresh', { refreshToken }),
  ];
  for (const answer of answers)
    expect(answer).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
  expect((await server.api.post('/auth/login', credentials)).status).toBe(401);
  expect((await server.api.post('/auth/register', credentials)).body.user.id).not.toBe(member.id);
});

test("deletion takes the member's likes and comments off other people's posts", async () => {
  const author = await server.addMember();
  await author.put('/me', { displayName: 'Ada', updatedAt: server.stamp() });
  await put('/me', { displayName: 'Bo' });
  const { id } = (await author.post('/posts', { type: 'win', text: 'Ran' })).body;
  await member.put(`/posts/${id}/like`);
  await member.post(`/posts/${id}/comments`, { text: 'Well done' });
  const feed = async () => (await author.get('/posts')).body.items;
  expect(await feed()).toMatchObject([{ likeCount: 1, commentCount: 1 }]);
  await member.delete('/me');
  expect(await feed()).toMatchObject([{ likeCount: 0, commentCount: 0 }]);
});
