import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { renderRoute } from './testing/render-route';
import { createTestServices } from './testing/test-services';

async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

describe('opening a screen', () => {
  it.each([
    [null, '/reminder-editor?id=reminder-1'],
    ['event-1', '/event-editor?id=event-1'],
  ])(
    'a pressed notification whose sourceEventId is %s opens %s',
    async (sourceEventId, expectedUrl) => {
      const { notifications } = createTestServices();
      const subscribeToPresses = jest.spyOn(notifications, 'subscribeToPresses');
      renderRoute('/tasks', { overrides: { notifications } });
      await screen.findByText('Finish the report');
      const [onPress] = subscribeToPresses.mock.lastCall;

      await act(async () => onPress({ reminderId: 'reminder-1', sourceEventId }));

      expect(screen).toHavePathnameWithParams(expectedUrl);
    },
  );

  it('opens the editor of a chat card', async () => {
    renderRoute('/');

    await pressControl('Edit');

    expect(screen).toHavePathnameWithParams('/event-editor?id=event-1');
  });

  it('returns from Month when the Calendar tab is pressed', async () => {
    renderRoute('/calendar');
    await pressControl('Month');

    await pressControl('Calendar', 'tab');

    await waitFor(() => expect(screen).toHavePathname('/calendar'));
  });

  it('opens Chat and listens when the floating mic is pressed', async () => {
    renderRoute('/tasks');

    fireEvent.press(await screen.findByRole('button', { name: 'Start talking' }));

    expect(await screen.findByText(/Bomi is listening/)).toBeOnTheScreen();
  });

  it('opens one screen when a row is pressed twice', async () => {
    renderRoute('/settings');
    const row = await screen.findByRole('button', { name: 'Contact support' });
    await act(async () => {
      fireEvent.press(row);
      fireEvent.press(row);
    });

    await act(async () => router.back());

    expect(screen).toHavePathname('/settings');
  });
});

describe('leaving unsaved input', () => {
  it('ignores Close while a saved event is checked for overlaps', async () => {
    const { gateway } = renderRoute('/event-editor?date=2028-01-01');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Sunrise hike');
    gateway.setReachable(false);
    await pressControl('Save');

    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });

  it('keeps an image prompt while Records shows the meetings', async () => {
    renderRoute('/records');
    await pressControl('Images', 'tab');
    fireEvent.changeText(screen.getByLabelText('Describe an image'), 'A red kite');

    await pressControl('Meetings', 'tab');
    await pressControl('Images', 'tab');

    expect(screen.getByLabelText('Describe an image')).toHaveDisplayValue('A red kite');
  });

  it('asks before it discards the title of a meeting that has not started', async () => {
    renderRoute('/recorder');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Weekly sync');

    await pressControl('Minimize');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('opens the meeting without asking when a titled recording stops', async () => {
    renderRoute('/recorder');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Weekly sync');
    await pressControl('Start recording');

    await pressControl('Stop');

    expect(screen).toHavePathname('/meeting');
  });

  it('asks before it discards a photo that is still being encoded', async () => {
    const photoPicker = {
      pickPhotos: async () => ['file:///original.heic'],
      encodePhoto: () => new Promise(() => {}),
    };
    renderRoute('/diary-editor', { overrides: { photoPicker } });
    await pressControl('Add photos');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('warns at sign-out about meeting audio that is not uploaded', async () => {
    renderRoute('/recorder');
    await pressControl('Start recording');
    await pressControl('Stop');
    await act(async () => router.navigate('/settings'));

    await pressControl('Sign out');

    expect(screen.getByText(/haven’t synced/)).toBeOnTheScreen();
  });
});
