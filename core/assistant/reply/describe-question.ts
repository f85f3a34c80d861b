import { clipText } from '../planner/clip-text';
import type { ClarificationOption } from '../planner/conversation';
import { pinTarget } from '../planner/find-targets';
import type { Question } from '../planner/outcome';
import {
  getRecordDate,
  getRecordInstant,
  getRecordTitle,
  toRecordRef,
  type TypedRecord,
} from '../planner/typed-record';
import type { TimeOption } from '../time/time-resolution';

import { quoteText, type ReplyFormatter } from './reply-formatter';

const MAX_LABEL_TITLE_LENGTH = 40;

function formatTimeLabel({ date, time, isAllDay }: TimeOption, formatter: ReplyFormatter): string {
  const { grammar, questions } = formatter.phrases;
  if (isAllDay) return questions.labels.allDay;
  // A date alone is spelled out: after midnight, "tomorrow" is the word in question.
  if (!time) return date ? formatter.dates.formatDate(date, 'long') : '';
  const clock = formatter.formatClock(time);
  return date ? grammar.formatMoment(formatter.dates.formatDay(date), clock) : clock;
}

function formatRecordLabel(item: TypedRecord, formatter: ReplyFormatter): string {
  const date = getRecordDate(item, formatter.timeZone);
  const instant = item.type === 'diary' ? item.record.createdAt : getRecordInstant(item);
  const parts = [
    clipText(getRecordTitle(item), MAX_LABEL_TITLE_LENGTH),
    date && formatter.dates.formatDay(date),
    instant && formatter.formatTime(instant),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** A tap sends only the label, so equal labels are numbered. */
function numberDuplicateLabels(options: ClarificationOption[]): ClarificationOption[] {
  const hasDuplicates = new Set(options.map(({ label }) => label)).size < options.length;
  return hasDuplicates
    ? options.map((option, index) => ({ ...option, label: `${index + 1}. ${option.label}` }))
    : options;
}

/** The answers to offer, each with the intents that choosing it stands for. */
export function listOptions(question: Question, formatter: ReplyFormatter): ClarificationOption[] {
  const { labels } = formatter.phrases.questions;
  switch (question.field) {
    case 'title':
      return [];
    case 'time':
      return question.options.map((option) => ({
        label: formatTimeLabel(option, formatter),
        intents: [{ ...question.intent, time: option.expression }],
      }));
    case 'record':
      return numberDuplicateLabels(
        question.records.map((item) => ({
          label: formatRecordLabel(item, formatter),
          intents: [pinTarget(question.intent, toRecordRef(item))],
        })),
      );
    case 'confirmation':
      return [
        {
          label: question.intent.kind === 'delete' ? labels.delete : labels.yes,
          intents: question.records.map((item) => pinTarget(question.intent, toRecordRef(item))),
        },
      ];
  }
}

function describeTimeQuestion(
  question: Extract<Question, { field: 'time' }>,
  formatter: ReplyFormatter,
): string {
  const phrases = formatter.phrases.questions;
  const { reason, intent, options } = question;
  const title = quoteText(clipText(question.title));
  if (reason === 'missingDate' || reason === 'missingTime') {
    return intent.kind === 'update' ? phrases.newTime(title) : phrases[reason](title);
  }
  return phrases.alternatives(
    title,
    options.map((option) => formatTimeLabel(option, formatter)),
  );
}

export function describeQuestion(question: Question, formatter: ReplyFormatter): string[] {
  const phrases = formatter.phrases.questions;
  if (question.field === 'title') return [phrases.title[question.intent.kind]];
  if (question.field === 'time') return [describeTimeQuestion(question, formatter)];
  if (question.field === 'record') return [phrases.whichRecord];

  const { intent, records } = question;
  const [firstRecord] = records;
  const subject =
    firstRecord && records.length === 1
      ? formatter.formatTitle(firstRecord)
      : formatter.formatCounts(records);
  const isFinal = intent.kind === 'delete' && firstRecord?.type === 'diary';
  return [phrases.confirm[intent.kind](subject), ...(isFinal ? [phrases.finalDeletion] : [])];
}
