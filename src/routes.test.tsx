import { screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';

import { renderRoute, ROUTE_DIRECTORY } from './testing/render-route';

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
