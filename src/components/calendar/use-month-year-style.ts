import { useWindowDimensions } from 'react-native';

import type { DateStyle } from '@core/formatting/date-formatter';

/** The narrowest screen on which "September 2027" fits beside a header's two buttons. */
const MIN_FULL_TITLE_WIDTH = 375;

export function useMonthYearStyle(): DateStyle {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FULL_TITLE_WIDTH ? 'shortMonthYear' : 'monthYear';
}
