import { onAuthStateChanged } from 'firebase/auth';

import { createMemoryStorage } from '@/store/testing/test-store';

import type { Session } from './auth-service';
import { createFirebaseAuthService } from './firebase-auth-service';

jest.mock('expo-crypto', () => ({}));
jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn(), signOut: jest.fn() }));

const SESSION = { userId: 'user-1', email: 'mina@doran.test' };

function createFixture(storedSession?: string) {
  const storage = createMemoryStorage(new Map(storedSession ? [['session', storedSession]] : []));
  const service = createFirebaseAuthService({}, {}, storage);
  const observer = { onChange: jest.fn(), onRevoke: jest.fn() };
  const firstSession = new Promise<Session | null>((resolve) =>
    observer.onChange.mockImplementation(resolve),
  );
  service.subscribe(observer);
  const [, reportFirebaseUser] = jest.mocked(onAuthStateChanged).mock.lastCall;
  return { service, observer, firstSession, reportFirebaseUser };
}

describe('createFirebaseAuthService', () => {
  it('reports the cached session before Firebase answers', async () => {
    const { firstSession } = createFixture(JSON.stringify(SESSION));

    expect(await firstSession).toEqual(SESSION);
  });

  it('caches the session that Firebase reports', async () => {
    const { service, reportFirebaseUser } = createFixture();

    await reportFirebaseUser({ uid: 'user-1', email: 'mina@doran.test' });

    expect(await service.getCachedSession()).toEqual(SESSION);
  });

  it('waits for Firebase when the cache is corrupt', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { firstSession, reportFirebaseUser } = createFixture('{');

    await reportFirebaseUser({ uid: 'user-1', email: 'mina@doran.test' });

    expect(await firstSession).toEqual(SESSION);
  });

  it('reports a revocation when Firebase drops the cached user', async () => {
    const { observer, reportFirebaseUser } = createFixture(JSON.stringify(SESSION));

    await reportFirebaseUser(null);

    expect(observer.onChange).toHaveBeenLastCalledWith(null);
    expect(observer.onRevoke).toHaveBeenCalledWith(SESSION);
  });

  it('does not report a sign-out as a revocation', async () => {
    const { service, observer, reportFirebaseUser } = createFixture(JSON.stringify(SESSION));

    await service.signOut();
    await reportFirebaseUser(null);

    expect(observer.onRevoke).not.toHaveBeenCalled();
  });
});
