import { HttpsError } from 'firebase-functions/https';

import { parseUtterance } from '@core/assistant/parser/parse-utterance';
import { buildRejection } from '@core/assistant/planner/outcome';
import { MAX_ACTION_COUNT } from '@core/assistant/planner/plan-actions';
import {
  type Interpretation,
  resumeClarification,
} from '@core/assistant/planner/resume-clarification';
import { isEventReminder, mergeRecords, toRecordRef } from '@core/assistant/planner/typed-record';
import { buildUpcomingEventsQuery } from '@core/queries/calendar';
import { buildScheduledRemindersQuery } from '@core/queries/reminders';
import { buildOpenTasksQuery } from '@core/queries/tasks';

import type { LanguageModel } from '../model/language-model';

import type { ChatContext } from './load-context';
import { type RecordReader, runQueries } from './load-records';
import { interpretWithModel } from './model-interpreter';

const CANDIDATE_COUNT_PER_TYPE = 10;

/** Null when the parser does not recognise the utterance. */
function interpretWithParser({ planContext, profile }: ChatContext): Interpretation | null {
  const { actions } = parseUtterance(
    planContext.transcript,
    profile.language,
    profile.assistantName,
  );
  if (actions.length === 0) return null;
  if (actions.length > MAX_ACTION_COUNT) return { outcome: buildRejection('tooManyActions') };
  return { intents: actions.map(({ intent }) => intent), context: planContext };
}

/** Offers the model the records that the user is most likely to mention. */
async function addCandidateRecords(
  reader: RecordReader,
  context: ChatContext,
): Promise<ChatContext> {
  const { planContext } = context;
  const candidates = await runQueries(reader, [
    buildUpcomingEventsQuery(planContext.sentAt, CANDIDATE_COUNT_PER_TYPE),
    buildScheduledRemindersQuery(CANDIDATE_COUNT_PER_TYPE),
    buildOpenTasksQuery(CANDIDATE_COUNT_PER_TYPE),
  ]);
  const standaloneRecords = candidates.filter((item) => !isEventReminder(item));
  const records = mergeRecords(planContext.records, standaloneRecords);
  return {
    ...context,
    planContext: { ...planContext, records, offeredRefs: records.map(toRecordRef) },
  };
}

/** Throws `unavailable` when the model fails and the parser does not recognise the utterance either. */
export async function interpretUtterance(
  reader: RecordReader,
  languageModel: LanguageModel | null,
  context: ChatContext,
): Promise<Interpretation> {
  const resumed = resumeClarification(context.conversation, context.planContext);
  if (resumed) return resumed;
  if (!languageModel)
    return interpretWithParser(context) ?? { outcome: buildRejection('unrecognized') };

  const modelContext = await addCandidateRecords(reader, context);
  const interpretation =
    (await interpretWithModel(languageModel, modelContext)) ?? interpretWithParser(context);
  if (!interpretation) throw new HttpsError('unavailable', 'The language model is unavailable');
  return interpretation;
}
