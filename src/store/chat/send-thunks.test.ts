import { buildCreateMutation, buildUpdateMutation } from '@core/records/mutation';
import { buildProfile, buildTask } from '@core/testing/builders';

import { enqueueMutations } from '../queue/queue-thunks';
import { createChatTestStore } from '../testing/chat-test-store';

import {
  dictationRequested,
  draftSpoken,
  draftTyped,
  selectDraft,
  selectOutgoingMessages,
  selectSendingMessageIds,
} from './chat-slice';
import { enqueueMessage, sendDraft } from './send-thunks';

let testStore;

function sendText(text, buildDraftAction = draftTyped) {
  testStore.store.dispatch(buildDraftAction(text));
  return testStore.store.dispatch(sendDraft());
}

/** Makes the next call hang, and resolves once it has been made. */
function suspendNextCall() {
  return new Promise((resolve) =>
    testStore.callApi.mockImplementationOnce(() => new Promise(() => resolve())),
  );
}

beforeEach(async () => {
  testStore = await createChatTestStore();
});

afterEach(() => testStore.close());

it.each([
  ['blank', ' \n'],
  ['too long', 'a'.repeat(10_001)],
])('does not send a draft that is %s', async (_description, text) => {
  await sendText(text);

  expect(testStore.callApi).not.toHaveBeenCalled();
});

it('sends the context date with the message', async () => {
  testStore.store.dispatch(dictationRequested('2027-03-02'));

  await sendText('We went skating');

  expect(testStore.callApi.mock.lastCall[1].contextDate).toBe('2027-03-02');
});

it('syncs pending edits before it calls chat', async () => {
  const callPromise = suspendNextCall();

  void testStore.store.dispatch(enqueueMutations([buildCreateMutation('tasks', buildTask())]));
  void sendText('What are my tasks?');
  await callPromise;

  expect(testStore.gateway.listRecords('tasks')).toHaveLength(1);
});

it('holds a follow-up until the previous message is answered', async () => {
  const callPromise = suspendNextCall();
  void sendText('Dentist Thursday at 2pm');
  await callPromise;

  await sendText('Make it 4pm');

  expect(testStore.callApi).toHaveBeenCalledTimes(1);
});

it('retries a failed message with the same messageId and sentAt', async () => {
  testStore.callApi.mockResolvedValueOnce({ ok: false, code: 'unavailable' });
  await sendText('Remind me in 5 minutes');

  await testStore.store.dispatch(
    enqueueMessage(selectOutgoingMessages(testStore.store.getState())[0]),
  );

  const [firstCall, secondCall] = testStore.callApi.mock.calls;
  expect(secondCall).toEqual(firstCall);
});

it('shows a message that was being sent as failed after a relaunch', async () => {
  const callPromise = suspendNextCall();
  void sendText('Dentist Thursday at 2pm');
  await callPromise;

  const state = (await testStore.restart()).getState();

  expect(selectOutgoingMessages(state)).toMatchObject([{ text: 'Dentist Thursday at 2pm' }]);
  expect(selectSendingMessageIds(state)).toEqual([]);
});

it('returns the text to the draft at the daily limit', async () => {
  testStore.callApi.mockResolvedValueOnce({ ok: false, code: 'resource-exhausted' });

  await sendText('Buy oat milk');

  expect(selectDraft(testStore.store.getState())).toBe('Buy oat milk');
});

it.each([
  { readRepliesAloud: true, input: 'spoken', expectedCalls: [['Done.', 'en']] },
  { readRepliesAloud: true, input: 'typed', expectedCalls: [] },
  { readRepliesAloud: false, input: 'spoken', expectedCalls: [] },
])(
  'speaks $expectedCalls after a $input message when readRepliesAloud is $readRepliesAloud',
  async ({ readRepliesAloud, input, expectedCalls }) => {
    await testStore.store.dispatch(
      enqueueMutations([buildUpdateMutation('users', buildProfile(), { readRepliesAloud })]),
    );

    await sendText('Hello', input === 'spoken' ? draftSpoken : draftTyped);

    expect(testStore.speakText.mock.calls).toEqual(expectedCalls);
  },
);
