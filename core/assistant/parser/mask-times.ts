import { minutesInDay } from 'date-fns/constants';

import type { TimeExpression, TimePhrase } from '../time/time-expression';

import { PLACEHOLDER, trimPunctuation } from './patterns';
import type { Vocabulary } from './vocabulary';

type TimeRole = 'time' | 'amount' | 'lead';

/** The start of each role's range, as matched by `TIME`, `AMOUNT` and `LEAD`. */
const FIRST_CHAR_CODES: Record<TimeRole, number> = { time: 0xe000, amount: 0xe800, lead: 0xf000 };
const MAX_PHRASE_COUNT = 0x800;
const DAY_COUNTS = { day: 1, week: 7, month: 30, year: 365 };

const PLACEHOLDER_PATTERN = new RegExp(PLACEHOLDER, 'g');
const SPACED_PLACEHOLDER_PATTERN = new RegExp(` ?${PLACEHOLDER}`, 'g');
const SPACE_RUN_PATTERN = / +/g;

export interface MaskedTime extends TimePhrase {
  role: TimeRole;
  /** Signed minutes, for a phrase that can measure a distance: "two days before" is -2880. */
  distanceMin: number | null;
  placeholder: string;
  sourceText: string;
}

export type TimesByPlaceholder = ReadonlyMap<string, MaskedTime>;

interface MaskedText {
  maskedText: string;
  timesByPlaceholder: TimesByPlaceholder;
}

function getDistanceMin(expression: TimeExpression, isDistancePhrase: boolean): number | null {
  const { date, clock, dayPart, offsetMin, durationMin } = expression;
  if (clock || dayPart) return null;
  if (!date) return offsetMin ?? durationMin ?? null;
  if (date.kind !== 'relative' || !isDistancePhrase) return null;
  return date.offset * DAY_COUNTS[date.unit] * minutesInDay;
}

function getTimeRole({ durationMin }: TimeExpression, distanceMin: number | null): TimeRole {
  if (distanceMin === null) return 'time';
  if (distanceMin < 0) return 'lead';
  return distanceMin === durationMin ? 'amount' : 'time';
}

/**
 * Replaces each time phrase with one placeholder character. Later stages can then cut and rewrite
 * the text freely, and their patterns need no knowledge of how times are worded.
 */
export function maskTimes(text: string, phrases: TimePhrase[], { fields }: Vocabulary): MaskedText {
  const timesByPlaceholder = new Map<string, MaskedTime>();
  let maskedText = '';
  let copiedLength = 0;
  phrases.slice(0, MAX_PHRASE_COUNT).forEach(({ startIndex, endIndex, expression }, index) => {
    const sourceText = text.slice(startIndex, endIndex);
    const distanceMin = getDistanceMin(expression, fields.distancePhrase.test(sourceText));
    const role = getTimeRole(expression, distanceMin);
    const placeholder = String.fromCharCode(FIRST_CHAR_CODES[role] + index);
    timesByPlaceholder.set(placeholder, {
      startIndex,
      endIndex,
      expression,
      role,
      distanceMin,
      placeholder,
      sourceText,
    });
    maskedText += text.slice(copiedLength, startIndex) + placeholder;
    copiedLength = endIndex;
  });
  maskedText += text.slice(copiedLength);
  return {
    maskedText: maskedText.replaceAll('\n', '\n ').replace(SPACE_RUN_PATTERN, ' ').trim(),
    timesByPlaceholder,
  };
}

export function listMaskedTimes(maskedText: string, times: TimesByPlaceholder): MaskedTime[] {
  const placeholders = maskedText.match(PLACEHOLDER_PATTERN) ?? [];
  return placeholders.flatMap((placeholder) => times.get(placeholder) ?? []);
}

export function unmaskTimes(maskedText: string, times: TimesByPlaceholder): string {
  return maskedText.replace(
    PLACEHOLDER_PATTERN,
    (placeholder) => times.get(placeholder)?.sourceText ?? '',
  );
}

export function removePlaceholders(maskedText: string): string {
  return trimPunctuation(maskedText.replace(SPACED_PLACEHOLDER_PATTERN, ''));
}
