import type { TimeExpression, TimePhrase } from '../time/time-expression';
import { PLACEHOLDER, trimPunctuation } from './patterns';

type TimeRole = 'time' | 'amount' | 'lead';

/** The start of each role's range, as matched by `TIME`, `AMOUNT` and `LEAD`. */
const FIRST_CHAR_CODES: Record<TimeRole, number> = { time: 0xe000, amount: 0xe800, lead: 0xf000 };
const MAX_PHRASE_COUNT = 0x800;

const PLACEHOLDER_PATTERN = new RegExp(PLACEHOLDER, 'g');

export interface MaskedTime extends TimePhrase {
  role: TimeRole;
  placeholder: string;
  sourceText: string;
}

export type TimesByPlaceholder = ReadonlyMap<string, MaskedTime>;

function getTimeRole({ date, clock, dayPart, durationMin, offsetMin }: TimeExpression): TimeRole {
  if (date || clock || dayPart) return 'time';
  if (offsetMin) return offsetMin < 0 ? 'lead' : 'time';
  return durationMin ? 'amount' : 'time';
}

/**
 * Replaces each time phrase with one placeholder character. Later stages can then cut and rewrite
 * the text freely, and their patterns need no knowledge of how times are worded.
 */
export function maskTimes(
  text: string,
  phrases: TimePhrase[],
): { maskedText: string; timesByPlaceholder: TimesByPlaceholder } {
  const timesByPlaceholder = new Map<string, MaskedTime>();
  let maskedText = '';
  let copiedLength = 0;
  phrases.slice(0, MAX_PHRASE_COUNT).forEach((phrase, index) => {
    const role = getTimeRole(phrase.expression);
    const placeholder = String.fromCharCode(FIRST_CHAR_CODES[role] + index);
    const sourceText = text.slice(phrase.startIndex, phrase.endIndex);
    timesByPlaceholder.set(placeholder, { ...phrase, role, placeholder, sourceText });
    maskedText += text.slice(copiedLength, phrase.startIndex) + placeholder;
    copiedLength = phrase.endIndex;
  });
  return { maskedText: maskedText + text.slice(copiedLength), timesByPlaceholder };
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
  return trimPunctuation(maskedText.replace(PLACEHOLDER_PATTERN, ' '));
}
