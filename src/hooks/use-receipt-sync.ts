import { useEffect } from 'react';

import { syncReceipt } from '@/store/account/premium-thunks';
import { selectIsOnline } from '@/store/session-slice';

import { useAppStateChange } from './use-app-state-change';
import { useIsPremium } from './use-is-premium';
import { useAppDispatch, useAppSelector } from './use-store';

/** While the plan is free, looks for a new receipt at launch, on reconnection and on return to the foreground. */
export function useReceiptSync(): void {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isPremium = useIsPremium();
  const shouldSync = isOnline && !isPremium;

  useEffect(() => {
    if (shouldSync) void dispatch(syncReceipt());
  }, [dispatch, shouldSync]);
  useAppStateChange((appState) => {
    if (shouldSync && appState === 'active') void dispatch(syncReceipt());
  });
}
