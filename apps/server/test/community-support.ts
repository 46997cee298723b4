import type { Member, TestServer } from '../testing/test-server';

export async function addNamed(server: TestServer, displayName = 'Ada', fields = {}) {
  const member = await server.addMember(fields);
  await member.put('/me', { displayName, updatedAt: server.stamp() });
  return member;
}

export const addMany = (server: TestServer, count: number) =>
  Promise.all(Array.from({ length: count }, (_, index) => addNamed(server, `Member ${index}`)));

export const post = async (author: Member, text = 'Ran 5 km') =>
  (await author.post('/posts', { type: 'win', text })).body;

export const comment = async (author: Member, postId: string, text = 'Well done') =>
  (await author.post(`/posts/${postId}/comments`, { text })).body;

export const itemsOf = async (member: Member, path: string) => (await member.get(path)).body.items;
