import { z } from 'zod';

import { formatEntryDetails } from '@/i18n/diary-entry-text';
import { i18n } from '@/i18n/i18n';
import { formatDiaryMarkdown } from '@core/export/diary-markdown';
import { DateFormatter } from '@core/formatting/date-formatter';
import { buildExportPageQuery } from '@core/queries/export';
import { type CollectionName, RECORD_SCHEMAS, type RecordOf } from '@core/records/collections';
import type { LocalDate } from '@core/records/fields';
import { applyMutation, filterMutations } from '@core/records/mutation';
import type { UserProfile } from '@core/records/user-profile';
import { toLocalDate } from '@core/scheduling/local-time';

import { selectIsOnline } from '../session-slice';
import type { AppThunk } from '../types';

const JSON_FORMAT_VERSION = 1;
const SUBCOLLECTION_NAMES = z.object(RECORD_SCHEMAS).keyof().exclude(['users']).options;
/** An index derived from the text, and a credential of this phone. */
const OMITTED_FIELDS = ['searchTokens', 'pushToken'];

export type ExportFormat = 'json' | 'markdown';
type ExportResult = 'shared' | 'offline' | 'failed';

/** Reads a whole collection from the server, since the cache is bounded, and applies pending mutations. */
function fetchAllRecords<C extends CollectionName>(
  collection: C,
): AppThunk<Promise<RecordOf<C>[]>> {
  return async (_dispatch, getState, { services, userId }) => {
    // Read first: a batch that commits after its page was fetched has left the queue by the end.
    const pendingMutations = getState().queue.batches.flatMap(({ mutations }) => mutations);
    const recordsById = new Map<string, RecordOf<C> | null>();
    let afterId: string | undefined = '';
    while (afterId !== undefined) {
      const page: RecordOf<C>[] = await services.records.fetchQuery(
        userId,
        buildExportPageQuery(collection, afterId),
      );
      for (const record of page) recordsById.set(record.id, record);
      afterId = page.at(-1)?.id;
    }
    for (const mutation of filterMutations(pendingMutations, collection)) {
      recordsById.set(mutation.id, applyMutation(recordsById.get(mutation.id) ?? null, mutation));
    }
    return [...recordsById.values()].filter((record) => record !== null);
  };
}

function buildJson(profile: UserProfile): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    const collections = await Promise.all(
      SUBCOLLECTION_NAMES.map(
        async (name) => [name, await dispatch(fetchAllRecords(name))] as const,
      ),
    );
    const archive = {
      formatVersion: JSON_FORMAT_VERSION,
      exportedAt: services.getNow(),
      profile,
      ...Object.fromEntries(collections),
    };
    return JSON.stringify(
      archive,
      (field, value: unknown) => (OMITTED_FIELDS.includes(field) ? undefined : value),
      2,
    );
  };
}

function buildMarkdown(profile: UserProfile, today: LocalDate): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const formatter = new DateFormatter(profile.language, profile.timeZone, today);
    return formatDiaryMarkdown(await dispatch(fetchAllRecords('diaryEntries')), {
      title: i18n.t('privacy.export.diaryTitle', { userCallName: profile.userCallName }),
      originalTitle: i18n.t('diary.editor.original'),
      formatHeading: ({ date }) => formatter.formatDate(date, 'longWithYear'),
      formatDetails: (entry) => formatEntryDetails(entry, i18n.t),
    });
  };
}

const FILE_FORMATS = {
  json: {
    baseName: 'doran-data',
    extension: 'json',
    mimeType: 'application/json',
    buildContent: buildJson,
  },
  markdown: {
    baseName: 'doran-diary',
    extension: 'md',
    mimeType: 'text/markdown',
    buildContent: buildMarkdown,
  },
};

/** Opens the share sheet with a complete file, or shares nothing. */
export function exportUserData(
  format: ExportFormat,
  profile: UserProfile,
): AppThunk<Promise<ExportResult>> {
  return async (dispatch, getState, { services }) => {
    if (!selectIsOnline(getState())) return 'offline';
    const { baseName, extension, mimeType, buildContent } = FILE_FORMATS[format];
    const today = toLocalDate(services.getNow(), profile.timeZone);
    try {
      const content = await dispatch(buildContent(profile, today));
      await services.sharing.shareFile({
        name: `${baseName}-${today}.${extension}`,
        mimeType,
        content,
      });
      return 'shared';
    } catch (error) {
      console.warn(`Export with format ${format} failed`, error);
      return 'failed';
    }
  };
}
