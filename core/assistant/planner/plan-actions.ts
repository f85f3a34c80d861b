import type { CalendarEvent } from '../../records/event';
import { findOverlappingEvents } from '../../scheduling/overlap';
import type { Intent } from '../intent';

import { answerQuery } from './answer-query';
import { applyMutations, hasChangedField } from './build-change';
import { applyDiscussedDate } from './discussed-date';
import type { Outcome } from './outcome';
import type { PlanContext } from './plan-context';
import {
  planDiaryCreation,
  planEventCreation,
  planImage,
  planReminderCreation,
  planTaskCreation,
} from './plan-create';
import { planTargetedIntent } from './plan-targeted';
import { planUndo } from './plan-undo';
import { listEvents, toRecordRef, type TypedRecord } from './typed-record';

/** Bounds the reads and writes of one message. */
export const MAX_ACTION_COUNT = 20;

export interface Plan {
  /** One for each intent, in order. */
  outcomes: Outcome[];
  /** The context's records after every change. */
  records: TypedRecord[];
}

function planIntent(intent: Intent, newRecordId: string, context: PlanContext): Outcome {
  switch (intent.kind) {
    case 'createEvent':
      return planEventCreation(applyDiscussedDate(intent, context), newRecordId, context);
    case 'createReminder':
      return planReminderCreation(applyDiscussedDate(intent, context), newRecordId, context);
    case 'createTask':
      return planTaskCreation(intent, newRecordId, context);
    case 'createDiaryEntry':
      return planDiaryCreation(intent, newRecordId, context);
    case 'image':
      return planImage(intent, newRecordId, context);
    case 'update':
    case 'complete':
    case 'delete':
      return planTargetedIntent(intent, newRecordId, context);
    case 'query':
      return answerQuery(intent, context);
    case 'undo':
      return planUndo(context);
    case 'smallTalk':
      return intent;
  }
}

/** The context in which the utterance's next intent is planned. */
function advanceContext(context: PlanContext, outcome: Outcome): PlanContext {
  if (outcome.kind === 'image')
    return { ...context, remainingImageCount: context.remainingImageCount - 1 };
  if (!('mutations' in outcome)) return context;
  const subjects = outcome.kind === 'change' ? [outcome.subject] : outcome.records;
  return {
    ...context,
    records: applyMutations(context.records, outcome.mutations),
    discussedRefs: subjects.map(toRecordRef),
  };
}

/** The event that `outcome` creates or moves, which therefore needs an overlap check. */
export function getScheduledEvent(outcome: Outcome): CalendarEvent | null {
  if (outcome.kind !== 'change' || outcome.action === 'deleted' || outcome.subject.type !== 'event')
    return null;
  return hasChangedField(outcome, 'start') || hasChangedField(outcome, 'end')
    ? outcome.subject.record
    : null;
}

/** Of two events in one utterance that overlap, only the later one reports it. */
function addConflicts(outcomes: Outcome[], records: TypedRecord[]): Outcome[] {
  const scheduledEvents = outcomes.map(getScheduledEvent);
  return outcomes.map((outcome, index) => {
    const event = scheduledEvents[index];
    if (!event || outcome.kind !== 'change') return outcome;
    const laterIds = scheduledEvents.slice(index + 1).map((laterEvent) => laterEvent?.id);
    const candidates = listEvents(records).filter(({ id }) => !laterIds.includes(id));
    return { ...outcome, conflicts: findOverlappingEvents(event, candidates) };
  });
}

/** Decides what each intent does. Pure: it reads only `initialContext` and writes nothing. */
export function planActions(intents: Intent[], initialContext: PlanContext): Plan {
  const outcomes: Outcome[] = [];
  let context = initialContext;
  for (const [index, intent] of intents.entries()) {
    const outcome = planIntent(intent, `${context.messageId}-${index}`, context);
    outcomes.push(outcome);
    context = advanceContext(context, outcome);
  }
  // Overlaps are checked last, so that swapping two events in one utterance reports none.
  const { records } = context;
  return { outcomes: addConflicts(outcomes, records), records };
}
