import type { ModelServerConfig } from './http-language-model';

export function postModelRequest(
  { baseUrl, modelName, apiKey }: ModelServerConfig,
  path: string,
  body: object,
  timeoutMs: number,
): Promise<Response> {
  return fetch(`${baseUrl.replace(/\/$/, '')}/${path}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(apiKey ? { Authorization: `Bearer ${apiKey}` } : {}),
    },
    body: JSON.stringify({ model: modelName, ...body }),
    signal: AbortSignal.timeout(timeoutMs),
  });
}
