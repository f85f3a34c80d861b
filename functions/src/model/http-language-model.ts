import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { parseJson } from '../common/parse-json';

import type { CompletionFailure, CompletionRequest, LanguageModel } from './language-model';
import {
  buildEndpointUrl,
  type ModelServerConfig,
  type ModelStatus,
  postModelRequest,
} from './post-model-request';

const choiceSchema = z.object({
  message: z.object({ content: z.string() }),
  // A reply that hit the token limit is incomplete even when it happens to be valid JSON.
  finish_reason: z
    .string()
    .nullish()
    .refine((reason) => reason !== 'length'),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** Omits the bounds that some servers reject or compile to huge grammars. `schema` still enforces them. */
function toDecodingSchema(schema: z.ZodType): object {
  return z.toJSONSchema(schema, {
    io: 'input',
    override: ({ jsonSchema }) => {
      delete jsonSchema.maxLength;
      if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
      if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
    },
  });
}

function buildRequestBody<T>(modelName: string, request: CompletionRequest<T>): object {
  return {
    model: modelName,
    temperature: 0,
    messages: [
      { role: 'system', content: request.instructions },
      { role: 'user', content: JSON.stringify(request.input) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'reply', schema: toDecodingSchema(request.schema) },
    },
  };
}

function readReply(body: unknown): unknown {
  const completion = completionSchema.safeParse(body).data;
  return completion ? parseJson(completion.choices[0].message.content) : null;
}

function classifyFailure(status: ModelStatus): CompletionFailure {
  if (status === 'timeout') return 'timeout';
  return status === 200 ? 'invalid-reply' : 'unavailable';
}

/** A `LanguageModel` on any server that implements the `chat/completions` protocol. */
export function createHttpLanguageModel({
  baseUrl,
  modelName,
  apiKey,
}: ModelServerConfig): LanguageModel {
  return {
    async generateJson(request) {
      const { status, body } = await postModelRequest({
        url: buildEndpointUrl(baseUrl, 'chat/completions'),
        apiKey,
        body: buildRequestBody(modelName, request),
        timeoutMs: request.timeoutMs,
      });
      const reply = request.schema.safeParse(readReply(body));
      if (reply.success) return { ok: true, value: reply.data };
      logger.warn('Language model returned no valid reply', { status });
      return { ok: false, reason: classifyFailure(status) };
    },
  };
}
