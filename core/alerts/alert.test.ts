import type { Language } from '../records/fields';
import { buildEvent, buildProfile, buildReminder } from '../testing/builders';

import { buildAlert } from './alert';

it.each<[Language, string]>([
  ['en', 'Today · 2:00 – 3:00 PM · Seongsu'],
  ['ko', '오늘 오후 2:00 – 3:00 · Seongsu'],
])('describes an event in %s from the day of the alert', (language, expected) => {
  const reminder = buildReminder({ sourceEventId: 'event-1', fireAt: '2027-03-11T04:45:00.000Z' });

  const alert = buildAlert(
    reminder,
    buildEvent({ location: 'Seongsu' }),
    buildProfile({ language }),
  );

  expect(alert.body).toBe(expected);
});
