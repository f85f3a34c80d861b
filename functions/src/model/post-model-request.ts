import { Blob } from 'node:buffer';
import { Agent, fetch, FormData } from 'undici';

import { parseJson } from '../common/parse-json';

export interface ModelServerConfig {
  /** The address that precedes the protocol's path, usually ending in `/v1`. */
  baseUrl: string;
  modelName: string;
  apiKey?: string;
}

interface ModelRequest {
  url: string;
  apiKey?: string;
  /** Sent as JSON unless it is a `FormData`. */
  body: object;
  timeoutMs: number;
}

/** The HTTP status, or why there is none. */
export type ModelStatus = number | 'timeout' | 'unreachable';

interface ModelResponse {
  status: ModelStatus;
  /** Null unless it is JSON. It can quote the user's text, so it is never logged. */
  body: unknown;
}

// The default dispatcher gives up after 300 s, whatever `timeoutMs` is.
const dispatcher = new Agent({ headersTimeout: 0, bodyTimeout: 0 });

export function buildEndpointUrl(baseUrl: string, path: string): string {
  return `${baseUrl.replace(/\/$/, '')}/${path}`;
}

function encodeBody(body: object): FormData | Blob {
  if (body instanceof FormData) return body;
  return new Blob([JSON.stringify(body)], { type: 'application/json' });
}

/** Posts to a language, image or transcription server. Never rejects. */
export async function postModelRequest({
  url,
  apiKey,
  body,
  timeoutMs,
}: ModelRequest): Promise<ModelResponse> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
      body: encodeBody(body),
      signal,
      dispatcher,
    });
    return { status: response.status, body: parseJson(await response.text()) };
  } catch {
    return { status: signal.aborted ? 'timeout' : 'unreachable', body: null };
  }
}
