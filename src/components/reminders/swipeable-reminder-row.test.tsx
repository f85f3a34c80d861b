import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { ToastHost } from '@/components/ui/toast-host';
import { ServicesContext } from '@/hooks/use-services';
import '@/i18n/i18n';
import { createTestStore, type TestStore } from '@/store/testing/test-store';
import { createTestServices } from '@/testing/test-services';
import { buildCreateMutation } from '@core/records/mutation';
import { buildReminder } from '@core/testing/builders';

import { SwipeableReminderRow } from './swipeable-reminder-row';

let testStore: TestStore;

beforeEach(async () => {
  testStore = await createTestStore();
  testStore.gateway.applyMutations([buildCreateMutation('reminders', buildReminder())]);
});

afterEach(() => testStore.close());

it.each([
  ['complete', [{ status: 'done' }]],
  ['delete', []],
])('lets a screen reader %s the reminder without a swipe', async (actionName, expected) => {
  render(
    <ServicesContext value={createTestServices(null, testStore.gateway)}>
      <Provider store={testStore.store}>
        <ToastHost>
          <SwipeableReminderRow reminder={buildReminder()} />
        </ToastHost>
      </Provider>
    </ServicesContext>,
    { wrapper: GestureHandlerRootView },
  );

  fireEvent(screen.getByRole('button', { name: 'Call Mom, 12:00 PM' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  await waitFor(() => expect(testStore.gateway.listRecords('reminders')).toMatchObject(expected));
});
