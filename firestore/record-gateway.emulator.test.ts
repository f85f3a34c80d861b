import { createFirestoreRecordGateway } from '@/services/records/firestore-record-gateway';
import type { RecordGateway } from '@/services/records/record-gateway';
import { buildOpenTasksQuery } from '@core/queries/tasks';
import { buildCreateMutation, buildUpdateMutation, type Mutation } from '@core/records/mutation';
import type { Task } from '@core/records/task';
import { buildEvent, buildTask, TEST_USER_ID } from '@core/testing/builders';

import {
  connectAs,
  getRecordRef,
  seedDocument,
  seedRecord,
  setUpRulesEnvironment,
} from './rules-environment';

const rename = buildUpdateMutation('tasks', buildTask(), { title: 'Slides' });

let firestore: ReturnType<typeof connectAs>;
let gateway: RecordGateway;

function commitBatch(...mutations: Mutation[]) {
  return gateway.commitBatch(TEST_USER_ID, { id: 'batch-1', mutations });
}

async function readServerRecord(collection: 'tasks' | 'events') {
  return (await getRecordRef(collection).get()).data();
}

function waitForFirstSnapshot(): Promise<Task[]> {
  return new Promise((onSnapshot, onError) =>
    gateway.subscribeToQuery(TEST_USER_ID, buildOpenTasksQuery(), { onSnapshot, onError }),
  );
}

setUpRulesEnvironment();

beforeEach(() => {
  firestore = connectAs(TEST_USER_ID);
  gateway = createFirestoreRecordGateway(firestore);
});

afterEach(() => firestore.terminate());

describe('commitBatch', () => {
  it('keeps both changes when two devices edit different fields', async () => {
    await seedRecord('tasks', { priority: 'high' });

    await commitBatch(rename);

    expect(await readServerRecord('tasks')).toMatchObject({ title: 'Slides', priority: 'high' });
  });

  it('returns the records as they are on the server', async () => {
    await seedRecord('tasks', { priority: 'high' });

    expect(await commitBatch(rename)).toMatchObject({
      status: 'committed',
      states: [{ record: { title: 'Slides', priority: 'high' } }],
    });
  });

  it("does not overwrite another device's later edit on a replay", async () => {
    await seedRecord('tasks');
    await commitBatch(rename);
    await getRecordRef('tasks').update({ title: 'Edited elsewhere' });

    await commitBatch(rename);

    expect(await readServerRecord('tasks')).toMatchObject({ title: 'Edited elsewhere' });
  });

  it('does not bring back a deleted record on a replay', async () => {
    const creation = buildCreateMutation('tasks', buildTask());
    await commitBatch(creation);
    await getRecordRef('tasks').delete();

    expect(await commitBatch(creation)).toMatchObject({
      status: 'committed',
      states: [{ record: null }],
    });
  });

  it('commits the rest of a batch whose first record was deleted elsewhere', async () => {
    await commitBatch(rename, buildCreateMutation('events', buildEvent()));

    expect(await readServerRecord('events')).toMatchObject({ title: 'Dentist' });
  });

  it("commits a batch of 30 records within the rules' limit on document reads", async () => {
    const creations = Array.from({ length: 30 }, (_, index) =>
      buildCreateMutation('tasks', buildTask({ id: `task-${index}` })),
    );

    expect(await commitBatch(...creations)).toMatchObject({ status: 'committed' });
  });

  it('applies two updates to one record in one batch', async () => {
    await seedRecord('tasks');

    await commitBatch(rename, buildUpdateMutation('tasks', buildTask(), { priority: 'low' }));

    expect(await readServerRecord('tasks')).toMatchObject({ title: 'Slides', priority: 'low' });
  });

  it('reports a batch that the rules deny as refused', async () => {
    expect(await commitBatch(buildCreateMutation('tasks', buildTask({ title: '' })))).toEqual({
      status: 'refused',
    });
  });

  it('writes no part of a refused batch', async () => {
    await commitBatch(
      buildCreateMutation('events', buildEvent()),
      buildCreateMutation('tasks', buildTask({ title: '' })),
    );

    expect(await readServerRecord('events')).toBeUndefined();
  });
});

describe('subscribeToQuery', () => {
  it('ignores the empty snapshot that the SDK reports offline', async () => {
    await seedRecord('tasks');
    await firestore.disableNetwork();

    const firstSnapshot = waitForFirstSnapshot();
    await firestore.enableNetwork();

    expect(await firstSnapshot).toMatchObject([{ id: 'task-1' }]);
  });

  it('skips a malformed document', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
    await seedRecord('tasks');
    await seedDocument('users/user-1/tasks/malformed', buildTask({ id: 'malformed', title: '' }));

    expect(await waitForFirstSnapshot()).toMatchObject([{ id: 'task-1' }]);
  });
});
