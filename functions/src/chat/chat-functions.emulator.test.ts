import {
  callFunction,
  createTestUser,
  listRecords,
  type TestUser,
} from '../../../dev/testing/test-user';

function buildRequest(overrides: object = {}): object {
  return { messageId: 'message', text: 'Hello', sentAt: new Date().toISOString(), ...overrides };
}

function waitUntilMessageDeleted(user: TestUser, messageId: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = user.repository.getRef('messages', messageId).onSnapshot((snapshot) => {
      if (snapshot.exists) return;
      unsubscribe();
      resolve();
    }, reject);
  });
}

it('refuses a signed-out caller', async () => {
  await expect(callFunction(null, 'chat', buildRequest())).rejects.toThrow('UNAUTHENTICATED');
});

it.each([
  ['blank text', { text: ' \n' }],
  ['text over 10,000 characters', { text: 'a'.repeat(10_001) }],
  ['a messageId with a slash', { messageId: 'a/b' }],
  ['a malformed sentAt', { sentAt: 'yesterday' }],
  ['a sentAt in another century', { sentAt: '9999-12-31T00:00:00.000Z' }],
  ['a contextDate that does not exist', { contextDate: '2027-02-30' }],
])('refuses %s and uses no quota', async (_description, overrides) => {
  const user = await createTestUser();

  await expect(callFunction(user, 'chat', buildRequest(overrides))).rejects.toThrow(
    'INVALID_ARGUMENT',
  );

  expect(await listRecords(user, 'usageDays')).toEqual([]);
});

it('deletes the transcript from the chat when its diary entry is deleted', async () => {
  const user = await createTestUser();
  await callFunction(
    user,
    'chat',
    buildRequest({ text: 'Today I walked along the river and felt calm' }),
  );

  await user.repository.getRef('diaryEntries', 'message-0').delete();
  await waitUntilMessageDeleted(user, 'message');

  expect(await listRecords(user, 'messages')).toEqual([]);
});
