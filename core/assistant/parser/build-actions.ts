import type { Intent, IntentOf } from '../intent';
import { mergeTimeExpressions } from '../time/merge-time-expressions';

import { createClause, mergeTimes } from './clause';
import { extractFields } from './extract-fields';
import type { Request } from './link-requests';
import { listMaskedTimes, type MaskedTime } from './mask-times';

export interface TimeSpan {
  startIndex: number;
  endIndex: number;
}

export interface ParsedAction {
  intent: Intent;
  /** The action's time phrases, as indexes into the parsed text. */
  timeSpans: TimeSpan[];
}

function isScheduling(
  intent: Intent | undefined,
): intent is IntentOf<'createEvent' | 'createReminder'> {
  return intent?.kind === 'createEvent' || intent?.kind === 'createReminder';
}

function listSpans(times: MaskedTime[]): TimeSpan[] {
  return times.map(({ startIndex, endIndex }) => ({ startIndex, endIndex }));
}

/** One action, or one for each time in a list: "gym on Monday and Wednesday at 6". */
function expandRequest({ kind, clause }: Request): ParsedAction[] {
  const listText = clause.vocabulary.speech.timeList.exec(clause.text)?.[0];
  if (!listText || (kind !== 'createEvent' && kind !== 'createReminder')) {
    return [{ intent: extractFields(kind, clause), timeSpans: listSpans(clause.times) }];
  }
  const listedTimes = listMaskedTimes(listText, clause.timesByPlaceholder);
  const { date, clock, endClock, dayPart } = mergeTimes(listedTimes) ?? {};
  return listedTimes.map(({ placeholder }) => {
    const item = createClause(clause.text.replace(listText, placeholder), clause);
    const sharedTime = item.time?.clock ? { date } : { date, clock, endClock, dayPart };
    const intent = {
      ...extractFields(kind, item),
      time: mergeTimeExpressions(sharedTime, item.time),
    };
    return { intent, timeSpans: listSpans(item.times) };
  });
}

/** "Tomorrow dentist at 2 and dinner at 8" dates both. An offset still counts from now. */
function carryDate(intent: Intent, previousIntent: Intent | undefined): Intent {
  if (!isScheduling(intent) || !isScheduling(previousIntent)) return intent;
  const { date, shiftDays } = previousIntent.time ?? {};
  if (!date || !intent.time || intent.time.date || intent.time.offsetMin) return intent;
  return { ...intent, time: mergeTimeExpressions(intent.time, { date, shiftDays }) };
}

export function buildActions(requests: Request[]): ParsedAction[] {
  const actions: ParsedAction[] = [];
  for (const { intent, timeSpans } of requests.flatMap(expandRequest)) {
    actions.push({ intent: carryDate(intent, actions.at(-1)?.intent), timeSpans });
  }
  return actions;
}
