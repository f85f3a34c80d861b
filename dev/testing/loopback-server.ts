import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';

import { LOOPBACK_HOST } from '../emulator-config';

interface LoopbackRequest {
  method: string;
  /** The path and query string. */
  url: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface LoopbackResponse {
  /** Defaults to 200. */
  status?: number;
  /** A string or bytes are sent as they are, and any other value as JSON. */
  body?: unknown;
}

export interface LoopbackServer {
  /** `http://127.0.0.1:<port>` */
  url: string;
  requests: LoopbackRequest[];
  close(): Promise<void>;
}

function encodeBody(body: unknown): string | Uint8Array {
  return typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body);
}

/** Starts an HTTP server on a free port. When `handleRequest` returns null, the request gets no response. */
export async function startLoopbackServer(
  handleRequest: (
    request: LoopbackRequest,
  ) => LoopbackResponse | null | Promise<LoopbackResponse | null>,
): Promise<LoopbackServer> {
  const requests: LoopbackRequest[] = [];
  const server = createServer(async (incoming, outgoing) => {
    const { method = 'GET', url = '/', headers } = incoming;
    const request = { method, url, headers, body: await buffer(incoming) };
    requests.push(request);
    const response = await handleRequest(request);
    if (response) outgoing.writeHead(response.status ?? 200).end(encodeBody(response.body ?? ''));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = z.object({ port: z.int() }).parse(server.address());

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    requests,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** A `chat/completions` response whose message is `content`. */
export function buildCompletionResponse(
  content: string,
  finishReason: string = 'stop',
): LoopbackResponse {
  return {
    body: { choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }] },
  };
}
