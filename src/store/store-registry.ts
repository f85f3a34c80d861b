import type { Services } from '@/services/services';

import type { AppStore } from './types';
import { UserStore } from './user-store';

// Two stores for one user would overwrite each other's queue, so the UI and the notification
// handlers, which run without React, share one.
const userStores = new Map<string, Promise<UserStore>>();

function getUserStore(services: Services, userId: string): Promise<UserStore> {
  const userStore = userStores.get(userId) ?? UserStore.open(services, userId);
  userStores.set(userId, userStore);
  return userStore;
}

async function closeUserStore(services: Services, userId: string): Promise<UserStore> {
  const userStore = await getUserStore(services, userId);
  await userStore.close();
  userStores.delete(userId);
  return userStore;
}

/** Returns the user's rehydrated store, opening it on the first call. */
export async function openUserStore(services: Services, userId: string): Promise<AppStore> {
  return (await getUserStore(services, userId)).store;
}

/** For sign-out: removes the cache, and keeps unsent data for the user's next sign-in. */
export async function clearUserStore(services: Services, userId: string): Promise<void> {
  const userStore = await closeUserStore(services, userId);
  await userStore.removeCache();
}

/** For account deletion: removes everything that the store keeps on the device. */
export async function purgeUserStore(services: Services, userId: string): Promise<void> {
  const userStore = await closeUserStore(services, userId);
  await Promise.all([userStore.removeCache(), userStore.removeUnsentData()]);
}
