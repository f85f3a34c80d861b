import { compileKorean, LEAD, TIME } from '../patterns';
import type { FieldVocabulary } from '../vocabulary';

import {
  ALARM,
  CALENDAR,
  DIARY,
  EVENT,
  LIST,
  PLAN,
  REMINDER,
  TASK,
  VERY,
  WORD_END,
  WORD_START,
} from './words';

const PRIORITY = '(우선 순위|중요도)[는를가]?';
/** What may follow an adjective of urgency: "급한 일로". */
const AS_ITEM = `( [일거걸것건](이?야|이?니까|인?데|으?로)?${WORD_END})?`;
/** A word that can be part of a place's name, unlike a companion, a plan or a time. */
const PLACE_WORD = `(?!\\S{0,20}(랑|하고|[와과]|${PLAN}|${TIME}|,)\\s)\\S{1,20}\\s`;

const LOW_PRIORITY_PATTERN = compileKorean(
  `${PRIORITY} (낮[음게은춰]|내려|하${WORD_END})(으로)?|낮은 ${PRIORITY}로?`,
  `(안 (급한|중요한)|(급하|중요하)지 않은)${AS_ITEM}|천천히 해도 (돼|되는)|안 급해`,
  '(급한|중요한) [건거게] 아니[야고]|급하지[는도]? 않아',
);
const MEDIUM_PRIORITY_PATTERN = compileKorean(
  `${PRIORITY} (보통|중간)(으로)?|(보통|중간) ${PRIORITY}로?`,
);
const HIGH_PRIORITY_PATTERN = compileKorean(
  `${PRIORITY} (높[음게은여]|올려|최상|상${WORD_END})(으로)?|높은 ${PRIORITY}로?`,
  `(${VERY} )?(급한데|급하게|급히|(급해|중요해)요?)`,
  `(${VERY} )?(급한|중요한|긴급한)${AS_ITEM}|(긴급|최우선)(으로)?`,
);
const TASK_PATTERN = compileKorean(
  `${TASK}|(?<!${EVENT} )${LIST}|해야 [할하되돼해]|할 [거게]\\s`,
  '(급한|중요한|밀린) 일|(완료한|끝낸|안 한) [일거]',
);

export const fields: FieldVocabulary = {
  recordTypes: [
    ['diary', compileKorean(DIARY)],
    ['reminder', compileKorean(REMINDER, ALARM)],
    ['task', TASK_PATTERN],
    ['event', compileKorean(EVENT, CALENDAR, '약속')],
  ],
  priorities: [
    ['low', LOW_PRIORITY_PATTERN],
    ['medium', MEDIUM_PRIORITY_PATTERN],
    ['high', HIGH_PRIORITY_PATTERN],
  ],
  // 까지 also ends a range, and gives the time to arrive somewhere.
  deadline: compileKorean('까지(?<!(부터|에서).{0,20})(?!.{0,20}(가야|도착))|마감(?!일)|기한'),
  distancePhrase: compileKorean('[전뒤후](에|으?로)?$'),
  // It has no particle: "토요일 식당 예약".
  topicTime: compileKorean('(?<![에엔은는로쯤]|까지|부터|마다)$'),
  discussedDate: compileKorean(`${WORD_START}(그|같은) 날에?${WORD_END}`),
  alarm: compileKorean(ALARM, '기상'),
  wakeUp: { pattern: compileKorean('깨워|일어나야'), title: '기상' },
  noReminder: compileKorean('알림 없이'),
  eventReminder: compileKorean(
    `(?<=([고데줘어,.]|니까)\\s)(알림은 )?${LEAD}( 미리)?( (알[려림람]|리마인드|말해|해).{0,10})?$`,
  ),
  location: compileKorean(
    `(?<!\\S)(?<location>(${PLACE_WORD}){0,2}[가-힣\\w]{1,20}?) 에서의?${WORD_END}`,
  ),
};
