import { configureStore } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

import type { Services } from '@/services/services';

import { SubscriptionRegistry } from './cache/subscription-registry';
import { GuardedStorage } from './persistence/guarded-storage';
import { MutationSender } from './queue/mutation-sender';
import { createRootReducer } from './root-reducer';
import {
  connectivityChanged,
  createSessionState,
  selectIsOnline,
  storageStatusChanged,
} from './session-slice';
import type { AppStore, SyncContext, ThunkExtra } from './types';

/** One user's Redux store, with its persistence and its connection to the server. */
export class UserStore {
  readonly store: AppStore;
  private readonly cacheStorage: GuardedStorage;
  private readonly unsentStorage: GuardedStorage;
  private readonly sender: MutationSender;
  private readonly subscriptions: SubscriptionRegistry;
  private persistor: Persistor | undefined;
  private unsubscribeFromNetwork: (() => void) | undefined;

  /** Resolves once persisted state is restored, without waiting for the network. */
  static async open(services: Services, userId: string): Promise<UserStore> {
    const userStore = new UserStore(services, userId);
    await userStore.rehydrate();
    userStore.startSync(services, userId);
    return userStore;
  }

  private constructor(services: Services, userId: string) {
    const context: SyncContext = {
      userId,
      gateway: services.records,
      dispatch: (action) => this.store.dispatch(action),
      getState: () => this.store.getState(),
      flushStorage: () => this.flushStorage(),
    };
    this.cacheStorage = new GuardedStorage(services.storage);
    this.unsentStorage = new GuardedStorage(services.storage, (status) =>
      context.dispatch(storageStatusChanged(status)),
    );
    this.sender = new MutationSender(context);
    this.subscriptions = new SubscriptionRegistry(context);

    const { cacheStorage, unsentStorage, sender, subscriptions } = this;
    const extraArgument: ThunkExtra = {
      services,
      userId,
      sender,
      subscriptions,
      flushStorage: context.flushStorage,
    };
    this.store = configureStore({
      reducer: createRootReducer({
        userId,
        getNow: () => services.getNow(),
        cacheStorage,
        unsentStorage,
      }),
      preloadedState: { session: createSessionState(userId) },
      // Both development checks would walk every cached record on every action.
      middleware: (getDefaultMiddleware) =>
        getDefaultMiddleware({
          thunk: { extraArgument },
          immutableCheck: false,
          serializableCheck: false,
        }),
    });
  }

  /** Stops syncing and persisting. What is stored stays on the device. */
  async close(): Promise<void> {
    this.unsubscribeFromNetwork?.();
    this.sender.stop();
    this.subscriptions.stop();
    this.persistor?.pause();
    await this.flushStorage();
    this.cacheStorage.close();
    this.unsentStorage.close();
  }

  removeCache(): Promise<void> {
    return this.cacheStorage.removeAll();
  }

  removeUnsentData(): Promise<void> {
    return this.unsentStorage.removeAll();
  }

  private async flushStorage(): Promise<void> {
    await this.persistor?.flush();
  }

  private rehydrate(): Promise<void> {
    return new Promise((resolve) => {
      this.persistor = persistStore(this.store, null, resolve);
    });
  }

  private startSync({ network, records }: Services, userId: string): void {
    this.unsubscribeFromNetwork = network.subscribe((isOnline) => {
      const wasOnline = selectIsOnline(this.store.getState());
      this.store.dispatch(connectivityChanged(isOnline));
      if (!isOnline) return;
      if (!wasOnline) void records.reconnectListeners();
      this.subscriptions.restartFailed();
      void this.sender.flush();
    });
    this.subscriptions.subscribeToRecord({ collection: 'users', id: userId });
    void this.sender.flush();
  }
}
