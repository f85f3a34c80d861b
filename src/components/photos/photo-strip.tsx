import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';

import { PhotoTile } from './photo-tile';

const MAX_VISIBLE_COUNT = 3;

/** An entry's photos in the timeline: the first large, and up to two more stacked beside it. */
export function PhotoStrip({ photoKeys }: { photoKeys: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const total = photoKeys.length;
  if (total === 0) return null;

  const [firstTile, ...sideTiles] = photoKeys
    .slice(0, MAX_VISIBLE_COUNT)
    .map((photoKey, index) => (
      <PhotoTile
        key={index}
        photoKey={photoKey}
        label={t('photos.photo', { position: index + 1, total })}
      />
    ));

  return (
    <View className={`flex-row gap-1.5 ${total === 2 ? 'h-32' : 'h-44'}`}>
      <View className="flex-[2]">{firstTile}</View>
      {sideTiles.length > 0 && <View className="flex-1 gap-1.5">{sideTiles}</View>}
      {total > MAX_VISIBLE_COUNT && (
        <View
          aria-hidden
          className="absolute bottom-1.5 right-1.5 rounded-full bg-scrim/70 px-2 py-1"
        >
          <AppText variant="badge">{`+${total - MAX_VISIBLE_COUNT}`}</AppText>
        </View>
      )}
    </View>
  );
}
