import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { MoodFace } from '@/components/ui/mood-face';
import { ProgressBar } from '@/components/ui/progress-bar';
import { MOODS_DESCENDING } from '@core/diary/mood-trend';
import type { Mood } from '@core/records/diary-entry';

/** How often each mood occurs in `moods`, relative to the most frequent one. */
export function MoodDistributionCard({ moods }: { moods: Mood[] }): ReactElement | null {
  const { t } = useTranslation();
  if (moods.length === 0) return null;
  const rows = MOODS_DESCENDING.map((mood) => ({
    mood,
    count: moods.filter((value) => value === mood).length,
  }));
  const maxCount = Math.max(...rows.map(({ count }) => count));

  return (
    <Card className="gap-2.5 p-4">
      <AppText role="heading" variant="label" color="textMuted">
        {t('diary.entryCount', { count: moods.length })}
      </AppText>
      {rows.map(({ mood, count }) => {
        const label = `${t(`common.moods.${mood}`)}, ${t('diary.entryCount', { count })}`;
        return (
          <View
            key={mood}
            accessible
            role="img"
            aria-label={label}
            className="flex-row items-center gap-3"
          >
            <MoodFace mood={mood} size={22} />
            <View aria-hidden className="flex-1">
              <ProgressBar
                label={label}
                fraction={count / maxCount}
                color={`mood${mood}`}
                height={8}
              />
            </View>
            <AppText variant="caption" color="textMuted" className="min-w-6 text-right">
              {count}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}
