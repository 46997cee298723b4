import type { ReportText } from '@habit/core/report';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

interface ChatRequest {
  messages: { content: string }[];
}

/** The content of the model's message, or the status of a refusal. */
type Reply = (findings: ReportText) => string | number | Promise<string | number>;

export interface FakeModel {
  settings: NodeJS.ProcessEnv;
  requests: (ChatRequest & { path?: string; authorization?: string })[];
  reply: Reply;
  stop(): void;
}

export function wellWritten(findings: ReportText): string {
  return JSON.stringify({ ...findings, summary: `Well done. ${findings.summary}` });
}

/** An OpenAI-compatible chat server on the loopback, whose reply a test chooses. */
export async function startFakeModel(): Promise<FakeModel> {
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as ChatRequest;
    model.requests.push({
      ...body,
      path: request.url,
      authorization: request.headers.authorization,
    });
    const content = await model.reply(JSON.parse(body.messages.at(-1)!.content) as ReportText);
    const refused = typeof content === 'number';
    response
      .writeHead(refused ? content : 200, { 'content-type': 'application/json' })
      .end(
        JSON.stringify(
          refused
            ? { error: { code: content, message: 'Not now' } }
            : { choices: [{ message: { role: 'assistant', content } }] },
        ),
      );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const model: FakeModel = {
    settings: { MODEL_URL: `http://127.0.0.1:${port}/v1`, MODEL_NAME: 'fake-model' },
    requests: [],
    reply: wellWritten,
    stop: () => server.close().closeAllConnections(),
  };
  return model;
}
