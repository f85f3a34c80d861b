import type { Meeting } from '@core/records/meeting';
import { buildDeleteMutation } from '@core/records/mutation';

import { documentsReceived } from '../cache/collection-cache';
import { enqueueMutations } from '../queue/queue-thunks';
import { selectCache, selectRecord } from '../record-selectors';
import type { AppThunk } from '../types';

import { removeMeetingUpload } from './meeting-upload';

/** Resolves to whether the server took the request. The result arrives through the meeting's listener. */
export function retryProcessing(meetingId: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { services }) => {
    const response = await services.api.call('processMeeting', { meetingId });
    // A long run outlasts the call's timeout.
    return response.ok || selectRecord(getState(), 'meetings', meetingId)?.status !== 'failed';
  };
}

/** Deletes the record, and this device's audio and transcript. A trigger deletes the server's. */
export function deleteMeeting(meeting: Meeting): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const segmentDeletions = Object.values(selectCache(getState(), 'transcriptSegments').records)
      .filter(({ meetingId }) => meetingId === meeting.id)
      .map(({ id }) => buildDeleteMutation('transcriptSegments', id));
    dispatch(documentsReceived(segmentDeletions));
    await dispatch(removeMeetingUpload(meeting));
    await dispatch(enqueueMutations([buildDeleteMutation('meetings', meeting.id)]));
  };
}
