import type { Meeting } from '@core/records/meeting';
import { buildDeleteMutation } from '@core/records/mutation';

import { enqueueMutations } from '../queue/queue-thunks';
import { selectRecord } from '../record-selectors';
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

/** Deletes the record and any audio on the device. A trigger deletes the server's audio and transcript. */
export function deleteMeeting(meeting: Meeting): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(removeMeetingUpload(meeting));
    await dispatch(enqueueMutations([buildDeleteMutation('meetings', meeting.id)]));
  };
}
