import { z } from 'zod';

import { intentSchema } from '@core/assistant/intent';
import { clipText } from '@core/assistant/planner/clip-text';
import { MAX_ACTION_COUNT } from '@core/assistant/planner/plan-actions';
import type { Interpretation } from '@core/assistant/planner/resume-clarification';
import { MAX_MESSAGE_LENGTH } from '@core/limits';
import type { Message } from '@core/records/message';

import type { LanguageModel } from '../model/language-model';

import type { ChatContext } from './load-context';
import { buildCommonInput, summarizeRecord } from './model-input';
import { INTERPRETER_PROMPT, WITHHELD_TEXT } from './prompts/interpreter-prompt';

// With the answerer's timeout, this stays under the function's 60 seconds.
const INTERPRETER_TIMEOUT_MS = 35_000;
const MAX_HISTORY_TEXT_LENGTH = 500;

const interpreterReplySchema = z
  .object({
    intents: z.array(intentSchema).max(MAX_ACTION_COUNT),
    reply: z.string().trim().max(MAX_MESSAGE_LENGTH).nullish(),
  })
  .refine(({ intents, reply }) => intents.length > 0 || reply, 'intents and reply are both empty');

/** Diary words are withheld, so that no later reply can hold a copy that outlives the entry. */
function summarizeMessage({ role, text, diaryEntryIds }: Message): object {
  return {
    role,
    text: diaryEntryIds.length > 0 ? WITHHELD_TEXT : clipText(text, MAX_HISTORY_TEXT_LENGTH),
  };
}

function buildInterpreterInput(context: ChatContext): object {
  const { conversation, planContext, recentMessages } = context;
  const pending = conversation.isClarificationExpired ? null : conversation.pendingClarification;
  return {
    records: planContext.records.map((item) => summarizeRecord(item, planContext.timeZone)),
    discussedRecordIds: conversation.discussedRefs.map(({ id }) => id),
    recentMessages: recentMessages.map(summarizeMessage).reverse(),
    pendingIntents: pending ? [pending.intent, ...pending.queuedIntents] : [],
    ...buildCommonInput(context),
  };
}

/** Null when the model fails or its reply is invalid. */
export async function interpretWithModel(
  languageModel: LanguageModel,
  context: ChatContext,
): Promise<Interpretation | null> {
  const result = await languageModel.generateJson({
    instructions: INTERPRETER_PROMPT,
    input: buildInterpreterInput(context),
    schema: interpreterReplySchema,
    timeoutMs: INTERPRETER_TIMEOUT_MS,
  });
  if (!result.ok) return null;

  const { intents, reply } = result.value;
  // Beside intents the model's words are dropped: they could claim an action that the planner refuses.
  if (intents.length > 0 || !reply) return { intents, context: context.planContext };
  return { outcome: { kind: 'modelText', text: reply, records: [], sourceRecords: [] } };
}
