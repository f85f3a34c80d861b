import type { IntentOf } from '../intent';
import { mergeTimeExpressions } from '../time/merge-time-expressions';

import { type Clause, getLeadMin, mergeTimes } from './clause';
import { extractTarget } from './extract-reference';
import { listMaskedTimes, unmaskTimes } from './mask-times';
import {
  capitalizeText,
  findTableValue,
  type PatternTable,
  PLACEHOLDER,
  removeMatches,
} from './patterns';

type Change = Omit<IntentOf<'update'>, 'kind'>;

const TIME_RUN_PATTERN = new RegExp(`${PLACEHOLDER}(?: ${PLACEHOLDER})*`, 'g');
const QUOTE_PATTERN = /^["'“]|["'”]$/g;

function findTextChange(
  clause: Clause,
  patterns: readonly RegExp[],
): { target: Change['target']; value: string } | null {
  const groups = patterns.map((pattern) => pattern.exec(clause.text)?.groups).find(Boolean);
  if (!groups?.value) return null;
  return {
    target: extractTarget(groups.target ?? '', clause),
    value: unmaskTimes(groups.value, clause.timesByPlaceholder).trim().replace(QUOTE_PATTERN, ''),
  };
}

function findRename(clause: Clause): Change | null {
  const change = findTextChange(clause, clause.vocabulary.references.renames);
  return change && { target: change.target, title: capitalizeText(change.value) };
}

function findRelocation(clause: Clause): Change | null {
  const change = findTextChange(clause, clause.vocabulary.references.relocations);
  return change && { target: change.target, location: change.value };
}

function findPriorityChange(clause: Clause): Change | null {
  const entry = clause.vocabulary.fields.priorities.find(([, pattern]) =>
    pattern.test(clause.text),
  );
  if (!entry) return null;
  const [priority, pattern] = entry;
  return { target: extractTarget(removeMatches(clause.text, pattern), clause), priority };
}

function findReminderChange(clause: Clause): Change | null {
  const { reminderChange, reminderRemoval } = clause.vocabulary.references;
  const reminderOffsetMin = reminderRemoval.test(clause.text) ? 0 : getLeadMin(clause);
  if (reminderOffsetMin === null || !reminderChange.test(clause.text)) return null;
  const target = extractTarget(clause.text, clause);
  // The word "reminder" names the field here, and not the type of the record.
  return { target: { ...target, recordType: null }, reminderOffsetMin };
}

/** The signed minutes of the last time phrase, if a word in `directions` gives its sign. */
function findDistance(
  clause: Clause,
  directions: PatternTable<1 | -1>,
): { target: Change['target']; minuteCount: number } | null {
  const { text, timesByPlaceholder } = clause;
  const phrase = clause.times.at(-1);
  const direction = findTableValue(directions, unmaskTimes(text, timesByPlaceholder));
  if (!phrase?.distanceMin || !direction) return null;
  return {
    target: extractTarget(text.replace(phrase.placeholder, ''), clause),
    minuteCount: phrase.role === 'lead' ? phrase.distanceMin : direction * phrase.distanceMin,
  };
}

function findShift(clause: Clause): Change | null {
  const distance = findDistance(clause, clause.vocabulary.references.shiftDirections);
  return distance && { target: distance.target, shiftMin: distance.minuteCount };
}

function findResize(clause: Clause): Change | null {
  const distance = findDistance(clause, clause.vocabulary.references.resizeDirections);
  return distance && { target: distance.target, extensionMin: distance.minuteCount };
}

/** The last time in the clause is the new one; any earlier time identifies the record. */
function extractTimeChange(clause: Clause): Change {
  const { text, timesByPlaceholder, vocabulary } = clause;
  const newTimeText = text.match(TIME_RUN_PATTERN)?.at(-1) ?? '';
  const target = extractTarget(text.replace(newTimeText, ''), clause);
  const time = mergeTimes(listMaskedTimes(newTimeText, timesByPlaceholder));
  const isNewRange = [text, unmaskTimes(newTimeText, timesByPlaceholder)].some((candidate) =>
    vocabulary.references.newRange.test(candidate),
  );
  const isRange = time && Boolean(time.endDate ?? (time.clock && time.endClock));
  if (!isRange || isNewRange) return { target, time };

  // "From 2 to 4" names the old time and then the new one.
  const { date, clock, endDate, endClock } = time;
  return {
    target: { ...target, time: mergeTimeExpressions(target.time, { date, clock }) },
    time: { date: endDate, clock: endClock },
  };
}

export function extractUpdate(clause: Clause): IntentOf<'update'> {
  const change =
    findRename(clause) ??
    findRelocation(clause) ??
    findPriorityChange(clause) ??
    findReminderChange(clause) ??
    findResize(clause) ??
    findShift(clause) ??
    extractTimeChange(clause);
  return { kind: 'update', ...change };
}
