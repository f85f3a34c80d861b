import type { InvalidTime, TimeAmbiguity } from '../time/time-resolution';

import {
  buildRejection,
  type Question,
  type Rejection,
  type TimedIntent,
  type TitledIntent,
} from './outcome';
import { getRecordTitle, type TypedRecord } from './typed-record';

export const UNKNOWN_DATE: TimeAmbiguity = {
  status: 'ambiguous',
  reason: 'missingDate',
  options: [],
};

export function askForTitle(intent: TitledIntent): Question {
  return { kind: 'question', field: 'title', intent, records: [] };
}

/** `movedRecord` is the stored record whose time is being changed, if any. */
export function askForTime(
  intent: TimedIntent,
  resolution: TimeAmbiguity | InvalidTime,
  movedRecord?: TypedRecord,
): Question | Rejection {
  if (resolution.status === 'invalid') return buildRejection('invalidTime');
  return {
    kind: 'question',
    field: 'time',
    intent,
    title: movedRecord ? getRecordTitle(movedRecord) : (intent.title ?? ''),
    reason: resolution.reason,
    options: resolution.options,
    records: movedRecord ? [movedRecord] : [],
  };
}
