import { render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { MoodLine } from './mood-line';

// LineChart starts timers and animations on mount.
jest.useFakeTimers();

/** Columns are 100 wide and rows 20 high, below LineChart's own padding of 10. */
function renderPoints(meanMoods: (number | null)[]): number[][] {
  const periods = meanMoods.map((meanMood) => ({
    startDate: '2027-03-10',
    endDate: '2027-03-10',
    entryCount: 1,
    meanMood,
  }));
  render(
    <MoodLine periods={periods} selectedIndex={0} width={periods.length * 100} height={100} />,
  );
  return screen.UNSAFE_queryAllByType(Circle).map(({ props }) => [props.cx, props.cy]);
}

it('plots each mean in its column and nothing for a period without one', () => {
  expect(renderPoints([null, 5, null, null, 1, null])).toEqual([
    [150, 20],
    [450, 100],
  ]);
});

it('plots a single mean', () => {
  expect(renderPoints([null, 3])).toEqual([[150, 60]]);
});
