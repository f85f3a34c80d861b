import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { buildCreateMutation } from '@core/records/mutation';
import {
  buildDiaryEntry,
  buildEvent,
  buildMessage,
  buildProfile,
  buildReminder,
  buildTask,
  TEST_NOW,
} from '@core/testing/builders';
import { buildMeeting } from '@core/testing/meeting-builders';

import { ServicesContext } from './hooks/use-services';
import './i18n/i18n';
import { InMemoryRecordGateway } from './store/testing/in-memory-record-gateway';
import { createTestServices } from './testing/test-services';

const ROUTE_DIRECTORY = 'src/app';
const NON_URL_SEGMENT_PATTERN = /\([a-z]+\)\/|\/?index\.tsx$|\.tsx$/g;

const SIGNED_IN_ROUTES = [
  ['/', 'Event created'],
  ['/calendar?date=2027-03-11', 'Dentist'],
  ['/calendar/month', 'March 2027'],
  ['/diary', 'I walked by the river.'],
  ['/diary-editor?id=entry-1', 'What you said'],
  ['/diary-period?scale=day&startDate=2027-03-10&endDate=2027-03-10', 'I walked by the river.'],
  ['/diary-search', /Search/],
  ['/event-editor?id=event-1', 'Starts'],
  ['/image-viewer?id=image-1', 'Quiet hills'],
  ['/meeting?id=meeting-1', 'The launch moves to April.'],
  ['/mood-trends', '4.0'],
  ['/photo-viewer?keys=first.jpg,second.jpg', /1 (of|\/) 2/],
  ['/premium', 'Unlimited conversations'],
  ['/recorder', 'Meeting'],
  ['/records', 'Launch planning'],
  ['/reminder-editor?id=reminder-1', 'Save'],
  ['/settings', 'Read replies aloud'],
  ['/settings/delete-account', 'Delete account'],
  ['/settings/names', 'Save'],
  ['/settings/support', 'Send'],
  ['/task-editor?id=task-1', 'Priority'],
  ['/tasks', 'Finish the report'],
  ['/+not-found', 'This page doesn’t exist'],
];
const SIGNED_OUT_ROUTES = [
  ['/sign-in', 'Sign in or create an account'],
  ['/auth-callback?code=expired&state=unknown', 'Try again'],
];

function buildRecordMutations(userId) {
  const actionRef = {
    type: 'event',
    id: 'event-1',
    action: 'created',
    title: 'Dentist',
    changes: [],
    conflicts: [],
  };
  return Object.entries({
    users: buildProfile({ id: userId, userId }),
    diaryEntries: buildDiaryEntry({ mood: 4 }),
    events: buildEvent(),
    generatedImages: {
      id: 'image-1',
      userId,
      prompt: 'Quiet hills',
      imageKey: 'hills.png',
      createdAt: TEST_NOW,
    },
    meetings: buildMeeting({
      id: 'meeting-1',
      title: 'Launch planning',
      status: 'ready',
      summary: 'The launch moves to April.',
    }),
    messages: buildMessage({ role: 'assistant', actionRefs: [actionRef] }),
    reminders: buildReminder(),
    tasks: buildTask(),
  }).map(([collection, record]) => buildCreateMutation(collection, record));
}

function renderRoute(initialUrl, { isSignedIn = true, hasProfile = true, overrides = {} } = {}) {
  const userId = randomUUID();
  const gateway = new InMemoryRecordGateway();
  if (hasProfile) gateway.applyMutations(buildRecordMutations(userId));
  const session = isSignedIn ? { userId, email: 'mina@example.com' } : null;
  const services = { ...createTestServices(session, gateway), ...overrides };
  renderRouter(ROUTE_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return gateway;
}

async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

it.each(SIGNED_IN_ROUTES)('renders %s', async (url, expectedText) => {
  renderRoute(url);

  expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
});

it.each(SIGNED_OUT_ROUTES)('renders %s when signed out', async (url, expectedText) => {
  renderRoute(url, { isSignedIn: false });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('renders /onboarding for an account with no profile', async () => {
  renderRoute('/', { hasProfile: false });

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

it('has a case for every route file', () => {
  const routePaths = readdirSync(ROUTE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map((fileName) => `/${fileName.replace(NON_URL_SEGMENT_PATTERN, '')}`);

  const testedPaths = [...SIGNED_IN_ROUTES, ...SIGNED_OUT_ROUTES].map(([url]) => url.split('?')[0]);

  expect([...testedPaths, '/onboarding'].sort()).toEqual(routePaths.sort());
});

describe('navigation', () => {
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

describe('unsaved input', () => {
  it('ignores Close while a saved event is checked for overlaps', async () => {
    const gateway = renderRoute('/event-editor?date=2028-01-01');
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
