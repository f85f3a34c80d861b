import { extractTimeAnswer } from './extract-times';
import { mergeTimeExpressions } from './merge-time-expressions';

describe('mergeTimeExpressions', () => {
  it.each([
    ['Friday', 'at 3pm', 'Friday at 3pm'],
    ['Friday at 3pm', 'Saturday', 'Saturday at 3pm'],
    ['at 2pm', '3', 'at 3pm'],
    ['at 11am', '1', 'at 1pm'],
    ['at 6am', '5', 'at 5am'],
    ['at 7pm', '9', 'at 9pm'],
    ['at 8', 'in the evening', 'at 8 in the evening'],
    ['Friday at 9am', 'in the evening', 'Friday evening'],
    ['Friday', 'next week', 'Friday next week'],
    ['Friday next week', 'Saturday', 'Saturday next week'],
    ['March 5', 'the 6th', 'March 6'],
    ['Friday at 3pm', 'in 10 minutes', 'in 10 minutes'],
    ['in 10 minutes', 'at 3pm', 'at 3pm'],
    ['Friday at 3pm', 'all day', 'Friday all day'],
    ['from 2pm to 4pm', 'for an hour', 'at 2pm for an hour'],
  ])('reads "%s", then "%s", as "%s"', (earlier, later, expected) => {
    const merged = mergeTimeExpressions(
      extractTimeAnswer(earlier, 'en'),
      extractTimeAnswer(later, 'en'),
    );

    expect(merged).toEqual(extractTimeAnswer(expected, 'en'));
  });

  it("keeps a value where the later expression has a model's null", () => {
    expect(mergeTimeExpressions({ durationMin: 30 }, { durationMin: null })).toEqual({
      durationMin: 30,
    });
  });
});
