import { polishText } from '@core/assistant/parser/polish-text';
import { buildUndoMutations, hasLaterEdit, type RecordLookup } from '@core/assistant/undo';
import type { DiaryEntry } from '@core/records/diary-entry';
import type { Language } from '@core/records/fields';
import type { ActionRef, Message } from '@core/records/message';
import { buildUpdateMutation } from '@core/records/mutation';

import { createDiaryEntry } from '../diary/diary-thunks';
import { enqueueMutations } from '../queue/queue-thunks';
import { selectRecord } from '../record-selectors';
import type { RootState } from '../root-reducer';
import type { AppThunk } from '../types';

function createRecordLookup(state: RootState): RecordLookup {
  return (collection, id) => selectRecord(state, collection, id);
}

export function selectHasLaterEdit(state: RootState, actionRef: ActionRef): boolean {
  return hasLaterEdit(actionRef, createRecordLookup(state));
}

export function undoAction(message: Message, cardIndex: number): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      enqueueMutations(buildUndoMutations(message, cardIndex, createRecordLookup(getState()))),
    );
}

export function acceptOverlap(message: Message, cardIndex: number): AppThunk<Promise<void>> {
  return enqueueMutations([
    buildUpdateMutation('messages', message, {
      cardStates: { ...message.cardStates, [cardIndex]: 'overlapAccepted' },
    }),
  ]);
}

/** Saves a transcript as a diary entry on the device, which needs no connection and no quota. */
export function saveTranscriptToDiary(
  fields: Pick<DiaryEntry, 'id' | 'date' | 'rawText'>,
  language: Language,
): AppThunk<Promise<void>> {
  return createDiaryEntry({
    ...fields,
    polishedText: polishText(fields.rawText, language),
    mood: null,
    photoKeys: [],
  });
}
