import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState, View } from 'react-native';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import {
  appBackgrounded,
  selectIsAppLocked,
  selectIsAppLockEnabled,
} from '@/store/privacy/app-lock-slice';
import { openPendingPrompt } from '@/store/privacy/app-lock-thunks';

import { AppLockCover } from './app-lock-cover';

/** Covers `children` without unmounting them, so that editors and a recording carry on beneath. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { deviceSecurity } = useServices();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsAppLockEnabled);
  const isLocked = useAppSelector(selectIsAppLocked);
  // iOS is `inactive` in the app switcher and under system dialogs, which covers but does not lock.
  const [isInactive, setIsInactive] = useState(false);
  const isCovered = isLocked || (isEnabled && isInactive);

  useEffect(() => {
    if (AppState.currentState === 'active') void dispatch(openPendingPrompt());
  }, [dispatch]);

  useAppStateChange((appState) => {
    setIsInactive(appState === 'inactive');
    if (appState === 'background') dispatch(appBackgrounded());
    if (appState === 'active') void dispatch(openPendingPrompt());
  });

  useEffect(() => {
    if (!isEnabled) return;
    void deviceSecurity.setAppSwitcherProtection(true);
    return () => void deviceSecurity.setAppSwitcherProtection(false);
  }, [deviceSecurity, isEnabled]);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
        {children}
      </View>
      {isCovered && <AppLockCover isLocked={isLocked} />}
    </>
  );
}
