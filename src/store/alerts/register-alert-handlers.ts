import type { Services } from '@/services/services';

import { openUserStore } from '../store-registry';
import type { AppThunk } from '../types';

import { applyAlertAction, receivePush } from './alert-thunks';

/** Handles notification buttons and push messages without React, so also while the app is closed. */
export function registerAlertHandlers(services: Services): void {
  async function dispatchAsUser(userId: string, thunk: AppThunk<Promise<void>>): Promise<void> {
    const session = await services.auth.getCachedSession();
    if (session?.userId !== userId) return;
    const store = await openUserStore(services, userId);
    await store.dispatch(thunk);
  }

  services.notifications.setActionHandler((action, alert) =>
    dispatchAsUser(alert.userId, applyAlertAction(action, alert)),
  );
  services.push.setMessageHandler((alert) => dispatchAsUser(alert.userId, receivePush(alert)));
}
