import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DiaryDraft } from '@core/diary/diary-draft';

export const NEW_ENTRY_DRAFT_KEY = 'new';

interface DiaryDraftsState {
  /** Unsaved field values by entry id, or by `NEW_ENTRY_DRAFT_KEY` for an entry not yet created. */
  changesByKey: Record<string, Partial<DiaryDraft>>;
}

const initialState: DiaryDraftsState = { changesByKey: {} };

export const diaryDraftsSlice = createSlice({
  name: 'diaryDrafts',
  initialState,
  reducers: {
    draftChanged(
      state,
      { payload }: PayloadAction<{ draftKey: string; changes: Partial<DiaryDraft> }>,
    ) {
      state.changesByKey[payload.draftKey] = payload.changes;
    },
    draftRemoved(state, { payload: draftKey }: PayloadAction<string>) {
      delete state.changesByKey[draftKey];
    },
  },
  selectors: {
    selectDraftChanges: (state, draftKey: string) => state.changesByKey[draftKey],
    selectFirstDraftKey: (state) => Object.keys(state.changesByKey)[0],
  },
});

export const { draftChanged, draftRemoved } = diaryDraftsSlice.actions;
export const { selectDraftChanges, selectFirstDraftKey } = diaryDraftsSlice.selectors;
