import { buildCreateMutation } from '@core/records/mutation';
import { buildMeeting } from '@core/testing/meeting-builders';

import { documentsReceived } from '../cache/collection-cache';
import { createTestStore } from '../testing/test-store';

import { retryProcessing } from './meeting-thunks';

it.each([
  ['processing', true],
  ['failed', false],
])(
  'when Retry gets no answer and the meeting is %s, reports acceptance as %s',
  async (status, expected) => {
    const { store, close } = await createTestStore({
      api: { call: async () => ({ ok: false, code: 'unavailable', message: 'Timeout' }) },
    });
    store.dispatch(documentsReceived([buildCreateMutation('meetings', buildMeeting({ status }))]));

    const isAccepted = await store.dispatch(retryProcessing('meeting-1'));

    await close();
    expect(isAccepted).toBe(expected);
  },
);
