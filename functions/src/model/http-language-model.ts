import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import type { CompletionRequest, CompletionResult, LanguageModel } from './language-model';
import { postModelRequest } from './post-model-request';

export interface ModelServerConfig {
  /** The address that precedes `/chat/completions`, usually ending in `/v1`. */
  baseUrl: string;
  modelName: string;
  apiKey?: string;
}

const choiceSchema = z.object({
  message: z.object({ content: z.string() }),
  // A reply that hit the token limit is incomplete even when it happens to be valid JSON.
  finish_reason: z
    .string()
    .nullish()
    .refine((reason) => reason !== 'length'),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });
const namedErrorSchema = z.object({ name: z.string() }).catch({ name: 'Error' });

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

function postCompletion<T>(
  config: ModelServerConfig,
  request: CompletionRequest<T>,
): Promise<Response> {
  const body = {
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
  return postModelRequest(config, 'chat/completions', body, request.timeoutMs);
}

// Only the error's name is logged: its message can quote the user's text.
function reportFailure(error: unknown): CompletionResult<never> {
  const { name } = namedErrorSchema.parse(error);
  logger.warn('Language model request failed', { errorName: name });
  if (name === 'TimeoutError' || name === 'AbortError') return { ok: false, reason: 'timeout' };
  if (name === 'SyntaxError' || name === 'ZodError') return { ok: false, reason: 'invalid-reply' };
  return { ok: false, reason: 'unavailable' };
}

/** A `LanguageModel` on any server that implements the `chat/completions` protocol. */
export function createHttpLanguageModel(config: ModelServerConfig): LanguageModel {
  return {
    async generateJson(request) {
      try {
        const response = await postCompletion(config, request);
        if (!response.ok) {
          await response.body?.cancel();
          logger.warn('Language model request failed', { status: response.status });
          return { ok: false, reason: 'unavailable' };
        }
        const [choice] = completionSchema.parse(await response.json()).choices;
        return { ok: true, value: request.schema.parse(JSON.parse(choice.message.content)) };
      } catch (error) {
        return reportFailure(error);
      }
    },
  };
}
