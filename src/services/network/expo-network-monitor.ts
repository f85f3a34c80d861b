import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkMonitor } from './network-monitor';

export const expoNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // On Android, `isConnected` is false for a transport that expo-network cannot name, such as USB.
    const reportState = ({ type }: NetworkState): void => listener(type !== NetworkStateType.NONE);
    const refreshState = (): void => void getNetworkStateAsync().then(reportState);

    refreshState();
    const subscriptions = [
      addNetworkStateListener(reportState),
      // Android reports no network while it blocks a background app, and no event on unblocking it.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') refreshState();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
