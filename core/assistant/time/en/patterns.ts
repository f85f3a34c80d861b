import { buildPattern } from '../build-pattern';

import {
  CORRECTION_WORDS,
  DAY_OFFSETS,
  FUNCTION_WORDS,
  MONTH_NAMES,
  WEEKDAY_NAMES,
} from './vocabulary';

export const ORDINAL_SUFFIX = /st|nd|rd|th/;
export const DAY_NUMBER = buildPattern`\d{1,2}${ORDINAL_SUFFIX}?`;
export const DAY_NAME = buildPattern`\b(?:${DAY_OFFSETS}|${WEEKDAY_NAMES}|tonight)\b`;
export const MONTH_AND_DAY = buildPattern`\b${MONTH_NAMES}\.? ${DAY_NUMBER}`;
export const DAY_AND_MONTH = buildPattern`\b${DAY_NUMBER} (?:of )?${MONTH_NAMES}`;
export const CORRECTION = buildPattern`[ ,.…-]+(?:${CORRECTION_WORDS}[ ,.…-]+){1,4}`;

const CLAUSE_END = / ?$| ?[,.!?;)-](?!\w)/;

/** Tests the text after a number: no noun follows that the number could count. */
export const STANDS_ALONE = buildPattern`^(?:${CLAUSE_END}| (?:${FUNCTION_WORDS}\b|${DAY_NAME}))`;
