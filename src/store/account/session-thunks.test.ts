import { buildCreateMutation } from '@core/records/mutation';
import { buildProfile, buildTask, TEST_USER_ID } from '@core/testing/builders';

import { documentsReceived } from '../cache/collection-cache';
import { enqueueMutations, flushMutationQueue } from '../queue/queue-thunks';
import { startRecording } from '../recording/recording-thunks';
import { openUserStore, purgeUserStore } from '../store-registry';
import { FakeAudioRecorder } from '../testing/fake-audio-recorder';
import { InMemoryFileStore } from '../testing/in-memory-file-store';
import { createMemoryStorage, createTestStore } from '../testing/test-store';

import { clearFailedDeletion, clearRevokedSession, deleteAccount, signOut } from './session-thunks';

const PHOTO_KEY = 'users/user-1/photos/photo-1.jpg';
const OTHER_USER_PHOTO_KEY = 'users/user-2/photos/photo-2.jpg';

async function createFixture() {
  const storedValues = new Map<string, string>();
  const files = new InMemoryFileStore([PHOTO_KEY, OTHER_USER_PHOTO_KEY]);
  const fakes = {
    files,
    fileCache: new InMemoryFileStore([PHOTO_KEY]),
    recorder: new FakeAudioRecorder(files),
    storage: createMemoryStorage(storedValues),
    api: { call: jest.fn().mockResolvedValue({ ok: true, data: null }) },
    auth: { signOut: jest.fn() },
    notifications: { cancelAllAlerts: jest.fn() },
    push: { registerToken: jest.fn().mockResolvedValue('token-1') },
  };
  const { services, gateway, setOnline, close } = await createTestStore(fakes);
  // The thunks close the registry's store, so the tests must run on that one.
  await close();
  const store = await openUserStore(services, TEST_USER_ID);
  const profileMutations = [buildCreateMutation('users', buildProfile({ pushToken: 'token-1' }))];
  gateway.applyMutations(profileMutations);
  store.dispatch(documentsReceived(profileMutations));

  return {
    ...fakes,
    services,
    gateway,
    store,
    setOnline,
    readStorage: () => [...storedValues.values()].join(),
    async addUnsentTask() {
      setOnline(false);
      await store.dispatch(
        enqueueMutations([buildCreateMutation('tasks', buildTask({ title: 'Unsent task' }))]),
      );
    },
  };
}

let fixture: Awaited<ReturnType<typeof createFixture>>;

beforeEach(async () => {
  fixture = await createFixture();
});

afterEach(async () => {
  jest.useRealTimers();
  await purgeUserStore(fixture.services, TEST_USER_ID);
});

describe('signOut', () => {
  it('removes the cached records', async () => {
    await fixture.store.dispatch(signOut());

    expect(fixture.readStorage()).not.toContain('Mina');
  });

  it('removes the cached media', async () => {
    await fixture.store.dispatch(signOut());

    expect([...fixture.fileCache.paths]).toEqual([]);
  });

  it('cancels every alert', async () => {
    await fixture.store.dispatch(signOut());

    expect(fixture.notifications.cancelAllAlerts).toHaveBeenCalled();
  });

  it('clears the push token on the server', async () => {
    await fixture.store.dispatch(signOut());

    expect(fixture.gateway.listRecords('users')).toMatchObject([{ pushToken: null }]);
  });

  it('keeps an unsent change for the next sign-in', async () => {
    await fixture.addUnsentTask();
    await fixture.store.dispatch(signOut());
    fixture.setOnline(true);

    const nextStore = await openUserStore(fixture.services, TEST_USER_ID);
    await nextStore.dispatch(flushMutationQueue());

    expect(fixture.gateway.listRecords('tasks')).toMatchObject([{ title: 'Unsent task' }]);
  });

  it('stops and keeps a running recording', async () => {
    fixture.setOnline(false);
    await fixture.store.dispatch(startRecording('Weekly sync'));

    await fixture.store.dispatch(signOut());

    expect(fixture.recorder.session).toBeNull();
    expect(fixture.readStorage()).toContain('Weekly sync');
  });

  it('stops waiting for the final sync after five seconds', async () => {
    jest.useFakeTimers();
    fixture.push.registerToken.mockReturnValue(new Promise(() => {}));

    await Promise.all([fixture.store.dispatch(signOut()), jest.advanceTimersByTimeAsync(5_000)]);

    expect(fixture.auth.signOut).toHaveBeenCalled();
  });

  it('signs out even if a cleanup step fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(fixture.fileCache, 'deleteDirectory').mockRejectedValue(new Error('I/O error'));

    await fixture.store.dispatch(signOut());

    expect(fixture.auth.signOut).toHaveBeenCalled();
  });
});

describe('deleteAccount', () => {
  it('removes unsent changes', async () => {
    await fixture.addUnsentTask();

    await fixture.store.dispatch(deleteAccount());

    expect(fixture.readStorage()).not.toContain('Unsent task');
  });

  it('removes the user’s files, including a running recording, and no others', async () => {
    fixture.setOnline(false);
    await fixture.store.dispatch(startRecording('Weekly sync'));

    await fixture.store.dispatch(deleteAccount());

    expect([...fixture.files.paths].filter((path) => path.startsWith('users/'))).toEqual([
      OTHER_USER_PHOTO_KEY,
    ]);
  });

  it('keeps the session when the server does not confirm', async () => {
    fixture.api.call.mockResolvedValue({ ok: false, code: 'unavailable' });

    expect(await fixture.store.dispatch(deleteAccount())).toBe(false);
    expect(fixture.auth.signOut).not.toHaveBeenCalled();
  });

  it('keeps unsent changes when the server does not confirm', async () => {
    await fixture.addUnsentTask();
    fixture.api.call.mockResolvedValue({ ok: false, code: 'unavailable' });

    await fixture.store.dispatch(deleteAccount());

    expect(fixture.readStorage()).toContain('Unsent task');
  });
});

describe('clearRevokedSession', () => {
  it('removes the cache', async () => {
    await clearRevokedSession(fixture.services, TEST_USER_ID);

    expect(fixture.readStorage()).not.toContain('Mina');
  });

  it('keeps unsent changes', async () => {
    await fixture.addUnsentTask();

    await clearRevokedSession(fixture.services, TEST_USER_ID);

    expect(fixture.readStorage()).toContain('Unsent task');
  });

  it('stops a running recording', async () => {
    fixture.setOnline(false);
    await fixture.store.dispatch(startRecording('Weekly sync'));

    await clearRevokedSession(fixture.services, TEST_USER_ID);

    expect(fixture.recorder.session).toBeNull();
  });
});

describe('a revocation after an unconfirmed deletion', () => {
  beforeEach(async () => {
    await fixture.addUnsentTask();
    fixture.api.call.mockResolvedValue({ ok: false, code: 'unavailable' });
    await fixture.store.dispatch(deleteAccount());
  });

  it('removes unsent changes if the account has not been readable since', async () => {
    await clearFailedDeletion(fixture.services, TEST_USER_ID);

    await clearRevokedSession(fixture.services, TEST_USER_ID);

    expect(fixture.readStorage()).not.toContain('Unsent task');
  });

  it('keeps unsent changes if the account was readable since', async () => {
    fixture.gateway.setReachable(true);
    await clearFailedDeletion(fixture.services, TEST_USER_ID);

    await clearRevokedSession(fixture.services, TEST_USER_ID);

    expect(fixture.readStorage()).toContain('Unsent task');
  });
});
