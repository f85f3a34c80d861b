import { z } from 'zod';

import { clipText } from '@core/assistant/planner/clip-text';
import type { Outcome } from '@core/assistant/planner/outcome';
import type { TypedRecord } from '@core/assistant/planner/typed-record';
import { MAX_MESSAGE_LENGTH } from '@core/limits';

import type { LanguageModel } from '../model/language-model';

import type { ChatContext } from './load-context';
import { buildCommonInput, summarizeRecord } from './model-input';
import { ANSWERER_PROMPT } from './prompts/answerer-prompt';

const ANSWERER_TIMEOUT_MS = 15_000;
const MAX_SOURCE_RECORD_COUNT = 20;
/** Shared equally by the source records. */
const MAX_TOTAL_TEXT_LENGTH = 8_000;

const answererReplySchema = z.object({
  answer: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
  recordIds: z.array(z.string()),
});

function getRecordText({ type, record }: TypedRecord): string | null {
  if (type === 'reminder') return null;
  return type === 'diary' ? record.polishedText : record.notes;
}

/**
 * Has the model word an answer from the retrieved records. Returns `outcome` itself if it is not such
 * an answer, if nothing was found, or if the model fails or cites a record that it was not given.
 */
export async function answerWithModel(
  languageModel: LanguageModel,
  outcome: Outcome,
  context: ChatContext,
): Promise<Outcome> {
  if (outcome.kind !== 'answer' || outcome.topic !== 'records' || outcome.records.length === 0)
    return outcome;

  const sourceRecords = outcome.records.slice(0, MAX_SOURCE_RECORD_COUNT);
  const records = sourceRecords.map((item) => ({
    ...summarizeRecord(item, context.profile.timeZone),
    text: clipText(getRecordText(item), MAX_TOTAL_TEXT_LENGTH / sourceRecords.length),
  }));
  const result = await languageModel.generateJson({
    instructions: ANSWERER_PROMPT,
    input: {
      records,
      omittedRecordCount: outcome.records.length - records.length,
      ...buildCommonInput(context),
    },
    schema: answererReplySchema,
    timeoutMs: ANSWERER_TIMEOUT_MS,
  });
  if (!result.ok) return outcome;

  const citedIds = new Set(result.value.recordIds);
  const citedRecords = sourceRecords.filter(({ record }) => citedIds.has(record.id));
  if (citedRecords.length < citedIds.size) return outcome;
  return { kind: 'modelText', text: result.value.answer, records: citedRecords, sourceRecords };
}
