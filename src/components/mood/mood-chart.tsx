import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MoodFace } from '@/components/ui/mood-face';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import {
  formatMeanMood,
  type MoodPeriod,
  MOODS_DESCENDING,
  type MoodScale,
  roundMood,
} from '@core/diary/mood-trend';
import { formatAxisLabel, formatPeriod } from '@core/diary/period-labels';

import { MoodLine } from './mood-line';

const PLOT_HEIGHT = 180;

function MoodAxis(): ReactElement {
  return (
    <View className="absolute inset-x-0 top-0" style={{ height: PLOT_HEIGHT }}>
      {MOODS_DESCENDING.map((mood) => (
        <View key={mood} className="flex-1 flex-row items-center gap-2">
          <MoodFace mood={mood} size={20} />
          <View className="h-px flex-1 bg-border" />
        </View>
      ))}
    </View>
  );
}

interface PeriodColumnProps {
  scale: MoodScale;
  period: MoodPeriod;
  isSelected: boolean;
  onPress: () => void;
}

/** The touch target and screen reader element of one point: its whole column, label included. */
function PeriodColumn({ scale, period, isSelected, onPress }: PeriodColumnProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const [firstLine, secondLine] = formatAxisLabel(formatter, scale, period);
  const axisLabel = (
    <View className="items-center pb-1.5" style={{ paddingTop: PLOT_HEIGHT }}>
      <AppText
        variant="badge"
        color={isSelected ? 'text' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {firstLine}
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize: 11, lineHeight: 14 }}
      >
        {secondLine}
      </AppText>
    </View>
  );
  if (period.meanMood === null)
    return (
      <View aria-hidden className="flex-1">
        {axisLabel}
      </View>
    );

  const label = t('diary.trends.point', {
    period: formatPeriod(formatter, scale, period),
    mean: formatMeanMood(period.meanMood),
    mood: t(`common.moods.${roundMood(period.meanMood)}`),
  });
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-1 rounded-tile active:bg-accent/20 ${isSelected ? 'bg-accent/10' : ''}`}
    >
      {axisLabel}
    </Pressable>
  );
}

interface MoodChartProps {
  scale: MoodScale;
  periods: MoodPeriod[];
  /** -1 when no period has a mood. */
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function MoodChart({
  scale,
  periods,
  selectedIndex,
  onSelect,
}: MoodChartProps): ReactElement {
  const { t } = useTranslation();
  const [plotWidth, setPlotWidth] = useState(0);
  return (
    <View>
      <MoodAxis />
      <View
        role="radiogroup"
        aria-label={t('diary.trends.title')}
        className="ml-7 flex-row"
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
      >
        {periods.map((period, index) => (
          <PeriodColumn
            key={period.startDate}
            scale={scale}
            period={period}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
        {plotWidth > 0 && (
          <MoodLine
            periods={periods}
            selectedIndex={selectedIndex}
            width={plotWidth}
            height={PLOT_HEIGHT}
          />
        )}
      </View>
    </View>
  );
}
