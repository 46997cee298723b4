import { COMMENTS_PER_HOUR, FLAGS_PER_HOUR } from '@habit/core/community';
import { posts } from '@habit/db/schema/posts';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { addMany, addNamed, comment, itemsOf, post } from './community-support';
import { serverForFile } from './support';

const server = await serverForFile();
const { db, database } = server.context;
const moderator = await addNamed(server, 'Mo', { isModerator: true });
const reason = { reason: 'Spam' };

// The embedded database has one connection, so nothing can race on it.
const race = test.runIf(server.context.config.DATABASE_URL);

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const countOf = (answers, wanted) => answers.filter(({ status }) => status === wanted).length;

const leave = async (member) => expect((await member.delete('/me')).status).toBe(204);

const postsWithWrongCounts = () =>
  database.query(
    `select id from posts where like_count <> (select count(*) from likes where post_id = posts.id)
      or comment_count <> (select count(*) from comments where post_id = posts.id and not hidden)`,
    [],
  );

beforeEach(async () => {
  server.setClock('2027-01-06T20:00:00Z');
  await db.delete(posts);
});

race('of 30 posts, each sent twice at once, exactly 20 are made', async () => {
  const ada = await addNamed(server);
  const ids = await times(30, () => randomUUID());
  const answers = await times(60, (n) =>
    ada.post('/posts', { id: ids[n >> 1], type: 'win', text: 'Ran' }),
  );
  expect([countOf(answers, 200), countOf(answers, 429)]).toEqual([40, 20]);
  expect(await db.$count(posts)).toBe(20);
});

race('the limits on comments and reports hold exactly, and end after an hour', async () => {
  const [ada, ben] = await addMany(server, 2);
  const { id } = await post(ada);
  const replies = await times(COMMENTS_PER_HOUR + 5, () => comment(ada, id));
  const made = replies.filter((reply) => reply.id);
  expect(made).toHaveLength(COMMENTS_PER_HOUR);
  const flags = await times(FLAGS_PER_HOUR + 5, (n) =>
    ben.post(`/comments/${made[n].id}/flags`, reason),
  );
  expect([countOf(flags, 204), countOf(flags, 429)]).toEqual([FLAGS_PER_HOUR, 5]);
  expect(await postsWithWrongCounts()).toEqual([]);
  server.setClock('2027-01-06T21:05:00Z');
  expect(await comment(ada, id)).toHaveProperty('id');
});

race('reports that arrive together hide a post at exactly three', async () => {
  const [author, ...reporters] = await addMany(server, 7);
  const { id } = await post(author);
  await times(4, (n) => reporters[n % 2].post(`/posts/${id}/flags`, reason));
  expect(await itemsOf(author, '/posts')).toHaveLength(1);
  const answers = await times(4, (n) => reporters[n + 2].post(`/posts/${id}/flags`, reason));
  expect(countOf(answers, 204)).toBe(1);
  expect(await itemsOf(author, '/posts')).toEqual([]);
});

test('a member who leaves takes their part with them; what they helped hide stays queued', async () => {
  const [leaver, ada, ben, cy] = await addMany(server, 4);
  const [kept, hidden] = [await post(ada), await post(ada), await post(leaver)];
  const [adas, leavers] = [await comment(ada, kept.id), await comment(leaver, kept.id)];
  await comment(leaver, kept.id);
  await moderator.put(`/moderation/comment/${leavers.id}`, { hidden: true });
  for (const member of [leaver, ben]) await member.put(`/posts/${kept.id}/like`);
  await leaver.post(`/posts/${kept.id}/flags`, reason);
  await leaver.post(`/comments/${adas.id}/flags`, reason);
  for (const member of [leaver, ben, cy]) await member.post(`/posts/${hidden.id}/flags`, reason);

  for (const member of [leaver, cy]) await leave(member);
  expect(await itemsOf(ada, '/posts')).toEqual([{ ...kept, likeCount: 1, commentCount: 1 }]);
  expect(await itemsOf(moderator, '/moderation')).toMatchObject([
    { id: hidden.id, hidden: true, reasons: ['Spam'] },
  ]);
});

race('counts match their rows while members act on each other and half of them leave', async () => {
  const members = await addMany(server, 8);
  const made = await Promise.all(members.map((member) => post(member)));
  const statuses = [];

  async function act(member, offset) {
    for (const step of made.keys()) {
      const index = (step + offset) % made.length;
      const path = `/posts/${made[index].id}`;
      const reply = await member.post(`${path}/comments`, { text: 'Well done' });
      const replyId = reply.body.id ?? randomUUID();
      const other = members[(offset + 1) % members.length];
      const answers = await Promise.all([
        member.put(`${path}/like`),
        step % 3 ? member.put(`${path}/like`) : member.delete(`${path}/like`),
        member.put(`${path}/bookmark`),
        other.post(`/comments/${replyId}/flags`, reason),
        moderator.put(`/moderation/comment/${replyId}`, { hidden: step % 2 === 0 }),
        step % 4 ? reply : member.delete(`/comments/${replyId}`),
        step === 4 ? member.put(`/blocks/${members[index].id}`) : reply,
      ]);
      statuses.push(...answers.map(({ status }) => status));
      if (step === 4 && offset % 2 === 0) return leave(member);
    }
  }

  await Promise.all(members.map(act));
  expect(statuses.filter((status) => status >= 500)).toEqual([]);
  expect(await db.$count(posts)).toBe(4);
  expect(await postsWithWrongCounts()).toEqual([]);
});
