import { COLLECTION_BY_ACTION_TYPE } from '../../records/message';
import { buildDeleteMutation, buildUpdateMutation, type Mutation } from '../../records/mutation';
import { buildEventDeletion } from '../../scheduling/event-mutations';

import { buildChange } from './build-change';
import { attachReminder } from './event-reminder';
import { findTargets, pinTarget } from './find-targets';
import { buildRejection, type Outcome, type TargetedIntent } from './outcome';
import type { PlanContext } from './plan-context';
import { planDiaryCreation } from './plan-create';
import { planUpdate } from './plan-update';
import { findRecord, getLinkedRef, toRecordRef, type TypedRecord } from './typed-record';

const MAX_CHOICE_COUNT = 5;
const MAX_BULK_RECORD_COUNT = 50;

function buildCompletion({ type, record }: TypedRecord, { now }: PlanContext): Mutation[] {
  if (type === 'task')
    return [
      buildUpdateMutation('tasks', record, {
        status: 'done',
        completedAt: record.completedAt ?? now,
      }),
    ];
  if (type === 'reminder') return [buildUpdateMutation('reminders', record, { status: 'done' })];
  return [];
}

function buildDeletion(subject: TypedRecord, context: PlanContext): Mutation[] {
  if (subject.type === 'event') return buildEventDeletion(attachReminder(subject.record, context));

  const deletion = buildDeleteMutation(COLLECTION_BY_ACTION_TYPE[subject.type], subject.record.id);
  const linkedRef = getLinkedRef(subject);
  const source = linkedRef && findRecord(context.records, linkedRef);
  if (source?.type !== 'event') return [deletion];
  return [
    deletion,
    buildUpdateMutation('events', source.record, { reminderOffsetMin: null, reminderId: null }),
  ];
}

function planForRecord(
  intent: TargetedIntent,
  subject: TypedRecord,
  context: PlanContext,
): Outcome {
  if (intent.kind === 'update') return planUpdate(intent, subject, context);
  if (intent.kind === 'complete')
    return buildChange('completed', buildCompletion(subject, context), context);

  const isConfirmed = context.confirmedRefs.some((ref) => ref.id === subject.record.id);
  if (subject.type === 'diary' && !isConfirmed) {
    return { kind: 'question', field: 'confirmation', intent, records: [subject] };
  }
  return buildChange('deleted', buildDeletion(subject, context), context);
}

/** Plans a change to stored records. It acts at once only on a single, exact match. */
export function planTargetedIntent(
  intent: TargetedIntent,
  newRecordId: string,
  context: PlanContext,
): Outcome {
  const { records, isPartialMatch } = findTargets(intent, context);
  const [subject] = records;

  if (intent.kind === 'complete' && intent.diaryText && (!subject || isPartialMatch)) {
    return planDiaryCreation(
      { kind: 'createDiaryEntry', polishedText: intent.diaryText, time: intent.target.time },
      newRecordId,
      context,
    );
  }
  if (!subject) return buildRejection('noMatch');
  if (intent.target.isBulk) {
    return {
      kind: 'question',
      field: 'confirmation',
      intent,
      records: records.slice(0, MAX_BULK_RECORD_COUNT),
    };
  }
  if (records.length > 1) {
    return {
      kind: 'question',
      field: 'record',
      intent,
      records: records.slice(0, MAX_CHOICE_COUNT),
    };
  }
  if (isPartialMatch) return { kind: 'question', field: 'confirmation', intent, records };
  return planForRecord(pinTarget(intent, toRecordRef(subject)), subject, context);
}
