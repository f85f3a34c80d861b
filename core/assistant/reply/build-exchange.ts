import { addMilliseconds } from 'date-fns';

import { getReplyId, type Message } from '../../records/message';
import type { Outcome } from '../planner/outcome';
import type { PlanContext } from '../planner/plan-context';

import { buildReply, type Persona } from './build-reply';

export interface Exchange {
  userMessage: Message;
  reply: Message;
}

/** The diary entries that the model read, and so may quote. */
function listQuotedEntryIds(outcomes: Outcome[]): string[] {
  return outcomes
    .flatMap((outcome) => (outcome.kind === 'modelText' ? outcome.sourceRecords : []))
    .filter(({ type }) => type === 'diary')
    .map(({ record }) => record.id);
}

/** The two messages that record an utterance and what came of it. */
export function buildExchange(
  outcomes: Outcome[],
  persona: Persona,
  context: PlanContext,
): Exchange {
  const { messageId, userId, now, transcript } = context;
  const reply = buildReply(outcomes, persona, context);
  const isUnrecognized = outcomes.some(
    (outcome) => outcome.kind === 'rejection' && outcome.reason === 'unrecognized',
  );
  const offeredDiaryEntryId = isUnrecognized ? `${messageId}-diary` : null;
  const entryCards = reply.actionRefs.filter(
    ({ type, action }) => type === 'diary' && action === 'created',
  );
  const spokenEntryIds = offeredDiaryEntryId
    ? [offeredDiaryEntryId]
    : entryCards.map(({ id }) => id);
  // A reply holds none of a new entry's words, so it outlives the entry if it reports anything else.
  const isAboutOneEntry = outcomes.length === 1;

  const userMessage: Message = {
    id: messageId,
    userId,
    role: 'user',
    text: transcript,
    actionRefs: [],
    clarification: null,
    offeredDiaryEntryId: null,
    diaryEntryIds: spokenEntryIds,
    cardStates: {},
    createdAt: now,
  };
  return {
    userMessage,
    reply: {
      ...userMessage,
      ...reply,
      id: getReplyId(messageId),
      role: 'assistant',
      assistantName: persona.assistantName,
      offeredDiaryEntryId,
      diaryEntryIds: [...(isAboutOneEntry ? spokenEntryIds : []), ...listQuotedEntryIds(outcomes)],
      createdAt: addMilliseconds(now, 1).toISOString(),
    },
  };
}
