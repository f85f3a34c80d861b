import pMap from 'p-map';
import { z } from 'zod';

import { clipText } from '@core/assistant/planner/clip-text';
import { MAX_MEETING_LIST_ITEM_COUNT, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@core/limits';
import type { Language } from '@core/records/fields';

import type { CompletionRequest, LanguageModel } from '../model/language-model';

import type { MeetingSummarizer } from './meeting-summarizer';
import { NOTES_PROMPT } from './notes-prompt';
import { OVERVIEW_PROMPT } from './overview-prompt';
import { ProcessingError } from './processing-error';

// Sized for a 4,096-token context. UTF-8 bytes track tokens in both languages; characters do not.
const MAX_INPUT_SIZE_BYTES = 6_000;
const MAX_LIST_ITEM_LENGTH = 400;
const COMPLETION_CONCURRENCY = 2;
const COMPLETION_TIMEOUT_MS = 4 * 60 * 1000;

const textSchema = z.string().trim();
const overviewSchema = z.object({
  title: textSchema,
  summary: textSchema.min(1),
  keyPoints: z.array(textSchema),
});
const notesSchema = overviewSchema.extend({
  decisions: z.array(textSchema),
  todos: z.array(textSchema),
});
type Overview = z.infer<typeof overviewSchema>;

/** Groups consecutive items up to `MAX_INPUT_SIZE_BYTES`, which a group exceeds only to reach `minItemCount`. */
function groupBySize<Item>(items: Item[], minItemCount: number): Item[][] {
  const groups: Item[][] = [];
  let group: Item[] = [];
  let groupSizeBytes = 0;
  for (const item of items) {
    const sizeBytes = Buffer.byteLength(JSON.stringify(item));
    if (group.length >= minItemCount && groupSizeBytes + sizeBytes > MAX_INPUT_SIZE_BYTES) {
      groups.push(group);
      group = [];
      groupSizeBytes = 0;
    }
    group.push(item);
    groupSizeBytes += sizeBytes;
  }
  return [...groups, group];
}

function normalizeList(items: string[]): string[] {
  const texts = items
    .filter((item) => item !== '')
    .map((item) => clipText(item, MAX_LIST_ITEM_LENGTH));
  return [...new Set(texts)].slice(0, MAX_MEETING_LIST_ITEM_COUNT);
}

async function requestCompletion<T>(
  model: LanguageModel,
  request: Omit<CompletionRequest<T>, 'timeoutMs'>,
): Promise<T> {
  const result = await model.generateJson({ ...request, timeoutMs: COMPLETION_TIMEOUT_MS });
  if (!result.ok)
    throw new ProcessingError('summary', `Completion failed with reason ${result.reason}`);
  return result.value;
}

/** Merges in rounds until one overview remains. Each round at least halves their number. */
async function mergeOverviews(
  model: LanguageModel,
  overviews: Overview[],
  language: Language,
): Promise<Overview> {
  const [firstOverview] = overviews;
  if (firstOverview && overviews.length === 1) return firstOverview;
  const mergedOverviews = await pMap(
    groupBySize(overviews, 2),
    (parts) =>
      requestCompletion(model, {
        instructions: OVERVIEW_PROMPT,
        input: { language, parts },
        schema: overviewSchema,
      }),
    { concurrency: COMPLETION_CONCURRENCY },
  );
  return mergeOverviews(model, mergedOverviews, language);
}

/**
 * Writes notes for each part of the transcript, then merges their overviews. Decisions and to-dos
 * are concatenated instead, so that no merge can drop one.
 */
export function createModelMeetingSummarizer(model: LanguageModel): MeetingSummarizer {
  return {
    async summarizeTranscript(lines, language) {
      const parts = await pMap(
        groupBySize(lines, 1),
        (transcript) =>
          requestCompletion(model, {
            instructions: NOTES_PROMPT,
            input: { language, transcript },
            schema: notesSchema,
          }),
        { concurrency: COMPLETION_CONCURRENCY },
      );
      const overviews = parts.map(({ title, summary, keyPoints }) => ({
        title,
        summary,
        keyPoints,
      }));
      const overview = await mergeOverviews(model, overviews, language);
      return {
        title: clipText(overview.title, MAX_TITLE_LENGTH),
        summary: clipText(overview.summary, MAX_NOTES_LENGTH),
        keyPoints: normalizeList(overview.keyPoints),
        decisions: normalizeList(parts.flatMap((part) => part.decisions)),
        todos: normalizeList(parts.flatMap((part) => part.todos)),
      };
    },
  };
}
