import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Pulse } from '@/components/ui/pulse';

/** One row of empty image cards. */
export function ImageSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pulse>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        className="flex-row gap-3"
      >
        {Array.from({ length: cardCount }, (_, index) => (
          <Card key={index} className="flex-1">
            <View className="aspect-square bg-surfaceElevated" />
            <View className="my-4 h-3 w-1/2 self-center rounded-full bg-border" />
          </Card>
        ))}
      </View>
    </Pulse>
  );
}
