import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { RecordGateway } from '@/services/records/record-gateway';
import type { Services } from '@/services/services';

import type { SubscriptionRegistry } from './cache/subscription-registry';
import type { MutationSender } from './queue/mutation-sender';
import type { RootState } from './root-reducer';

/** What the mutation sender and the subscription registry need from their store. */
export interface SyncContext {
  userId: string;
  gateway: RecordGateway;
  dispatch(action: UnknownAction): void;
  getState(): RootState;
  flushStorage(): Promise<void>;
}

export interface ThunkExtra {
  services: Services;
  userId: string;
  sender: MutationSender;
  subscriptions: SubscriptionRegistry;
  /** Writes every changed slice to the device now. */
  flushStorage(): Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
