import type { ActionRef } from '@core/records/message';
import { buildUpdateMutation } from '@core/records/mutation';
import { buildMessage } from '@core/testing/builders';

import { sendChatMessage } from '../../../dev/testing/send-chat-message';
import {
  createTestUser,
  listRecords,
  seedRecords,
  type TestUser,
} from '../../../dev/testing/test-user';

import { deleteDiaryMessages } from './delete-diary-messages';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

it('keeps the exchange of an entry that was undone', async () => {
  const { reply } = await sendChatMessage(user, 'Today I walked along the river and felt calm', {
    messageId: 'message',
  });
  await user.repository.commitMutations([
    buildUpdateMutation('messages', reply, { cardStates: { 0: 'undone' } }),
  ]);

  await deleteDiaryMessages(user.repository, 'message-0');

  expect(await listRecords(user, 'messages')).toHaveLength(2);
});

it('deletes an answer whose cited card is marked undone', async () => {
  const card: ActionRef = {
    type: 'diary',
    id: 'entry-1',
    action: 'cited',
    title: '',
    changes: [],
    conflicts: [],
  };
  await seedRecords(user, 'messages', [
    buildMessage({
      role: 'assistant',
      actionRefs: [card],
      cardStates: { 0: 'undone' },
      diaryEntryIds: ['entry-1'],
    }),
  ]);

  await deleteDiaryMessages(user.repository, 'entry-1');

  expect(await listRecords(user, 'messages')).toEqual([]);
});

it('keeps the other cards of the exchange and none of the entry’s words', async () => {
  await sendChatMessage(
    user,
    "Today was exhausting but I finished the slides. I'm having lunch with Ben tomorrow at noon.",
    { messageId: 'message' },
  );

  await deleteDiaryMessages(user.repository, 'message-0');

  const messages = await listRecords(user, 'messages');
  expect(messages).toMatchObject([{ actionRefs: [{ type: 'diary' }, { type: 'event' }] }]);
  expect(JSON.stringify(messages)).not.toMatch(/exhaust|slide/);
});

it('deletes the exchange of an entry saved with "Save to diary"', async () => {
  await sendChatMessage(user, 'Turn off the kitchen lights', { messageId: 'message' });

  await deleteDiaryMessages(user.repository, 'message-diary');

  expect(await listRecords(user, 'messages')).toEqual([]);
});

it('deletes every answer that quotes the entry, beyond one page, and no other message', async () => {
  const answers = Array.from({ length: 201 }, (_, index) =>
    buildMessage({ id: `answer-${index}`, role: 'assistant', diaryEntryIds: ['entry-1'] }),
  );
  await seedRecords(user, 'messages', [
    ...answers,
    buildMessage({ id: 'other', diaryEntryIds: ['entry-2'] }),
  ]);

  await deleteDiaryMessages(user.repository, 'entry-1');

  expect(await listRecords(user, 'messages')).toMatchObject([{ id: 'other' }]);
});
