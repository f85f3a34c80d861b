import { planActions } from '@core/assistant/planner/plan-actions';
import type { TypedRecord } from '@core/assistant/planner/typed-record';
import { buildExchange, type Exchange } from '@core/assistant/reply/build-exchange';
import type { Mutation } from '@core/records/mutation';

import type { LanguageModel } from '../model/language-model';

import { interpretUtterance } from './interpret-utterance';
import { type AdmittedMessage, loadContext } from './load-context';
import { loadRequiredRecords, type RecordReader } from './load-records';
import { answerWithModel } from './model-answerer';

export interface ProcessedMessage extends Exchange {
  /** The record writes to commit together with the two messages. */
  mutations: Mutation[];
  /** Those of `mutations` that a spoken undo made. The reply's cards do not show them. */
  undoMutations: Mutation[];
  /** The loaded records as they are after `mutations`. */
  records: TypedRecord[];
}

/** Decides the reply to a message and what it writes. It only reads. */
export async function processMessage(
  reader: RecordReader,
  languageModel: LanguageModel | null,
  message: AdmittedMessage,
): Promise<ProcessedMessage> {
  const context = await loadContext(reader, message);
  const { userCallName, assistantName } = context.profile;
  const persona = {
    userCallName,
    assistantName,
    previousAssistantName: context.conversation.previousAssistantName,
  };

  const interpretation = await interpretUtterance(reader, languageModel, context);
  if ('outcome' in interpretation) {
    return {
      ...buildExchange([interpretation.outcome], persona, context.planContext),
      mutations: [],
      undoMutations: [],
      records: [],
    };
  }

  const planContext = await loadRequiredRecords(
    reader,
    interpretation.intents,
    interpretation.context,
  );
  const plan = planActions(interpretation.intents, planContext);
  const outcomes = languageModel
    ? await Promise.all(
        plan.outcomes.map((outcome) => answerWithModel(languageModel, outcome, context)),
      )
    : plan.outcomes;
  const changeMutations = outcomes.flatMap((outcome) =>
    outcome.kind === 'change' ? outcome.mutations : [],
  );
  const undoMutations = outcomes.flatMap((outcome) =>
    outcome.kind === 'undo' ? [...outcome.mutations, outcome.messageMutation] : [],
  );
  return {
    ...buildExchange(outcomes, persona, planContext),
    mutations: [...undoMutations, ...changeMutations],
    undoMutations,
    records: plan.records,
  };
}
