import { buildCreateMutation } from '@core/records/mutation';
import { buildMeeting } from '@core/testing/meeting-builders';

import { documentsReceived } from '../cache/collection-cache';
import { selectCache } from '../record-selectors';
import { InMemoryFileStore } from '../testing/in-memory-file-store';
import { createTestStore } from '../testing/test-store';

import { deleteMeeting, retryProcessing } from './meeting-thunks';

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

it('removes the cached transcript of a deleted meeting, and no other', async () => {
  const { store, close } = await createTestStore({ files: new InMemoryFileStore() });
  store.dispatch(
    documentsReceived([
      buildCreateMutation('transcriptSegments', { id: 'segment-1', meetingId: 'meeting-1' }),
      buildCreateMutation('transcriptSegments', { id: 'segment-2', meetingId: 'meeting-2' }),
    ]),
  );

  await store.dispatch(deleteMeeting(buildMeeting()));

  await close();
  expect(Object.keys(selectCache(store.getState(), 'transcriptSegments').records)).toEqual([
    'segment-2',
  ]);
});
