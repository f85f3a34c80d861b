import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Text } from 'react-native';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/hooks/use-services';
import type { AuthenticationResult } from '@/services/device-security/device-security';
import { setAppLockEnabled } from '@/store/privacy/app-lock-thunks';
import { createTestStore, type TestStore } from '@/store/testing/test-store';

import { AppLockGate } from './app-lock-gate';

const authenticateOwner = jest.fn(async (): Promise<AuthenticationResult> => 'authenticated');
const setAppSwitcherProtection = jest.fn();
let testStore: TestStore;

async function changeAppState(appState: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(appState)));
}

beforeEach(async () => {
  testStore = await createTestStore({
    deviceSecurity: { authenticateOwner, setAppSwitcherProtection },
  });
  await testStore.store.dispatch(setAppLockEnabled(true));
  jest.clearAllMocks();
  render(
    <ServicesContext value={testStore.services}>
      <Provider store={testStore.store}>
        <AppLockGate>
          <Text>Private</Text>
        </AppLockGate>
      </Provider>
    </ServicesContext>,
  );
});
afterEach(() => testStore.close());

it('has the system conceal the window in the app switcher', () => {
  expect(setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
});

it.each(['inactive', 'background'] as const)(
  'hides its children without unmounting them while %s',
  async (appState) => {
    await changeAppState(appState);

    expect(screen.getByText('Private', { includeHiddenElements: true })).not.toBeVisible();
  },
);

it.each([
  ['inactive', 0],
  ['background', 1],
] as const)(
  'on return from %s, shows its children after %d prompts',
  async (appState, expected) => {
    await changeAppState(appState);

    await changeAppState('active');

    expect(authenticateOwner).toHaveBeenCalledTimes(expected);
    expect(screen.getByText('Private')).toBeVisible();
  },
);
