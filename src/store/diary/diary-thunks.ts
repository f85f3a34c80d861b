import type { DiaryEditorTarget, DiaryValues } from '@core/diary/diary-draft';
import type { DiaryEntry } from '@core/records/diary-entry';
import {
  buildCreateMutation,
  buildDeleteMutation,
  buildUpdateMutation,
} from '@core/records/mutation';

import { deleteCachedPhotos } from '../photos/photo-thunks';
import { draftPhotosDiscarded } from '../photos/photos-slice';
import { enqueueMutations } from '../queue/queue-thunks';
import { selectCache, selectRecord } from '../record-selectors';
import type { AppThunk } from '../types';

import { draftRemoved, selectDiaryDraft } from './diary-drafts-slice';

export function createDiaryEntry(
  values: DiaryValues & Partial<Pick<DiaryEntry, 'id' | 'rawText'>>,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services, userId }) => {
    const now = services.getNow();
    const entry = {
      id: services.createId(),
      userId,
      rawText: '',
      createdAt: now,
      updatedAt: now,
      searchTokens: [],
      ...values,
    };
    return dispatch(enqueueMutations([buildCreateMutation('diaryEntries', entry)]));
  };
}

export function updateDiaryEntry(
  entry: DiaryEntry,
  changes: Partial<DiaryValues>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    if (Object.keys(changes).length === 0) return;
    const { photoKeys = entry.photoKeys } = changes;
    void dispatch(deleteCachedPhotos(entry.photoKeys.filter((key) => !photoKeys.includes(key))));
    const mutation = buildUpdateMutation('diaryEntries', entry, {
      ...changes,
      updatedAt: services.getNow(),
    });
    await dispatch(enqueueMutations([mutation]));
  };
}

export function discardDraft(target: DiaryEditorTarget): AppThunk {
  return (dispatch, getState) => {
    const photoKeys = selectDiaryDraft(getState(), target)?.changes.photoKeys;
    if (photoKeys) dispatch(draftPhotosDiscarded(photoKeys));
    dispatch(draftRemoved(target));
  };
}

/**
 * Also deletes the cached messages that contain the entry, so that Chat drops them at once and
 * offline. Server triggers delete the other messages and the photos.
 */
export function deleteDiaryEntry(id: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const messageDeletions = Object.values(selectCache(getState(), 'messages').records)
      .filter(({ diaryEntryIds }) => diaryEntryIds.includes(id))
      .map((message) => buildDeleteMutation('messages', message.id));
    const photoKeys = selectRecord(getState(), 'diaryEntries', id)?.photoKeys ?? [];
    void dispatch(deleteCachedPhotos(photoKeys));
    dispatch(discardDraft({ id }));
    return dispatch(
      enqueueMutations([buildDeleteMutation('diaryEntries', id), ...messageDeletions]),
    );
  };
}
