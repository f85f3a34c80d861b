import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { expoNetworkMonitor } from './expo-network-monitor';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

/** The returned promise resolves after the monitor has read the state. */
function setNetworkState(state) {
  const statePromise = Promise.resolve(state);
  getNetworkStateAsync.mockReturnValue(statePromise);
  return statePromise;
}

it.each([
  [{ type: 'WIFI', isConnected: true }, true],
  [{ type: 'UNKNOWN', isConnected: false }, true],
  [{ type: 'NONE', isConnected: false }, false],
])('reports %j as isOnline %s', async (state, expected) => {
  const statePromise = setNetworkState(state);
  const listener = jest.fn();

  expoNetworkMonitor.subscribe(listener);
  await statePromise;

  expect(listener.mock.calls).toEqual([[expected]]);
});

it('reads the state again on return to the foreground', async () => {
  const listener = jest.fn();
  setNetworkState({ type: 'NONE' });
  expoNetworkMonitor.subscribe(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  const statePromise = setNetworkState({ type: 'WIFI' });

  emitAppState('active');
  await statePromise;

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
