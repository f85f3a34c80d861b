import { useEffect, useEffectEvent } from 'react';

import { useAppStateChange } from './use-app-state-change';

/** Runs `effect` on mount and on each return to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    runEffect();
  }, []);
  useAppStateChange((appState) => {
    if (appState === 'active') effect();
  });
}
