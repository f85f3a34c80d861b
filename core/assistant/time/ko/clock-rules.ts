import { buildPattern } from '../build-pattern';
import { addClockMinutes, buildClock } from '../clock-time';
import { TIME_ZONES_BY_ABBREVIATION, TIME_ZONES_BY_NAME } from '../named-time-zones';
import type { TimeExpression } from '../time-expression';
import type { Captures, Surroundings, TimeRule } from '../time-grammar';

import { AFTER_DATE, EARLIER, MINUTE_UNIT, WORD_END } from './patterns';
import { DAY_PARTS, MEAL_WORDS, MERIDIEMS, UNAMBIGUOUS_DAY_PARTS } from './vocabulary';

const HALF_HOUR_MIN = 30;

/** Captures a part of the day and a meridiem, as in "저녁 오후 5시". */
const PREFIX = buildPattern`(?:(?:이른 |늦은 )?(${DAY_PARTS})(?:에| 일찍)? ?)?(?:(${MERIDIEMS}) ?)?`;
const HOUR = /(\d{1,2}) ?시(?!간|즌|리즈|절)/;
const SECONDS = / ?\d{1,2} ?초/;
const MINUTES = buildPattern`(반| 반${WORD_END})| ?(\d{1,2}) ?${MINUTE_UNIT}${SECONDS}?| ?정각`;

function readClock(
  [word = '', meridiemWord = word, hour = '']: Captures,
  minute: number,
): TimeExpression | null {
  const clock = buildClock(hour, minute, MERIDIEMS[meridiemWord]);
  if (!clock) return null;
  if (hour === '24') return { clock, dayPart: 'night' };
  return word && !(word in MERIDIEMS) ? { clock, dayPart: DAY_PARTS[word] } : { clock };
}

/** "오후 3시", "7시 반", "8시 10분 전". */
const spokenClockRule: TimeRule = {
  pattern: buildPattern`${PREFIX}${HOUR}${MINUTES}?((?<=분) ?${EARLIER})?`,
  read: ([dayPart, meridiem, hour, half, minutes = '0', earlier]) => {
    const minute = half ? HALF_HOUR_MIN : Number(minutes);
    // "3시 40분 전에" means "before 3:40".
    if (!earlier || minute >= HALF_HOUR_MIN) return readClock([dayPart, meridiem, hour], minute);
    const expression = readClock([dayPart, meridiem, hour], 0);
    return expression?.clock
      ? { ...expression, clock: addClockMinutes(expression.clock, -minute) }
      : null;
  },
};

const NUMBER_END = /(?=$|[,.!?](?!\d)| ?-|부터|에|까지|요)/;

const MINUTES_OR_END = buildPattern`:(\d\d)(?!\d)|(?= ?[ap]m)|${NUMBER_END}`;

/** "15:30", "3pm", and the bare hour of "오전 11부터" or "3-4시". */
const numericClockRule: TimeRule = {
  pattern: buildPattern`${PREFIX}(\d{1,2})${MINUTES_OR_END}(?: ?([ap]m))?`,
  read: ([dayPart, meridiem, hour, minutes = '0', latinMeridiem]) =>
    readClock([dayPart, latinMeridiem ?? meridiem, hour], Number(minutes)),
  isTentative: ([dayPart, meridiem, , ...markers]) =>
    ![dayPart, meridiem, ...markers].some(Boolean),
};

const namedClockRule: TimeRule = {
  pattern: buildPattern`(?:[낮밤] )?(정오|자정)${WORD_END}(?! ?12 ?시)`,
  read: ([name]) => readClock(name === '정오' ? ['오후', '오후', '12'] : ['밤', '오전', '12'], 0),
};

const BEFORE_TIME_PARTICLE = /^(?:에|엔|쯤|까지|부터|으로| 에 | ?중[에으])/;
const BEFORE_MEAL_WORD = buildPattern`^(?:[을은도]? ?${MEAL_WORDS}|을)`;

function isDayPartPosition({ before, after }: Surroundings): boolean {
  return (
    BEFORE_TIME_PARTICLE.test(after) || (AFTER_DATE.test(before) && !BEFORE_MEAL_WORD.test(after))
  );
}

/** "저녁에" and "내일 저녁" are times, and "저녁 약속" is a title. */
const dayPartRule: TimeRule = {
  pattern: buildPattern`(?:이른 |늦은 )?(${DAY_PARTS})( ?(?:때|시간|일찍|늦게|무렵|마다))?${WORD_END}`,
  read: ([name = '', qualifier]) =>
    qualifier === '마다'
      ? { dayPart: DAY_PARTS[name], isRepeating: true }
      : { dayPart: DAY_PARTS[name] },
  isTentative: ([name = '', qualifier], surroundings) =>
    !qualifier && !UNAMBIGUOUS_DAY_PARTS.includes(name) && !isDayPartPosition(surroundings),
};

const ZONE_WORD = /시간|시각|기준/;
// Looking for `ZONE_WORD` before trying every name keeps long texts fast.
const NAME_START = buildPattern`(?<![가-힣])(?=.{2,12}${ZONE_WORD})`;
const ZONE_NAME = buildPattern`${NAME_START}(${TIME_ZONES_BY_NAME}) ?(?:현지 ?)?${ZONE_WORD}`;
const ZONE_ABBREVIATION = buildPattern`\b(${TIME_ZONES_BY_ABBREVIATION})\b`;
const NEARBY_CLOCK = /\d ?(?:시|:|[ap]m)|정오|자정/;

/** "뉴욕 시간으로 오후 4시", "오전 9시 PST". */
const timeZoneRule: TimeRule = {
  pattern: buildPattern`(?:${ZONE_NAME}|${ZONE_ABBREVIATION})(?: ?기준)?(?:으?로)?`,
  read: ([name = '', abbreviation = ''], { before, after }) =>
    NEARBY_CLOCK.test(before + after)
      ? { timeZone: TIME_ZONES_BY_NAME[name] ?? TIME_ZONES_BY_ABBREVIATION[abbreviation] }
      : null,
};

export const KO_CLOCK_RULES = [
  spokenClockRule,
  numericClockRule,
  namedClockRule,
  dayPartRule,
  timeZoneRule,
];
