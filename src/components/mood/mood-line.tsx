import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CurveType, LineChart } from 'react-native-gifted-charts';

import { COLORS } from '@/constants/theme';
import { type MoodPeriod, roundMood } from '@core/diary/mood-trend';
import { MOODS } from '@core/records/diary-entry';

/** LineChart draws this far below the top of its own view. */
const LINE_CHART_TOP_INSET = 8;
/** Each mood lies in the middle of one of five equal rows, so the axis runs from 0.5 to 5.5. */
const AXIS_MINIMUM = 0.5;
const POINT_RADIUS = 4.5;
const SELECTED_POINT_RADIUS = 7;

interface MoodLineProps {
  periods: MoodPeriod[];
  selectedIndex: number;
  width: number;
  height: number;
}

/** Draws each period's mean in the middle of its column. The line passes over periods without one. */
export function MoodLine({
  periods,
  selectedIndex,
  width,
  height,
}: MoodLineProps): ReactElement | null {
  const columnWidth = width / periods.length;
  const means = periods.flatMap(({ meanMood }, columnIndex) =>
    meanMood === null ? [] : { meanMood, columnIndex },
  );
  const points = means.map(({ meanMood, columnIndex }, index) => {
    const nextColumnIndex = means[index + 1]?.columnIndex ?? periods.length;
    return {
      value: meanMood,
      spacing: (nextColumnIndex - columnIndex) * columnWidth,
      dataPointColor: COLORS[`mood${roundMood(meanMood)}`],
      dataPointRadius: columnIndex === selectedIndex ? SELECTED_POINT_RADIUS : POINT_RADIUS,
    };
  });
  const firstColumnIndex = means[0]?.columnIndex;
  const lastColumnIndex = means.at(-1)?.columnIndex;
  if (firstColumnIndex === undefined || lastColumnIndex === undefined) return null;
  // LineChart finds the area's last corner from its `spacing` prop, not from the points' own.
  const meanSpacing =
    ((lastColumnIndex - firstColumnIndex) * columnWidth) / Math.max(means.length - 1, 1);

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute left-0"
      style={{ top: -LINE_CHART_TOP_INSET }}
    >
      <LineChart
        data={points}
        width={width}
        height={height}
        spacing={meanSpacing}
        initialSpacing={(firstColumnIndex + 0.5) * columnWidth}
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
