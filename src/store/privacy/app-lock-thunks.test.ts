import type { AuthenticationResult } from '@/services/device-security/device-security';

import { createTestStore, type TestStore } from '../testing/test-store';
import type { AppStore } from '../types';

import { appBackgrounded, selectIsAppLocked, selectIsAppLockEnabled } from './app-lock-slice';
import { openPendingPrompt, setAppLockEnabled } from './app-lock-thunks';

const authenticateOwner = jest.fn<Promise<AuthenticationResult>, []>();
let testStore: TestStore;
let store: AppStore;

beforeEach(async () => {
  authenticateOwner.mockReset().mockResolvedValue('authenticated');
  testStore = await createTestStore({
    deviceSecurity: { authenticateOwner, setAppSwitcherProtection: jest.fn() },
  });
  store = testStore.store;
});
afterEach(() => testStore.close());

describe('while the lock is off', () => {
  it('does not lock in the background', () => {
    store.dispatch(appBackgrounded());

    expect(selectIsAppLocked(store.getState())).toBe(false);
  });

  it.each(['rejected', 'unavailable'] as const)(
    'stays off when authentication is %s',
    async (result) => {
      authenticateOwner.mockResolvedValue(result);

      await store.dispatch(setAppLockEnabled(true));

      expect(selectIsAppLockEnabled(store.getState())).toBe(false);
    },
  );
});

describe('once the lock is on', () => {
  beforeEach(async () => {
    await store.dispatch(setAppLockEnabled(true));
    authenticateOwner.mockClear();
  });

  it('leaves the app unlocked', () => {
    expect(selectIsAppLocked(store.getState())).toBe(false);
  });

  it('is locked after a relaunch', async () => {
    const relaunchedStore = await testStore.restart();

    expect(selectIsAppLocked(relaunchedStore.getState())).toBe(true);
  });

  it.each([
    ['authenticated', false],
    ['rejected', true],
    ['unavailable', false],
  ] as const)(
    'after the background and a result of %s, isLocked is %s',
    async (result, expected) => {
      authenticateOwner.mockResolvedValue(result);
      store.dispatch(appBackgrounded());

      await store.dispatch(openPendingPrompt());

      expect(selectIsAppLocked(store.getState())).toBe(expected);
    },
  );

  it('does not reopen a cancelled prompt that itself backgrounded the app', async () => {
    authenticateOwner.mockImplementation(async () => {
      store.dispatch(appBackgrounded());
      return 'rejected';
    });
    store.dispatch(appBackgrounded());

    await store.dispatch(openPendingPrompt());
    await store.dispatch(openPendingPrompt());

    expect(authenticateOwner).toHaveBeenCalledTimes(1);
  });

  it('cannot be turned off without the owner', async () => {
    authenticateOwner.mockResolvedValue('rejected');

    await store.dispatch(setAppLockEnabled(false));

    expect(selectIsAppLockEnabled(store.getState())).toBe(true);
  });
});
