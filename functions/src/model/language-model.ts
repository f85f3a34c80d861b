import type { z } from 'zod';

export interface CompletionRequest<T> {
  /** The system prompt. It describes the reply's shape and holds no user text. */
  instructions: string;
  /** Sent as JSON in the user turn, so user text stays data. */
  input: object;
  schema: z.ZodType<T>;
  timeoutMs: number;
}

export type CompletionFailure = 'timeout' | 'unavailable' | 'invalid-reply';
export type CompletionResult<T> = { ok: true; value: T } | { ok: false; reason: CompletionFailure };

export interface LanguageModel {
  /** Returns the model's reply, validated against `request.schema`. */
  generateJson<T>(request: CompletionRequest<T>): Promise<CompletionResult<T>>;
}
