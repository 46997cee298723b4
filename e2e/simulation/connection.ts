import type { Member, TestServer } from '@habit/server/testing/test-server';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

export type Post = (path: string, body: object) => Promise<never>;

/** Posts to the server as that member. `fetch` would take a third of the simulation's time. */
export function connect({ address }: TestServer, member: Member): Post {
  return async (path, body) => {
    const headers = {
      authorization: `Bearer ${await member.accessToken()}`,
      'content-type': 'application/json',
    };
    const sent = request(`${address}/api${path}`, { method: 'POST', headers });
    const [response] = await once(sent.end(JSON.stringify(body)), 'response');
    const answer = await json(response);
    if (response.statusCode !== 200) throw new Error(`${path} answered ${JSON.stringify(answer)}`);
    return answer as never;
  };
}
