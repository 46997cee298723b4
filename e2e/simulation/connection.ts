import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

export type Post = (path: string, body: object) => Promise<never>;

/** Posts to the server as one member, with less overhead than `fetch`. */
export function connect(address: string, accessToken: string): Post {
  const headers = {
    authorization: `Bearer ${accessToken}`,
    'content-type': 'application/json',
  };
  return async (path, body) => {
    const sent = request(`${address}/api${path}`, { method: 'POST', headers });
    const [response] = await once(sent.end(JSON.stringify(body)), 'response');
    const answer = await json(response);
    if (response.statusCode !== 200) throw new Error(`${path} answered ${JSON.stringify(answer)}`);
    return answer as never;
  };
}
