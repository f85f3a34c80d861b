import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { SheetHost } from '@/components/ui/sheet-host';
import { ToastHost } from '@/components/ui/toast-host';
import { ServicesContext } from '@/hooks/use-services';
import '@/i18n/i18n';
import { createTestStore, type TestStore } from '@/store/testing/test-store';
import { createTestServices } from '@/testing/test-services';
import { buildCreateMutation, buildDeleteMutation } from '@core/records/mutation';
import { buildEvent } from '@core/testing/builders';

import { EventEditorScreen } from './event-editor-screen';

jest.mock('expo-router', () => ({
  useRouter: jest.fn(),
  useLocalSearchParams: () => ({ id: 'event-1' }),
}));
jest.mock('@/hooks/use-discard-guard', () => ({ useDiscardGuard: () => jest.fn() }));

let testStore: TestStore;

async function renderEditor(): Promise<void> {
  render(
    <ServicesContext value={createTestServices(null, testStore.gateway)}>
      <Provider store={testStore.store}>
        <SheetHost>
          <ToastHost>
            <EventEditorScreen />
          </ToastHost>
        </SheetHost>
      </Provider>
    </ServicesContext>,
  );
  await screen.findByRole('button', { name: 'Close' });
}

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

function deleteOnServer(): void {
  testStore.gateway.applyMutations([buildDeleteMutation('events', 'event-1')]);
}

beforeEach(async () => {
  testStore = await createTestStore();
  testStore.gateway.applyMutations([buildCreateMutation('events', buildEvent())]);
});

afterEach(() => act(() => testStore.close()));

it('saves nothing when the user answers an overlap with Change', async () => {
  testStore.gateway.applyMutations([buildCreateMutation('events', buildEvent({ id: 'event-2' }))]);
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Gym');

  await pressButton('Save');
  await pressButton('Change');

  expect(testStore.gateway.committedBatches).toEqual([]);
});

it('restores a deleted event on Undo', async () => {
  await renderEditor();
  await pressButton('Delete');

  await pressButton('Undo');

  await waitFor(() =>
    expect(testStore.gateway.listRecords('events')).toMatchObject([{ title: 'Dentist' }]),
  );
});

it('keeps what the user typed when the event is deleted elsewhere during the edit', async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Gym');
  act(deleteOnServer);

  await pressButton('Save');

  await waitFor(() =>
    expect(testStore.gateway.listRecords('events')).toMatchObject([{ title: 'Gym' }]),
  );
});

it('says so when the event no longer exists', async () => {
  deleteOnServer();

  await renderEditor();

  expect(screen.getByText('This was deleted')).toBeOnTheScreen();
});
