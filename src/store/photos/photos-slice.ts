import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { filterMutations, type Mutation, type MutationOf } from '@core/records/mutation';

import { batchEnqueued } from '../queue/queue-slice';

/** A photo whose only copy is in `services.files`. Only a saved entry's photos are uploaded. */
interface LocalPhoto {
  key: string;
  status: 'draft' | 'queued' | 'discarded';
  entryId: string | null;
}

interface PhotosState {
  localPhotos: LocalPhoto[];
}

/** Undefined if `mutation` leaves the entry's photos as they are. */
function getResultingPhotoKeys(mutation: MutationOf<'diaryEntries'>): string[] | undefined {
  if (mutation.kind === 'delete') return [];
  return mutation.kind === 'create' ? mutation.record.photoKeys : mutation.patch.photoKeys;
}

function applyEntryMutations({ localPhotos }: PhotosState, mutations: Mutation[]): void {
  for (const mutation of filterMutations(mutations, 'diaryEntries')) {
    const photoKeys = getResultingPhotoKeys(mutation);
    if (!photoKeys) continue;
    for (const photo of localPhotos) {
      if (photoKeys.includes(photo.key)) {
        photo.status = 'queued';
        photo.entryId = mutation.id;
      } else if (photo.entryId === mutation.id) {
        photo.status = 'discarded';
      }
    }
  }
}

const initialState: PhotosState = { localPhotos: [] };

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    photoAttached(state, { payload: key }: PayloadAction<string>) {
      state.localPhotos.push({ key, status: 'draft', entryId: null });
    },
    /** Ignores the keys of photos that a saved entry holds. */
    draftPhotosDiscarded(state, { payload: keys }: PayloadAction<string[]>) {
      for (const photo of state.localPhotos) {
        if (photo.status === 'draft' && keys.includes(photo.key)) photo.status = 'discarded';
      }
    },
    localPhotoRemoved(state, { payload: key }: PayloadAction<string>) {
      state.localPhotos = state.localPhotos.filter((photo) => photo.key !== key);
    },
  },
  extraReducers(builder) {
    builder.addCase(batchEnqueued, (state, { payload }) =>
      applyEntryMutations(state, payload.mutations),
    );
  },
  selectors: {
    selectFirstPhotoKey: (state, status: LocalPhoto['status']) =>
      state.localPhotos.find((photo) => photo.status === status)?.key ?? null,
    selectIsPhotoQueued: (state, key: string) =>
      state.localPhotos.some((photo) => photo.key === key && photo.status === 'queued'),
  },
});

export const { photoAttached, draftPhotosDiscarded, localPhotoRemoved } = photosSlice.actions;
export const { selectFirstPhotoKey, selectIsPhotoQueued } = photosSlice.selectors;
