import { combineReducers } from '@reduxjs/toolkit';

import type { CollectionName } from '@core/records/collections';

import type { CollectionCache } from './cache/collection-cache';
import { chatSlice } from './chat/chat-slice';
import { diaryDraftsSlice } from './diary/diary-drafts-slice';
import { imagesSlice } from './images/images-slice';
import {
  persistCollection,
  type PersistenceContext,
  persistSlice,
} from './persistence/persistence';
import { photosSlice } from './photos/photos-slice';
import { appLockSlice } from './privacy/app-lock-slice';
import { queueSlice } from './queue/queue-slice';
import { recordingSlice } from './recording/recording-slice';
import { sessionSlice } from './session-slice';

export type CacheState = { [C in CollectionName]: { data: CollectionCache<C> } };

export const createRootReducer = (context: PersistenceContext) =>
  combineReducers({
    session: sessionSlice.reducer,
    queue: persistSlice(context, queueSlice, ['refusedBatchIds', 'sendFailureCount']),
    appLock: persistSlice(context, appLockSlice, ['isAuthenticated', 'promptStatus']),
    chat: persistSlice(context, chatSlice, [
      'sendingMessageIds',
      'isDictationRequested',
      'isLimitPromptRequested',
    ]),
    diaryDrafts: persistSlice(context, diaryDraftsSlice),
    images: imagesSlice.reducer,
    photos: persistSlice(context, photosSlice),
    recording: persistSlice(context, recordingSlice, ['isBusy', 'uploadStates']),
    cache: combineReducers({
      users: persistCollection(context, 'users'),
      messages: persistCollection(context, 'messages'),
      diaryEntries: persistCollection(context, 'diaryEntries'),
      events: persistCollection(context, 'events'),
      reminders: persistCollection(context, 'reminders'),
      tasks: persistCollection(context, 'tasks'),
      generatedImages: persistCollection(context, 'generatedImages'),
      meetings: persistCollection(context, 'meetings'),
      transcriptSegments: persistCollection(context, 'transcriptSegments'),
      usageDays: persistCollection(context, 'usageDays'),
      supportRequests: persistCollection(context, 'supportRequests'),
    }),
  });

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
