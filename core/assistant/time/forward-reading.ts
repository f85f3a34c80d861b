import type { Language, LocalDate, LocalTime } from '../../records/fields';
import { toLocalDate, toLocalTime } from '../../scheduling/local-time';

import { extractTimes } from './extract-times';
import { joinParts } from './join-time-expressions';
import { resolveDateRange } from './resolve-dates';
import { resolveTimeExpression } from './resolve-time-expression';
import type { TimeExpression } from './time-expression';
import type { ScheduleContext, TimeContext } from './time-resolution';

interface ForwardReading {
  date: LocalDate;
  time: LocalTime | null;
  endTime: LocalTime | null;
}

function readWithoutAsking(
  expression: TimeExpression,
  context: ScheduleContext,
): ForwardReading | null {
  const resolution = resolveTimeExpression(expression, context);
  if (resolution.status === 'invalid') return null;
  if (resolution.status === 'ambiguous') {
    // By the calendar, "tomorrow" and "next Friday" are the later of their two dates.
    const isLaterDate =
      resolution.reason === 'afterMidnight' || resolution.reason === 'nextWeekday';
    const option = resolution.options.at(isLaterDate ? -1 : 0);
    return option ? readWithoutAsking(option.expression, context) : null;
  }
  const { timing, hasEnd } = resolution;
  return {
    date: toLocalDate(timing.start, context.timeZone),
    time: toLocalTime(timing.start, context.timeZone),
    endTime: hasEnd ? toLocalTime(timing.end, context.timeZone) : null,
  };
}

/**
 * The calendar reading of the first time in `text`, looking forward and asking nothing. Later
 * phrases fill in what the first leaves open: "at 3pm in Seoul on Friday".
 */
export function getForwardReading(
  text: string,
  language: Language,
  context: TimeContext,
): ForwardReading | null {
  const [first, ...others] = extractTimes(text, language).map((phrase) => phrase.expression);
  if (!first) return null;
  const expression = others.reduce((joined, other) => joinParts(joined, other) ?? joined, first);
  if (expression.clock || expression.offsetMin) {
    return readWithoutAsking(expression, { ...context, kind: 'event', subject: text });
  }
  const days = resolveDateRange(expression, { ...context, tense: 'future' });
  return days && { date: days.startDate, time: null, endTime: null };
}
