import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DiaryDraft, DiaryEditorTarget } from '@core/diary/diary-draft';

interface DiaryDraftsState {
  draftsByKey: Record<string, DiaryDraft>;
}

const initialState: DiaryDraftsState = { draftsByKey: {} };

function getDraftKey(target: DiaryEditorTarget): string {
  return 'id' in target ? `entry:${target.id}` : `new:${target.date}`;
}

export const diaryDraftsSlice = createSlice({
  name: 'diaryDrafts',
  initialState,
  reducers: {
    draftChanged(state, { payload: draft }: PayloadAction<DiaryDraft>) {
      const key = getDraftKey(draft.target);
      if (Object.keys(draft.changes).length === 0) delete state.draftsByKey[key];
      else state.draftsByKey[key] = draft;
    },
    draftRemoved(state, { payload: target }: PayloadAction<DiaryEditorTarget>) {
      delete state.draftsByKey[getDraftKey(target)];
    },
  },
  selectors: {
    selectDiaryDraft: (state, target: DiaryEditorTarget) =>
      state.draftsByKey[getDraftKey(target)] ?? null,
    selectLatestDraft: (state) => Object.values(state.draftsByKey).at(-1) ?? null,
  },
});

export const { draftChanged, draftRemoved } = diaryDraftsSlice.actions;
export const { selectDiaryDraft, selectLatestDraft } = diaryDraftsSlice.selectors;
