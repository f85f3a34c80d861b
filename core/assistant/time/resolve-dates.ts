import { addInstantMinutes, type DateRange, toLocalDate } from '../../scheduling/local-time';

import { findDays } from './find-days';
import { toLocalMoment } from './local-moment';
import type { TimeExpression } from './time-expression';
import { findDateAmbiguity } from './time-questions';
import type { DueDateResolution, Tense, TimeContext } from './time-resolution';

/** The days that a question, a target or a diary utterance is about; null if it names none. */
export function resolveDateRange(
  expression: TimeExpression | null | undefined,
  { now, timeZone, tense }: TimeContext & { tense: Tense },
): DateRange | null {
  if (!expression) return null;
  if (expression.offsetMin) {
    const date = toLocalDate(addInstantMinutes(now, expression.offsetMin), timeZone);
    return { startDate: date, endDate: date };
  }
  const today = toLocalDate(now, timeZone);
  return findDays(expression, { today, fromDate: today, tense });
}

/** A task is due on the last day of a period, and today if only a time of day was said. */
export function resolveDueDate(
  expression: TimeExpression | null | undefined,
  context: TimeContext,
): DueDateResolution {
  if (!expression) return { status: 'resolved', date: null };
  const localNow = toLocalMoment(context.now, context.timeZone);
  const ambiguity = findDateAmbiguity(expression, localNow);
  if (ambiguity) return ambiguity;

  const days = resolveDateRange(expression, { ...context, tense: 'future' });
  if (days) return { status: 'resolved', date: days.endDate };
  if (expression.date) return { status: 'invalid' };
  return {
    status: 'resolved',
    date: expression.clock || expression.dayPart ? localNow.date : null,
  };
}
