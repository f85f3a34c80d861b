import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MoodFace } from '@/components/ui/mood-face';
import { formatMeanMood, roundMood } from '@core/diary/mood-trend';

interface MoodSummaryProps {
  title: string;
  meanMood: number;
  /** A badge beside the mean. */
  children?: ReactNode;
}

export function MoodSummary({ title, meanMood, children }: MoodSummaryProps): ReactElement {
  const { t } = useTranslation();
  const mood = roundMood(meanMood);
  return (
    <View className="flex-row items-center gap-3">
      <MoodFace mood={mood} size={52} />
      <View className="flex-1">
        <AppText variant="label" color="textMuted">
          {title}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="flex-row items-baseline gap-1.5">
            <AppText variant="display">{formatMeanMood(meanMood)}</AppText>
            <AppText variant="bodyStrong" color="textMuted">
              {t(`common.moods.${mood}`)}
            </AppText>
          </View>
          {children}
        </View>
      </View>
    </View>
  );
}
