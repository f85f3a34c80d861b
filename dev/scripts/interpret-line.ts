import { z } from 'zod';

import type { Intent } from '@core/assistant/intent';
import { detectLanguage } from '@core/assistant/parser/detect-language';
import { readConversation } from '@core/assistant/planner/conversation';
import type { Outcome } from '@core/assistant/planner/outcome';
import { planActions } from '@core/assistant/planner/plan-actions';
import { buildEmptyContext } from '@core/assistant/planner/plan-context';
import type { TypedRecord } from '@core/assistant/planner/typed-record';
import { getForwardReading } from '@core/assistant/time/forward-reading';
import { isTimeZone } from '@core/assistant/time/named-time-zones';
import { MAX_MESSAGE_LENGTH } from '@core/limits';
import { languageSchema } from '@core/records/fields';
import { toInstant, toLocalDate, toLocalTime } from '@core/scheduling/local-time';
import { buildProfile } from '@core/testing/builders';

import { interpretUtterance } from '../../functions/src/chat/interpret-utterance';
import type { RecordReader } from '../../functions/src/chat/load-records';
import type { LanguageModel } from '../../functions/src/model/language-model';

const inputSchema = z.object({
  text: z.string().max(MAX_MESSAGE_LENGTH),
  language: languageSchema,
  referenceTime: z.iso
    .datetime({ local: true })
    .refine((value) => !value.endsWith('Z'), 'Expected a local time'),
  timeZone: z.string().refine(isTimeZone, 'Expected an IANA time zone'),
});

const emptyReader: RecordReader = {
  getRecord: () => Promise.resolve(null),
  queryRecords: () => Promise.resolve([]),
};

interface LineResult {
  intent: string;
  time: ReturnType<typeof getForwardReading>;
  outcome: 'saved' | 'clarification' | 'rejected' | 'answered' | 'none';
  records: object[];
}

function summarizeRecord({ type, record }: TypedRecord, timeZone: string): object {
  switch (type) {
    case 'event':
      return {
        type,
        title: record.title,
        date: record.startDate ?? toLocalDate(record.start, timeZone),
        ...(!record.allDay && {
          time: toLocalTime(record.start, timeZone),
          endTime: toLocalTime(record.end, timeZone),
        }),
        ...(record.location && { location: record.location }),
      };
    case 'reminder':
      return {
        type,
        title: record.text,
        date: toLocalDate(record.fireAt, timeZone),
        time: toLocalTime(record.fireAt, timeZone),
      };
    case 'task':
      return { type, title: record.title, date: record.dueDate, priority: record.priority };
    case 'diary':
      return { type, date: record.date, text: record.polishedText, mood: record.mood };
  }
}

function summarizeIntent(firstIntent: Intent | undefined, records: TypedRecord[]): string {
  if (records.some(({ type }) => type === 'diary')) return 'diary';
  if (!firstIntent || firstIntent.kind === 'smallTalk') return 'none';
  if (firstIntent.kind === 'createDiaryEntry') return 'diary';
  return firstIntent.kind.startsWith('create') ? 'create' : firstIntent.kind;
}

function summarizeOutcomes(outcomes: Outcome[]): LineResult['outcome'] {
  const kinds = new Set(outcomes.map(({ kind }) => kind));
  if (kinds.has('change') || kinds.has('image')) return 'saved';
  if (kinds.has('question')) return 'clarification';
  if (kinds.has('answer')) return 'answered';
  const isRejected = outcomes.some(
    (outcome) => outcome.kind === 'rejection' && outcome.reason !== 'unrecognized',
  );
  return isRejected ? 'rejected' : 'none';
}

/** What `chat` would do with one line of input for an empty account. Throws if the line is malformed. */
export async function interpretLine(
  line: string,
  languageModel: LanguageModel | null,
): Promise<LineResult> {
  const input = inputSchema.safeParse(JSON.parse(line));
  if (!input.success)
    throw new Error(
      input.error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; '),
    );

  const { text, language, referenceTime, timeZone } = input.data;
  const [date = '', time = ''] = referenceTime.split('T');
  const now = toInstant(date, time.slice(0, 'HH:mm'.length), timeZone);
  const profile = buildProfile({ language, timeZone });
  const planContext = buildEmptyContext({ text, profile, now });
  const conversation = readConversation([], now);
  const interpretation = await interpretUtterance(emptyReader, languageModel, {
    profile,
    planContext,
    conversation,
    recentMessages: [],
  });

  const intents = 'intents' in interpretation ? interpretation.intents : [];
  const outcomes =
    'outcome' in interpretation
      ? [interpretation.outcome]
      : planActions(intents, planContext).outcomes;
  const records = outcomes.flatMap((outcome) =>
    outcome.kind === 'change' ? [outcome.subject] : [],
  );
  return {
    intent: summarizeIntent(intents[0], records),
    time: getForwardReading(text, detectLanguage(text, language), { now, timeZone }),
    outcome: summarizeOutcomes(outcomes),
    records: records.map((record) => summarizeRecord(record, timeZone)),
  };
}
