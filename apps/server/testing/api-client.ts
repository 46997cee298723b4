export interface Answer {
  status: number;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on what came back
  body: any;
  headers: Headers;
}

export type ApiClient = Record<
  'get' | 'post' | 'put' | 'delete',
  (path: string, body?: unknown) => Promise<Answer>
>;

/** Plain HTTP calls that never throw for a status. */
export function apiClient(
  address: string,
  headers: () => Promise<Record<string, string>> = async () => ({}),
): ApiClient {
  const call =
    (method: string) =>
    async (path: string, body?: unknown): Promise<Answer> => {
      const response = await fetch(`${address}/api${path}`, {
        method,
        headers: { 'content-type': 'application/json', ...(await headers()) },
        body: body === undefined ? undefined : JSON.stringify(body),
      });
      const isJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: await (isJson ? response.json() : response.text()),
      };
    };
  return { get: call('GET'), post: call('POST'), put: call('PUT'), delete: call('DELETE') };
}
