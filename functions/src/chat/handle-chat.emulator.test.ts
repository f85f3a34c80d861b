import { buildDeleteMutation } from '@core/records/mutation';
import { buildEvent, buildProfile, buildTask, TEST_NOW } from '@core/testing/builders';

import { sendChatMessage } from '../../../dev/testing/send-chat-message';
import {
  createTestUser,
  listRecords,
  seedRecords,
  seedUsage,
  type TestUser,
} from '../../../dev/testing/test-user';
import { getDeletedUserRef } from '../common/deleted-users';
import type { LanguageModel } from '../model/language-model';

const UNAVAILABLE_MODEL: LanguageModel = {
  generateJson: async () => ({ ok: false, reason: 'unavailable' }),
};

/** A model that runs `sideEffect` while the message is in flight, then completes `task-1`. */
function createInterruptingModel(sideEffect: () => Promise<unknown>): LanguageModel {
  return {
    async generateJson({ schema }) {
      await sideEffect();
      return {
        ok: true,
        value: schema.parse({
          intents: [{ kind: 'complete', target: { recordId: 'task-1', keywords: [] } }],
        }),
      };
    },
  };
}

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

describe('a spoken undo', () => {
  it('returns the deletion of the undone record', async () => {
    await sendChatMessage(user, 'Buy milk', { messageId: 'first' });

    const { documents } = await sendChatMessage(user, 'Undo that', { messageId: 'second' });

    expect(documents).toContainEqual(buildDeleteMutation('tasks', 'first-0'));
  });
});

describe('acceptance checks', () => {
  it('acceptance check 1: saves an overlapping event and names the conflict', async () => {
    await seedRecords(user, 'events', [buildEvent({ title: 'Dentist' })]);

    const { reply } = await sendChatMessage(user, 'Meeting Thursday 2:30pm for an hour');

    expect(reply.text).toContain('“Meeting” overlaps with “Dentist”.');
    expect(reply.actionRefs).toMatchObject([{ conflicts: [{ id: 'event-1', title: 'Dentist' }] }]);
    expect(await listRecords(user, 'events')).toHaveLength(2);
  });

  it('acceptance check 2: schedules a spoken event with a reminder 15 minutes before', async () => {
    await sendChatMessage(user, 'Dentist Thursday at 2pm', { messageId: 'message' });

    expect(await listRecords(user, 'events')).toMatchObject([
      { id: 'message-0', title: 'Dentist', start: '2027-03-11T05:00:00.000Z' },
    ]);
    expect(await listRecords(user, 'reminders')).toMatchObject([
      { fireAt: '2027-03-11T04:45:00.000Z', status: 'scheduled', sourceEventId: 'message-0' },
    ]);
  });

  it('acceptance check 4: saves a diary entry with the verbatim transcript', async () => {
    await sendChatMessage(user, 'um today I walked along the river and felt calm ');

    expect(await listRecords(user, 'diaryEntries')).toMatchObject([
      {
        rawText: 'um today I walked along the river and felt calm ',
        polishedText: 'Today I walked along the river and felt calm.',
      },
    ]);
  });

  it('acceptance check 6: adds a high-priority task due on Friday', async () => {
    await sendChatMessage(user, 'Add finish the report as high priority, due Friday');

    expect(await listRecords(user, 'tasks')).toMatchObject([
      { title: 'Finish the report', priority: 'high', dueDate: '2027-03-12', status: 'open' },
    ]);
  });

  it('acceptance check 8: does not process the 31st message of a free user', async () => {
    await seedUsage(user, '2027-03-10', { chatCount: 30 });

    await expect(sendChatMessage(user, 'Dentist Thursday at 2pm')).rejects.toMatchObject({
      code: 'resource-exhausted',
    });

    expect(await listRecords(user, 'messages')).toEqual([]);
    expect(await listRecords(user, 'events')).toEqual([]);
  });

  it('acceptance check 11: replies in Korean under the new name after a settings change', async () => {
    await sendChatMessage(user, 'Hello');
    await seedRecords(user, 'users', [
      buildProfile({ userId: user.userId, language: 'ko', assistantName: '하늘' }),
    ]);

    const { reply } = await sendChatMessage(user, '목요일 오후 2시에 치과');

    expect(reply.text).toBe(
      '이제 제 이름은 하늘이에요. Mina님, 내일 오후 2시 “치과” 일정을 잡았어요.',
    );
  });
});

describe('quota', () => {
  it('admits exactly 30 of 40 concurrent messages', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: 40 }, () => sendChatMessage(user, 'Hello')),
    );

    const errorCodes = results.flatMap((result) =>
      result.status === 'rejected' ? [result.reason.code] : [],
    );
    expect(errorCodes).toEqual(Array(10).fill('resource-exhausted'));
    expect(await listRecords(user, 'messages')).toHaveLength(60);
    expect(await listRecords(user, 'usageDays')).toMatchObject([{ chatCount: 30 }]);
  });

  it('counts by the server clock and not by sentAt', async () => {
    await sendChatMessage(user, 'Hello', { sentAt: '2027-03-01T00:00:00.000Z' });

    expect(await listRecords(user, 'usageDays')).toMatchObject([{ date: '2027-03-10' }]);
  });

  it('is released when the model fails and the parser does not recognise the message', async () => {
    const response = sendChatMessage(user, 'Turn off the kitchen lights', {
      languageModel: UNAVAILABLE_MODEL,
    });

    await expect(response).rejects.toMatchObject({ code: 'unavailable' });
    expect(await listRecords(user, 'usageDays')).toMatchObject([{ chatCount: 0 }]);
  });
});

describe('a repeated messageId', () => {
  const sendSameMessage = () =>
    sendChatMessage(user, 'Dentist Thursday at 2pm', { messageId: 'message' });

  it('returns the stored response, also at the daily limit', async () => {
    await seedUsage(user, '2027-03-10', { chatCount: 29 });
    const firstResponse = await sendSameMessage();

    expect(await sendSameMessage()).toEqual(firstResponse);
  });

  it('writes and counts once when the calls are concurrent', async () => {
    await Promise.all(Array.from({ length: 5 }, sendSameMessage));

    expect(await listRecords(user, 'events')).toHaveLength(1);
    expect(await listRecords(user, 'usageDays')).toMatchObject([{ chatCount: 1 }]);
  });

  it('does not bring back a record that was deleted since', async () => {
    await sendSameMessage();
    await user.repository.commitMutations([buildDeleteMutation('events', 'message-0')]);

    const { documents } = await sendSameMessage();

    expect(documents).toContainEqual({ kind: 'delete', collection: 'events', id: 'message-0' });
  });
});

describe('the commit', () => {
  it('returns every written document', async () => {
    const { documents } = await sendChatMessage(user, 'Dentist Thursday at 2pm');

    expect(documents.map(({ collection }) => collection)).toEqual([
      'messages',
      'messages',
      'usageDays',
      'events',
      'reminders',
    ]);
  });

  it('stores no confirmation when its record was deleted in the meantime', async () => {
    await seedRecords(user, 'tasks', [buildTask()]);
    const languageModel = createInterruptingModel(() =>
      user.repository.getRef('tasks', 'task-1').delete(),
    );

    await expect(
      sendChatMessage(user, 'The report is done', { languageModel }),
    ).rejects.toMatchObject({ code: 'unavailable' });

    expect(await listRecords(user, 'messages')).toEqual([]);
  });

  it('stores nothing when the account was deleted in the meantime', async () => {
    await seedRecords(user, 'tasks', [buildTask()]);
    const languageModel = createInterruptingModel(() =>
      getDeletedUserRef(user.repository.firestore, user.userId).set({ deletedAt: TEST_NOW }),
    );

    await expect(
      sendChatMessage(user, 'The report is done', { languageModel }),
    ).rejects.toMatchObject({ code: 'permission-denied' });

    expect(await listRecords(user, 'messages')).toEqual([]);
  });
});
