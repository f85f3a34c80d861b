import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CurveType, LineChart } from 'react-native-gifted-charts';

import { COLORS } from '@/constants/theme';
import { type MoodPeriod, roundMood } from '@core/diary/mood-trend';
import { MOODS } from '@core/records/diary-entry';

/** LineChart draws this far below the top of its own view. */
const LINE_CHART_TOP_INSET = 10;
/** Each mood lies in the middle of one of five equal rows, so the axis runs from 0.5 to 5.5. */
const AXIS_MINIMUM = 0.5;
const POINT_RADIUS = 4.5;
const SELECTED_POINT_RADIUS = 7;

interface MoodLineProps {
  /** At least one has a mood. */
  periods: MoodPeriod[];
  selectedIndex: number;
  width: number;
  height: number;
}

/** Draws each period's mean in the middle of its column. The line passes over periods without one. */
export function MoodLine({ periods, selectedIndex, width, height }: MoodLineProps): ReactElement {
  const columnWidth = width / periods.length;
  const points = periods.map(({ meanMood }, index) => {
    if (meanMood === null) return { value: undefined };
    return {
      value: meanMood,
      dataPointColor: COLORS[`mood${roundMood(meanMood)}`],
      dataPointRadius: index === selectedIndex ? SELECTED_POINT_RADIUS : POINT_RADIUS,
    };
  });
  // LineChart would extrapolate missing values at either end.
  const firstIndex = points.findIndex(({ value }) => value !== undefined);
  const lastIndex = points.findLastIndex(({ value }) => value !== undefined);

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute left-0"
      style={{ top: -LINE_CHART_TOP_INSET }}
    >
      <LineChart
        data={points.slice(firstIndex, lastIndex + 1)}
        width={width}
        height={height}
        spacing={columnWidth}
        initialSpacing={(firstIndex + 0.5) * columnWidth}
        endSpacing={0}
        yAxisOffset={AXIS_MINIMUM}
        maxValue={MOODS.length}
        noOfSections={MOODS.length}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disableScroll
        curved
        curveType={CurveType.QUADRATIC}
        color={COLORS.accent}
        thickness={2.5}
        areaChart
        startFillColor={COLORS.accent}
        endFillColor={COLORS.accent}
        startOpacity={0.32}
        endOpacity={0.01}
      />
    </View>
  );
}
