import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Provider } from 'react-redux';

import { documentsReceived } from '@/store/cache/collection-cache';
import { createTestStore, type TestStore } from '@/store/testing/test-store';
import { getReplyId } from '@core/records/message';
import { buildCreateMutation } from '@core/records/mutation';
import { buildMessage, buildProfile } from '@core/testing/builders';

import { useReplyAnnouncement } from './use-reply-announcement';

const REPLY = buildMessage({ id: getReplyId('message-1'), role: 'assistant', text: 'Added.' });

let testStore: TestStore;

function deliverSpokenMessage(profileOverrides): void {
  const { store } = testStore;
  store.dispatch(documentsReceived([buildCreateMutation('users', buildProfile(profileOverrides))]));
  const { rerender } = renderHook(useReplyAnnouncement, {
    initialProps: { messageId: 'message-1', isSpoken: true },
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  rerender(undefined);
  act(() => void store.dispatch(documentsReceived([buildCreateMutation('messages', REPLY)])));
}

beforeEach(async () => {
  testStore = await createTestStore();
  jest.clearAllMocks();
});
afterEach(() => testStore.close());

it('announces the reply to a sent message', () => {
  deliverSpokenMessage({ readRepliesAloud: false });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Added.');
});

it('does not announce a reply that the app reads aloud', () => {
  deliverSpokenMessage({ readRepliesAloud: true });

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
