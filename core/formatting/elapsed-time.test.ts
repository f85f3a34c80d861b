import { formatElapsedTime } from './elapsed-time';

it.each([
  [6.9, '0:06'],
  [1_447, '24:07'],
  [3_723, '1:02:03'],
])('formats %d seconds as %s', (elapsedSec, expected) => {
  expect(formatElapsedTime(elapsedSec)).toBe(expected);
});
