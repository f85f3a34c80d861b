import { randomUUID } from 'node:crypto';

import type { Services } from '@/services/services';
import { buildCreateMutation } from '@core/records/mutation';
import { buildProfile, TEST_NOW, TEST_USER_ID } from '@core/testing/builders';

import type { AppStore } from '../types';
import { UserStore } from '../user-store';

import { InMemoryRecordGateway } from './in-memory-record-gateway';

export interface TestStore {
  /** Replaced by `restart`. */
  store: AppStore;
  services: Services;
  gateway: InMemoryRecordGateway;
  setOnline(isOnline: boolean): void;
  /** Closes the store and opens a new one on the same storage, as a relaunch does. */
  restart(): Promise<AppStore>;
  close(): Promise<void>;
}

export function createMemoryStorage(values = new Map<string, string>()): Services['storage'] {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** A test passes only the services that it uses; using another fails with that service's name. */
function requireServices(services: Partial<Services>): Services {
  return new Proxy<Services>(Object.create(services), {
    get(target, name) {
      if (name in target) return Reflect.get(target, name);
      throw new Error(`services.${String(name)} was not passed to createTestStore`);
    },
  });
}

/** Opens a store for `TEST_USER_ID`, whose profile exists, on an in-memory server and storage. */
export async function createTestStore(overrides: Partial<Services> = {}): Promise<TestStore> {
  const gateway = new InMemoryRecordGateway();
  gateway.applyMutations([buildCreateMutation('users', buildProfile())]);
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const services = requireServices({
    records: gateway,
    storage: createMemoryStorage(),
    createId: randomUUID,
    getNow: () => TEST_NOW,
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    ...overrides,
  });
  let userStore = await UserStore.open(services, TEST_USER_ID);

  const testStore: TestStore = {
    store: userStore.store,
    services,
    gateway,
    setOnline(value) {
      isOnline = value;
      gateway.setReachable(value);
      networkListeners.forEach((listener) => listener(value));
    },
    async restart() {
      await userStore.close();
      userStore = await UserStore.open(services, TEST_USER_ID);
      testStore.store = userStore.store;
      return userStore.store;
    },
    close: () => userStore.close(),
  };
  return testStore;
}
