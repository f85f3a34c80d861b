import { MAX_MESSAGE_LENGTH } from '../limits';
import type { ActionRef } from '../records/message';

import type { Intent } from './intent';
import { parseUtterance, type TimeSpan } from './parser/parse-utterance';
import type { Outcome } from './planner/outcome';
import { MAX_ACTION_COUNT, planActions } from './planner/plan-actions';
import { buildEmptyContext, type Utterance } from './planner/plan-context';
import { hasNewValue } from './planner/plan-update';
import { getRecordTitle, type TypedRecord } from './planner/typed-record';

interface IntentSummary {
  type: ActionRef['type'] | null;
  action: 'create' | 'update' | 'complete' | 'delete' | 'query';
  /** A new record's title, an image's prompt, or the keywords that name stored records. */
  title: string;
}

/** `record` is what would be created. It is null for a change to a stored record and when the assistant would ask. */
export type ActionPreview = IntentSummary &
  (TypedRecord | { record: null }) & { timeSpans: TimeSpan[] };

export interface UtterancePreview {
  actions: ActionPreview[];
  /** Whether the utterance is a whole command, which may send itself after a silence. */
  isComplete: boolean;
}

const TYPES_BY_CREATE_KIND = {
  createEvent: 'event',
  createReminder: 'reminder',
  createTask: 'task',
} as const;

function summarizeIntent(intent: Intent): IntentSummary | null {
  switch (intent.kind) {
    case 'createEvent':
    case 'createReminder':
    case 'createTask':
      return { type: TYPES_BY_CREATE_KIND[intent.kind], action: 'create', title: intent.title };
    case 'createDiaryEntry':
      return { type: 'diary', action: 'create', title: '' };
    case 'image':
      return { type: 'image', action: 'create', title: intent.prompt };
    case 'update':
    case 'complete':
    case 'delete':
      return {
        type: intent.target.recordType ?? null,
        action: intent.kind,
        title: intent.target.keywords.join(' '),
      };
    case 'query':
      return {
        type: intent.recordTypes[0] ?? null,
        action: 'query',
        title: intent.keywords.join(' '),
      };
    case 'undo':
    case 'smallTalk':
      return null;
  }
}

/** People pause while dictating a diary entry, and before they get to a title or a time. */
function mayContinue(outcome: Outcome): boolean {
  if (outcome.kind === 'change') return outcome.subject.type === 'diary';
  if (outcome.kind !== 'question') return false;
  return (
    outcome.field !== 'time' || outcome.reason === 'missingDate' || outcome.reason === 'missingTime'
  );
}

/** What the server's parser and planner would make of `text`, without the user's stored records. */
export function previewActions(text: string, context: Omit<Utterance, 'text'>): UtterancePreview {
  const { language, assistantName } = context.profile;
  const parsedActions = parseUtterance(text, language, assistantName).actions.slice(
    0,
    MAX_ACTION_COUNT,
  );
  const transcript = text.slice(0, MAX_MESSAGE_LENGTH);
  const { outcomes } = planActions(
    parsedActions.map(({ intent }) => intent),
    buildEmptyContext({ ...context, text: transcript }),
  );

  const actions = parsedActions.flatMap(({ intent, timeSpans }, index): ActionPreview[] => {
    const summary = summarizeIntent(intent);
    const outcome = outcomes[index];
    if (outcome?.kind === 'change')
      return [
        { ...outcome.subject, action: 'create', title: getRecordTitle(outcome.subject), timeSpans },
      ];
    return summary ? [{ ...summary, record: null, timeSpans }] : [];
  });
  const lacksNewValue = parsedActions.some(
    ({ intent }) => intent.kind === 'update' && !hasNewValue(intent),
  );
  return {
    actions,
    isComplete: outcomes.length > 0 && !lacksNewValue && !outcomes.some(mayContinue),
  };
}
