import { minutesInHour } from 'date-fns/constants';

import type { Language } from '../../records/fields';
import type { Intent } from '../intent';
import { detectLanguage } from '../parser/detect-language';
import { buildPattern } from '../time/build-pattern';
import { CORRECTION_WORDS as EN_CORRECTION_WORDS } from '../time/en/vocabulary';
import { extractTimes } from '../time/extract-times';
import { CORRECTION_WORDS as KO_CORRECTION_WORDS } from '../time/ko/vocabulary';

import type { Conversation } from './conversation';
import type { PlanContext } from './plan-context';

/** After "in an hour", 2 counts hours and 20 counts minutes. */
const MAX_HOUR_COUNT = 9;

const CORRECTION = buildPattern`(?:${[...EN_CORRECTION_WORDS, ...KO_CORRECTION_WORDS]}[ ,.]+){1,4}`;
const ENDING = /(?:,? (?:please|instead)|으?로(?: 해 ?줘)?)?[.!]?$/;
const CORRECTED_VALUE_PATTERN = buildPattern`^${CORRECTION}(.{1,20}?)${ENDING}`;

/** The number in a correction that gives no unit: "actually 20", "아니 이십". */
function readCorrectedCount(text: string, fallbackLanguage: Language): number | null {
  const value = CORRECTED_VALUE_PATTERN.exec(text.trim().toLowerCase())?.[1];
  if (!value) return null;
  // The time grammar reads number words only inside a time phrase.
  const language = detectLanguage(text, fallbackLanguage);
  const offsetText = language === 'ko' ? `${value}분 뒤` : `in ${value} minutes`;
  const [phrase] = extractTimes(offsetText, language);
  const isWholeText = phrase?.startIndex === 0 && phrase.endIndex === offsetText.length;
  return isWholeText ? (phrase.expression.offsetMin ?? null) : null;
}

/** The offset that set the time of the record last discussed, or null if none did. */
function findDiscussedOffsetMin(
  { topicTranscripts, discussedRefs }: Conversation,
  language: Language,
): number | null {
  const request = topicTranscripts.find((text) => !readCorrectedCount(text, language)) ?? '';
  const phrases = extractTimes(request, detectLanguage(request, language));
  const times = phrases.map(({ expression }) => expression);
  const offsetMin = times.find((time) => time.offsetMin)?.offsetMin;
  if (offsetMin) return offsetMin;
  // A reminder has no length, so "a timer for 10 minutes" is an offset too.
  const isReminder = discussedRefs.some(({ type }) => type === 'reminder');
  const isTimer = isReminder && !times.some(({ clock }) => clock);
  return isTimer ? (times[0]?.durationMin ?? null) : null;
}

/** Reads "actually 20" after "in 10 minutes" as a new offset. Null for any other transcript. */
export function readOffsetCorrection(
  conversation: Conversation,
  { transcript, language }: PlanContext,
): Intent | null {
  const count = readCorrectedCount(transcript, language);
  const previousOffsetMin = count && findDiscussedOffsetMin(conversation, language);
  if (!count || !previousOffsetMin) return null;
  const isHourCount = previousOffsetMin >= minutesInHour && count <= MAX_HOUR_COUNT;
  const offsetMin = isHourCount ? count * minutesInHour : count;
  return { kind: 'update', target: { keywords: [] }, time: { offsetMin } };
}
