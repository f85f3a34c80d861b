import { buildReminder, TEST_NOW, TEST_TIME_ZONE } from '../testing/builders';

import {
  buildNewReminderFormValues,
  buildReminderEdit,
  createReminderFormSchema,
  listReminderPresets,
} from './reminder-form';

const PAST_VALUES = { text: 'Call Mom', date: '2027-03-10', time: '09:59' };

it('rejects a time that has passed', () => {
  const schema = createReminderFormSchema(null, TEST_TIME_ZONE, () => TEST_NOW);

  expect(schema.safeParse(PAST_VALUES).error?.issues).toMatchObject([
    { params: { reason: 'timePassed' } },
  ]);
});

it("accepts a past reminder's unchanged time", () => {
  const schema = createReminderFormSchema(PAST_VALUES, TEST_TIME_ZONE, () => TEST_NOW);

  expect(schema.safeParse({ ...PAST_VALUES, text: 'Call Dad' }).success).toBe(true);
});

it('defaults to the next day late in the evening', () => {
  const values = buildNewReminderFormValues(
    '2027-03-10',
    '2027-03-10T14:30:00.000Z',
    TEST_TIME_ZONE,
  );

  expect(values).toMatchObject({ date: '2027-03-11', time: '00:00' });
});

it('offers no evening preset once the evening has begun', () => {
  const presets = listReminderPresets('2027-03-10T11:00:00.000Z', TEST_TIME_ZONE);

  expect(presets.map(({ name }) => name)).toEqual(['inAnHour', 'tomorrowMorning']);
});

it('schedules a done reminder again at its new time', () => {
  const edited = { ...PAST_VALUES, time: '18:00' };

  const mutations = buildReminderEdit(
    buildReminder({ status: 'done' }),
    PAST_VALUES,
    edited,
    TEST_TIME_ZONE,
  );

  expect(mutations).toMatchObject([
    { patch: { status: 'scheduled', fireAt: '2027-03-10T09:00:00.000Z' } },
  ]);
});
