import { posts } from '@habit/db/schema/posts';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createSweep } from '../src/auth/sweep';
import { addNamed, comment, itemsOf, post } from './community-support';
import { serverForFile } from './support';

const server = await serverForFile();
let ada, ben;

beforeEach(async () => {
  server.setClock('2027-01-06T20:00:00Z');
  await server.context.db.delete(posts);
  [ada, ben] = [await addNamed(server, 'Ada'), await addNamed(server, 'Ben')];
});

test('acceptance 12: a like is counted once and comes off again; a bookmark is listed', async () => {
  const { id } = await post(ada);
  await ben.put(`/posts/${id}/like`);
  expect((await ben.put(`/posts/${id}/like`)).body).toMatchObject({ likeCount: 1, liked: true });
  expect((await ada.get(`/posts/${id}`)).body).toMatchObject({ likeCount: 1, liked: false });
  await ben.delete(`/posts/${id}/like`);
  expect((await ben.delete(`/posts/${id}/like`)).body).toMatchObject({ likeCount: 0 });

  const { body: marked } = await ben.put(`/posts/${id}/bookmark`);
  await ada.put(`/posts/${(await post(ben)).id}/bookmark`);
  expect(await itemsOf(ben, '/bookmarks')).toEqual([{ ...marked, bookmarked: true }]);
  await ben.delete(`/posts/${id}/bookmark`);
  expect(await itemsOf(ben, '/bookmarks')).toEqual([]);
});

test('others see a display name and never an address', async () => {
  const nameless = await server.addMember();
  const { id } = await post(ada);
  expect(await post(nameless)).toMatchObject({ code: 'needs_name' });
  expect(await comment(nameless, id)).toMatchObject({ code: 'needs_name' });
  await comment(ada, id);
  expect(await itemsOf(ben, '/posts')).toMatchObject([{ authorName: 'Ada' }]);

  await ada.put('/me', { displayName: ada.email, updatedAt: server.stamp(1000) });
  expect(await post(ada)).toMatchObject({ code: 'needs_name' });
  expect(await itemsOf(ben, '/posts')).toMatchObject([{ authorName: null }]);
  expect(await itemsOf(ben, `/posts/${id}/comments`)).toMatchObject([{ authorName: null }]);
  await ben.post(`/posts/${id}/flags`, { reason: 'Spam' });
  await ben.change({ isModerator: true });
  expect(await itemsOf(ben, '/moderation')).toMatchObject([{ authorName: null }]);
  await ben.put(`/blocks/${ada.id}`);
  expect(await itemsOf(ben, '/blocks')).toMatchObject([{ name: null }]);
});

test('only its author deletes a post or a comment', async () => {
  const { id } = await post(ada);
  const reply = await comment(ben, id);
  expect((await ada.delete(`/comments/${reply.id}`)).status).toBe(404);
  expect((await ben.delete(`/posts/${id}`)).status).toBe(404);
  expect(await itemsOf(ben, '/posts')).toMatchObject([{ commentCount: 1 }]);
  await ben.delete(`/comments/${reply.id}`);
  expect(await itemsOf(ben, '/posts')).toMatchObject([{ commentCount: 0 }]);
  await ada.delete(`/posts/${id}`);
  expect(await itemsOf(ben, '/posts')).toEqual([]);
});

test('case 16: a post or comment that is sent again is made once', async () => {
  const sent = { id: randomUUID(), type: 'win', text: `<b>'"; {a,b}\\</b>` };
  const { body } = await ada.post('/posts', sent);
  expect(body).toMatchObject(sent);
  expect((await ada.post('/posts', sent)).body).toEqual(body);
  expect((await ada.post('/posts', { ...sent, text: 'Other' })).body.code).toBe('id_taken');
  expect((await ben.post('/posts', sent)).body.code).toBe('id_taken');

  const reply = () => ben.post(`/posts/${sent.id}/comments`, { id: sent.id, text: 'Yes' });
  expect((await reply()).body).toEqual((await reply()).body);
  expect(await itemsOf(ben, '/posts')).toEqual([{ ...body, commentCount: 1 }]);
});

test('paging neither repeats nor skips while posts come and go', async () => {
  const rows = Array.from({ length: 50 }, (_, index) => ({
    id: randomUUID(),
    authorId: ada.id,
    type: 'win' as const,
    text: 'Old',
    createdAt: `2027-01-0${1 + (index % 3)}T10:00:00.000Z`,
  }));
  await server.context.db.insert(posts).values(rows);
  const seen = [];
  for (let query = ''; ;) {
    const { items, nextCursor } = (await ben.get(`/posts${query}`)).body;
    seen.push(...items);
    if (!nextCursor) break;
    await post(ben, 'New');
    await ada.delete(`/posts/${items.at(-1).id}`);
    query = `?cursor=${nextCursor}`;
  }
  const keys = (list) => list.map(({ createdAt, id }) => createdAt + id);
  expect(keys(seen)).toEqual(keys(rows).sort().reverse());
});

test("the day's 20 posts come back at the member's midnight, and in no other way", async () => {
  const use = async (count) => {
    for (let made = 0; made < count; made++) expect(await post(ada)).toHaveProperty('id');
  };
  const expectRefused = async () => expect(await post(ada)).toMatchObject({ code: 'too_many' });
  await ada.change({ timezone: 'America/New_York' });
  const first = await post(ada);
  await post(ada, '');
  await use(19);
  expect((await ada.post('/posts', first)).body).toEqual(first);
  await ada.delete(`/posts/${first.id}`);
  await expectRefused();

  await ada.change({ timezone: 'America/Chicago' });
  server.setClock('2027-01-07T04:59:00Z');
  await expectRefused();
  server.setClock('2027-01-07T05:00:00Z');
  await createSweep(server.context)();
  await use(20);
  server.setClock('2027-01-07T06:01:00Z');
  await expectRefused();
  server.setClock('2027-01-08T06:00:00Z');
  await use(1);
});

test('a block parts two members both ways until it is lifted', async () => {
  const cy = await addNamed(server, 'Cy');
  const [adas, bens, cys] = [await post(ada), await post(ben), await post(cy)];
  await comment(ben, cys.id);
  await ada.put(`/posts/${bens.id}/bookmark`);
  await ada.put(`/blocks/${ben.id}`);
  expect((await ada.put(`/blocks/${ben.id}`)).status).toBe(204);

  expect(await itemsOf(ada, '/blocks')).toMatchObject([{ id: ben.id, name: 'Ben' }]);
  expect(await itemsOf(ada, '/posts')).toMatchObject([{ id: cys.id }, { id: adas.id }]);
  expect(await itemsOf(ada, '/bookmarks')).toEqual([]);
  expect(await itemsOf(ada, `/posts/${cys.id}/comments`)).toEqual([]);
  expect(await comment(ben, adas.id)).toMatchObject({ code: 'not_found' });
  await ben.delete(`/blocks/${ada.id}`);
  expect(await itemsOf(ben, '/posts')).toHaveLength(2);
  expect(await itemsOf(cy, '/posts')).toHaveLength(3);

  await ada.delete(`/blocks/${ben.id}`);
  expect(await itemsOf(ada, '/posts')).toHaveLength(3);
});

test('bad input is refused with its cause', async () => {
  const { id } = await post(ada, '👨‍👩‍👧'.repeat(1000));
  const answers = await Promise.all([
    ada.post('/posts', { type: 'win', text: 'a'.repeat(1001) }),
    ada.post('/posts', { type: 'win', text: 'a\0' }),
    ada.post('/posts', { type: 'rant', text: 'a' }),
    ada.post(`/posts/${id}/comments`, { text: 'a'.repeat(501) }),
    ben.post(`/posts/${id}/flags`, { reason: ' ' }),
    ada.post(`/posts/${id}/flags`, { reason: 'My own' }),
    ada.get('/posts/1'),
    ada.get(`/posts?cursor=2027-02-30T00:00:00.000Z_${id}`),
    ada.put(`/blocks/${ada.id}`),
  ]);
  expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 422));
  expect(answers[0].body.fields).toEqual({ text: 'Use at most 1000 characters' });
  expect((await ada.put(`/blocks/${randomUUID()}`)).status).toBe(404);
  expect((await server.api.get('/posts')).status).toBe(401);
});
