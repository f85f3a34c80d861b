import { type ActionRef, conflictSchema } from '../../records/message';
import type { Outcome } from '../planner/outcome';
import {
  findRecord,
  getRecordTitle,
  mergeRecords,
  toRecordRef,
  type TypedRecord,
} from '../planner/typed-record';

const MAX_CITED_CARD_COUNT = 10;

function buildCitedCard(item: TypedRecord): ActionRef {
  return {
    ...toRecordRef(item),
    action: 'cited',
    title: getRecordTitle(item),
    changes: [],
    conflicts: [],
  };
}

function buildActionCards(outcome: Outcome): ActionRef[] {
  if (outcome.kind === 'image') {
    return [
      {
        type: 'image',
        id: outcome.id,
        action: 'created',
        title: outcome.prompt,
        changes: [],
        conflicts: [],
      },
    ];
  }
  if (outcome.kind !== 'change') return [];
  const { action, subject, changes, conflicts } = outcome;
  return [
    {
      ...buildCitedCard(subject),
      action,
      changes,
      conflicts: conflicts.map((event) => conflictSchema.parse(event)),
    },
  ];
}

function listCitedRecords(outcome: Outcome): TypedRecord[] {
  // The options of "which one?" already show its records.
  if (outcome.kind === 'question' && outcome.field === 'record') return [];
  return 'records' in outcome ? outcome.records : [];
}

/** A card for each action, then one for each other record that the reply refers to. */
export function buildCards(outcomes: Outcome[]): ActionRef[] {
  const subjects = outcomes
    .filter((outcome) => outcome.kind === 'change')
    .map(({ subject }) => subject);
  const citedRecords = mergeRecords(outcomes.flatMap(listCitedRecords)).filter(
    (item) => !findRecord(subjects, toRecordRef(item)),
  );
  return [
    ...outcomes.flatMap(buildActionCards),
    ...citedRecords.slice(0, MAX_CITED_CARD_COUNT).map(buildCitedCard),
  ];
}
