import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './card';
import { Pulse } from './pulse';

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pulse>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {Array.from({ length: cardCount }, (_, index) => (
          <Card key={index} className="flex-row items-center gap-3 p-4">
            <View className="h-11 w-11 rounded-tile bg-surfaceElevated" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-2/3 rounded-full bg-border" />
              <View className="h-3 w-2/5 rounded-full bg-surfaceElevated" />
            </View>
          </Card>
        ))}
      </View>
    </Pulse>
  );
}
