import { buildEvent, buildReminder } from '../testing/builders';

import { buildReminderDeletion, buildReminderRestoration } from './reminder-mutations';

const REMINDER = buildReminder({ sourceEventId: 'event-1' });
const EVENT = buildEvent({ reminderId: 'reminder-1', reminderOffsetMin: 15 });

it("clears an event's offset when its reminder is deleted", () => {
  expect(buildReminderDeletion(REMINDER, EVENT)).toMatchObject([
    { kind: 'delete' },
    { id: 'event-1', patch: { reminderId: null, reminderOffsetMin: null } },
  ]);
});

it("restores the event's offset with its reminder", () => {
  expect(buildReminderRestoration(REMINDER, EVENT)).toMatchObject([
    { kind: 'create' },
    { id: 'event-1', patch: { reminderId: 'reminder-1', reminderOffsetMin: 15 } },
  ]);
});
