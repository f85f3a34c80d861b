import { combineReducers, type Reducer, type UnknownAction } from '@reduxjs/toolkit';

import type { CollectionName } from '@core/records/collections';

import type { CollectionCache } from './cache/collection-cache';
import { chatSlice } from './chat/chat-slice';
import { diaryDraftsSlice } from './diary/diary-drafts-slice';
import { imagesSlice } from './images/images-slice';
import {
  persistCollection,
  type Persisted,
  type PersistenceContext,
  persistSlice,
} from './persistence/persistence';
import { photosSlice } from './photos/photos-slice';
import { appLockSlice } from './privacy/app-lock-slice';
import { queueSlice } from './queue/queue-slice';
import { recordingSlice } from './recording/recording-slice';
import { sessionSlice } from './session-slice';

type StateOf<Slice extends { getInitialState(): unknown }> = ReturnType<Slice['getInitialState']>;

export interface RootState {
  session: StateOf<typeof sessionSlice>;
  queue: Persisted<StateOf<typeof queueSlice>>;
  appLock: Persisted<StateOf<typeof appLockSlice>>;
  chat: Persisted<StateOf<typeof chatSlice>>;
  diaryDrafts: Persisted<StateOf<typeof diaryDraftsSlice>>;
  images: StateOf<typeof imagesSlice>;
  photos: Persisted<StateOf<typeof photosSlice>>;
  recording: Persisted<StateOf<typeof recordingSlice>>;
  cache: { [C in CollectionName]: Persisted<{ data: CollectionCache<C> }> };
}

type RootReducer = Reducer<RootState, UnknownAction, Pick<RootState, 'session'>>;

export function createRootReducer(context: PersistenceContext): RootReducer {
  return combineReducers({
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
    recording: persistSlice(context, recordingSlice, ['error', 'isBusy', 'uploadStates']),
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
}
