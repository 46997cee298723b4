import { posts } from '@habit/db/schema/posts';
import { beforeEach, expect, test } from 'vitest';
import { addMany, addNamed, comment, itemsOf, post } from './community-support';
import { serverForFile } from './support';

const server = await serverForFile();
const [author, ...members] = await addMany(server, 7);
const moderator = await addNamed(server, 'Mo', { isModerator: true });
const [reader] = members;

async function report(path, reporters) {
  for (const reporter of reporters)
    await reporter.post(`${path}/flags`, { reason: `Reason ${members.indexOf(reporter)}` });
}

beforeEach(() => server.context.db.delete(posts).then(() => {}));

test('three distinct reports hide a post from every way of reaching it', async () => {
  const { id } = await post(author);
  const path = `/posts/${id}`;
  const reply = await comment(author, id);
  await reader.put(`${path}/bookmark`);
  await report(path, [reader, reader, reader, members[1]]);
  expect(await itemsOf(reader, '/posts')).toHaveLength(1);
  await report(path, [members[2]]);

  for (const member of [reader, author]) {
    expect(await itemsOf(member, '/posts')).toEqual([]);
    expect(await itemsOf(member, '/bookmarks')).toEqual([]);
    const answers = await Promise.all([
      member.get(path),
      member.get(`${path}/comments`),
      member.put(`${path}/like`),
      member.delete(`${path}/bookmark`),
      member.post(`${path}/comments`, { text: 'Hello' }),
      member.post(`/comments/${reply.id}/flags`, { reason: 'Spam' }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 404));
  }
  expect(await itemsOf(moderator, '/moderation')).toMatchObject([
    { id, targetType: 'post', hidden: true, reasons: ['Reason 2', 'Reason 1', 'Reason 0'] },
  ]);
});

test('a restored comment is hidden again only by three new reporters', async () => {
  const { id: postId } = await post(author);
  const { id } = await comment(author, postId);
  const expectShown = async (count) => {
    expect(await itemsOf(reader, `/posts/${postId}/comments`)).toHaveLength(count);
    expect(await itemsOf(reader, '/posts')).toMatchObject([{ commentCount: count }]);
  };
  await report(`/comments/${id}`, members.slice(0, 3));
  await expectShown(0);
  await moderator.put(`/moderation/comment/${id}`, { hidden: false });
  await moderator.put(`/moderation/comment/${id}`, { hidden: false });
  await report(`/comments/${id}`, members.slice(0, 3));
  expect(await itemsOf(moderator, '/moderation')).toEqual([]);
  await report(`/comments/${id}`, members.slice(3, 5));
  await expectShown(1);
  expect(await itemsOf(moderator, '/moderation')).toMatchObject([
    { targetType: 'comment', hidden: false, reasons: ['Reason 4', 'Reason 3'] },
  ]);
  await report(`/comments/${id}`, members.slice(5));
  await expectShown(0);
  await author.delete(`/comments/${id}`);
  await expectShown(0);
});

test('the queue pages through posts and comments, and keeps what was hidden', async () => {
  const ids = [];
  for (let index = 0; index < 12; index++) {
    const { id } = await post(author);
    const reply = await comment(author, id);
    await report(`/posts/${id}`, [members[1]]);
    await report(`/comments/${reply.id}`, [members[2]]);
    ids.push(id, reply.id);
  }
  const { items, nextCursor } = (await moderator.get('/moderation')).body;
  await moderator.put(`/moderation/post/${ids[0]}`, { hidden: true });
  const rest = await itemsOf(moderator, `/moderation?cursor=${nextCursor}`);
  expect([...items, ...rest].map(({ id }) => id)).toEqual(ids);
  expect(await itemsOf(moderator, '/moderation?status=hidden')).toMatchObject([
    { id: ids[0], hidden: true, reasons: ['Reason 1'] },
  ]);
  expect((await reader.get(`/posts/${ids[0]}`)).status).toBe(404);
});

test('a member can neither moderate nor become a moderator by a request', async () => {
  const { id } = await post(author);
  await reader.put('/me', { isModerator: true, updatedAt: server.stamp() });
  expect((await reader.get('/moderation')).status).toBe(404);
  expect((await reader.put(`/moderation/post/${id}`, { hidden: true })).status).toBe(404);
  expect(await itemsOf(reader, '/posts')).toHaveLength(1);
});
