import { buildProfile, TEST_NOW } from '../testing/builders';

import { previewActions } from './preview-actions';

const CONTEXT = { profile: buildProfile(), now: TEST_NOW };

it('gives each action its record and the span of its time phrase', () => {
  const { actions } = previewActions(
    'Dentist Thursday at 2pm and remind me to call Mom in 30 minutes',
    CONTEXT,
  );

  expect(actions).toMatchObject([
    {
      type: 'event',
      title: 'Dentist',
      record: { start: '2027-03-11T05:00:00.000Z' },
      timeSpans: [{ startIndex: 8, endIndex: 23 }],
    },
    {
      type: 'reminder',
      title: 'Call Mom',
      record: { fireAt: '2027-03-10T01:30:00.000Z' },
      timeSpans: [{ startIndex: 50, endIndex: 63 }],
    },
  ]);
});

it('gives no record when the assistant would ask', () => {
  expect(previewActions('Tennis Saturday at 8', CONTEXT).actions).toMatchObject([
    { type: 'event', title: 'Tennis', record: null },
  ]);
});

it.each([
  ['Dentist Thursday at 2pm', true],
  ['Tennis Saturday at 8', true],
  ['Cancel the dentist', true],
  ['Move the dentist to Friday', true],
  ['What do I have tomorrow', true],
  ['', false],
  ['Remind me to', false],
  ['Remind me to call Mom', false],
  ['Reschedule the dentist', false],
  ['Today I walked along the river and felt calm', false],
  ['I finished the report', false],
])('reports whether "%s" may send itself: %s', (text, expectedIsComplete) => {
  expect(previewActions(text, CONTEXT).isComplete).toBe(expectedIsComplete);
});
