import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { createGeminiClient } from '@/services/ai/gemini-client';

import type { HttpReply } from './gemini-replies';

interface SeenRequest {
  method?: string;
  url?: string;
  headers: IncomingHttpHeaders;
  body: unknown;
  /** Settles once the reply is sent or the client has hung up. */
  closed: Promise<unknown>;
}

type Responder = (request: SeenRequest) => HttpReply | 'drop' | Promise<HttpReply>;

/** The real client, talking to an HTTP server on this machine whose replies a test chooses. */
export async function startLoopbackGemini() {
  const requests: SeenRequest[] = [];
  let script: (HttpReply | Responder)[] = [];

  const server = createServer(async (incoming, response) => {
    const { method, url, headers } = incoming;
    const closed = once(response, 'close');
    const request = { method, url, headers, closed, body: await json(incoming) };
    requests.push(request);

    const step = script.length > 1 ? script.shift() : script[0];
    const reply = typeof step === 'function' ? await step(request) : step;
    if (!reply || reply === 'drop') return void response.destroy();
    response
      .writeHead(reply.status, { connection: 'close' })
      .end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    client: createGeminiClient(`http://127.0.0.1:${port}/v1beta`),
    requests,
    /** One step for each request. The last one repeats. */
    reply: (...steps: typeof script) => void (script = steps),
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
