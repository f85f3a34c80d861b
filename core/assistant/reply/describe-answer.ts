import { formatMeanMood, getMeanMood, roundMood } from '../../diary/mood-trend';
import type { IntentOf } from '../intent';
import type { Answer, AnswerOf } from '../planner/outcome';
import type { PlanContext } from '../planner/plan-context';
import { hasKeyword, isUpcoming } from '../planner/record-search';
import { getRecordInstant, type TypedRecord } from '../planner/typed-record';
import type { Tense } from '../time/time-resolution';

import { quoteText, type ReplyFormatter } from './reply-formatter';

const MAX_NAMED_RECORD_COUNT = 3;
const MAX_NAMED_DAY_COUNT = 5;

function namesRecord({ keywords, isAboutDiscussedRecord }: IntentOf<'query'>): boolean {
  return keywords.length > 0 || Boolean(isAboutDiscussedRecord);
}

function describeNoMatch(
  { query, range, hours }: AnswerOf<'records'>,
  formatter: ReplyFormatter,
): string {
  const phrases = formatter.phrases.answers;
  const period = range ? formatter.formatPeriod(range, hours) : '';
  const isAboutPlans =
    query.tense === 'future' && query.topic !== 'last' && !query.recordTypes.includes('diary');
  if (namesRecord(query) || !isAboutPlans)
    return phrases.noMatch(quoteText(query.keywords.join(' ')), period);
  if (period && !query.taskFilter) return phrases.nothingPlanned(period);
  return query.recordTypes.includes('task')
    ? phrases.noOpenTasks(query.taskFilter ?? 'open')
    : phrases.nothingUpcoming;
}

function describeRecord(
  item: TypedRecord,
  { query }: AnswerOf<'records'>,
  tense: Tense,
  formatter: ReplyFormatter,
): string {
  const phrases = formatter.phrases.answers;
  const title = formatter.formatTitle(item);
  const when = formatter.formatWhen(item);
  if (item.type === 'diary') {
    const keywords = query.keywords.filter((keyword) => hasKeyword(item, keyword));
    return phrases.diaryMention(
      formatter.phrases.grammar.formatList(keywords.map(quoteText)),
      when,
    );
  }
  if (item.type === 'task')
    return tense === 'future' ? phrases.openTask(title, when) : phrases.doneTask(title, when);
  return query.topic === 'next' && !namesRecord(query)
    ? phrases.next(title, when)
    : phrases.scheduled(title, when, tense);
}

function describeLocation({ type, record }: TypedRecord, formatter: ReplyFormatter): string[] {
  return type === 'event' && record.location
    ? [formatter.phrases.answers.location(record.location)]
    : [];
}

/** Names the first few records, so that the answer is complete when it is only heard. */
function summarizeRecords(
  { records, range }: AnswerOf<'records'>,
  formatter: ReplyFormatter,
): string[] {
  const { grammar, answers } = formatter.phrases;
  const isSingleDay = range !== null && range.startDate === range.endDate;
  const items = records
    .filter(({ type }) => type !== 'diary')
    .slice(0, MAX_NAMED_RECORD_COUNT)
    .map((item) => {
      const title = formatter.formatTitle(item);
      const instant = getRecordInstant(item);
      return instant && isSingleDay
        ? grammar.formatItem(title, formatter.formatTime(instant))
        : title;
    });
  if (items.length === 0) return [];
  return [answers.summary(grammar.formatList([...new Set(items)]), items.length < records.length)];
}

function describeRecordList(
  { records, range, hours, query }: AnswerOf<'records'>,
  tense: Tense,
  formatter: ReplyFormatter,
): string {
  const phrases = formatter.phrases.answers;
  if (range)
    return phrases.agenda(
      formatter.formatCounts(records),
      formatter.formatPeriod(range, hours),
      tense,
    );
  const isTaskList =
    tense === 'future' && !namesRecord(query) && records.every(({ type }) => type === 'task');
  // Other open-ended searches read only the nearest records, so their count would mislead.
  return isTaskList
    ? phrases.openTasks(records.length, query.taskFilter ?? 'open')
    : phrases.found[tense];
}

function describeRecords(
  answer: AnswerOf<'records'>,
  context: PlanContext,
  formatter: ReplyFormatter,
): string[] {
  const { records, query, isPartialMatch } = answer;
  const [firstRecord] = records;
  if (!firstRecord) return [describeNoMatch(answer, formatter)];

  const tense = records.some((item) => isUpcoming(item, context)) ? 'future' : 'past';
  const caveats = isPartialMatch
    ? [formatter.phrases.answers.partialMatch(quoteText(query.keywords.join(' ')))]
    : [];
  const isListing = query.topic === 'list' && !namesRecord(query) && firstRecord.type !== 'diary';
  // With no range, the nearest match answers the question, and the others follow as cards.
  if (!isListing && (records.length === 1 || !answer.range)) {
    return [
      ...caveats,
      describeRecord(firstRecord, answer, tense, formatter),
      ...describeLocation(firstRecord, formatter),
    ];
  }
  return [
    ...caveats,
    describeRecordList(answer, tense, formatter),
    ...summarizeRecords(answer, formatter),
  ];
}

function describeFreeSlots(
  { range, hours, slots, records }: AnswerOf<'freeSlots'>,
  formatter: ReplyFormatter,
): string {
  const { grammar, answers } = formatter.phrases;
  if (records.length === 0) return answers.free(formatter.formatPeriod(range, hours));
  const hasOnlyAllDayEvents = records.every((item) => getRecordInstant(item) === null);
  if (slots.length === 0 || hasOnlyAllDayEvents) {
    return answers.busy(grammar.formatList(records.map((item) => formatter.formatTitle(item))));
  }
  return answers.freeSlots(
    grammar.formatList(slots.map((slot) => formatter.formatSlot(slot))),
    formatter.formatPeriod(range),
  );
}

function describeFreeDays(
  { range, dates, records }: AnswerOf<'freeDays'>,
  formatter: ReplyFormatter,
): string {
  const { grammar, answers } = formatter.phrases;
  if (records.length === 0) return answers.free(formatter.formatPeriod(range));
  if (dates.length === 0) return answers.noFreeDay(formatter.formatPeriod(range));
  const days = dates
    .slice(0, MAX_NAMED_DAY_COUNT)
    .map((date) => formatter.dates.formatDate(date, 'monthDay'));
  return answers.freeDays(grammar.formatList(days), days.length < dates.length);
}

function describeMood(
  { range, moods, records }: AnswerOf<'mood'>,
  formatter: ReplyFormatter,
): string[] {
  const phrases = formatter.phrases.answers;
  const period = formatter.formatPeriod(range);
  const average = getMeanMood(moods);
  if (average === null) return [phrases.noMood(period)];
  const level = roundMood(average);
  const sentences = phrases.mood({
    level,
    average: formatMeanMood(average),
    entryCount: moods.length,
    period,
  });
  return records.length > 1 ? [...sentences, phrases.moodExtremes] : sentences;
}

export function describeAnswer(
  answer: Answer,
  context: PlanContext,
  formatter: ReplyFormatter,
): string[] {
  switch (answer.topic) {
    case 'records':
      return describeRecords(answer, context, formatter);
    case 'freeSlots':
      return [describeFreeSlots(answer, formatter)];
    case 'freeDays':
      return [describeFreeDays(answer, formatter)];
    case 'mood':
      return describeMood(answer, formatter);
  }
}
