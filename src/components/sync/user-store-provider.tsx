import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useServices } from '@/hooks/use-services';
import { flushStorage } from '@/store/persistence/persistence-thunks';
import { flushMutationQueue } from '@/store/queue/queue-thunks';
import { selectUserId } from '@/store/session-slice';
import { openUserStore } from '@/store/store-registry';
import type { AppStore } from '@/store/types';

interface UserStoreProviderProps {
  userId: string;
  children: ReactNode;
}

/** Provides the user's store. Renders nothing until its persisted state is restored. */
export function UserStoreProvider({ userId, children }: UserStoreProviderProps): ReactNode {
  const services = useServices();
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void openUserStore(services, userId).then((openedStore) => {
      if (isCurrent) setStore(openedStore);
    });
    return () => {
      isCurrent = false;
    };
  }, [services, userId]);

  useAppStateChange((appState) => {
    if (appState === 'active') void store?.dispatch(flushMutationQueue());
    else void store?.dispatch(flushStorage());
  });

  if (!store || selectUserId(store.getState()) !== userId) return null;
  return <Provider store={store}>{children}</Provider>;
}
