import { buildPattern } from '../build-pattern';

import { DAY_OFFSETS, DAY_PARTS, ENDINGS, PARTICLES, WEEKDAYS } from './vocabulary';

const TIME_WORD_ENDING =
  /요일|매[일주달월년]|\d ?[년월일시]|시간|부터|에서|[번음난] ?[주달]|[내작]년|올해/;

/** Speech recognisers often omit spaces, so a time word may follow another one directly. */
const PRECEDING_TIME_WORD = buildPattern`${DAY_OFFSETS}|${DAY_PARTS}|${TIME_WORD_ENDING}`;
const FOLLOWING_TIME_WORD = buildPattern`${DAY_PARTS}|${WEEKDAYS}요일|정각|정오|자정`;

export const WORD_START = buildPattern`(?<![가-힣])|(?<=${PRECEDING_TIME_WORD})`;
export const WORD_END = buildPattern`(?![가-힣])|(?=${PARTICLES}|${ENDINGS}|${FOLLOWING_TIME_WORD})`;

/** Tests the text before a match: the match does not start inside another word ("국내일정"). */
export const AT_WORD_START = buildPattern`$${WORD_START}`;
export const AFTER_DATE = buildPattern`(?:${DAY_OFFSETS}|[요매평\d] ?일|날|주말)(?:에|은)? ?$`;

/** Not the 분 of "3분기" or "3분의 1". */
export const MINUTE_UNIT = /분(?!기(?!상|차)|의 ?\d|이서)/;
export const LATER = buildPattern`(?:뒤|이?후)${WORD_END}|있다가?|지나서|지나면|이따가?|안에|이내|내에|내로`;
export const EARLIER = buildPattern`전(?!까지)${WORD_END}`;
