import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MediaImage } from './media-image';

interface PhotoThumbnailsProps {
  photoKeys: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The viewer's alternative to swiping. */
export function PhotoThumbnails({
  photoKeys,
  selectedIndex,
  onSelect,
}: PhotoThumbnailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="max-w-72 flex-row flex-wrap justify-center gap-2 self-center">
      {photoKeys.map((photoKey, index) => {
        const label = t('photos.photo', { position: index + 1, total: photoKeys.length });
        const isSelected = index === selectedIndex;
        return (
          <Pressable
            key={photoKey}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            className={`h-12 w-12 overflow-hidden rounded-tile border-2 active:opacity-70 ${isSelected ? 'border-accent' : 'border-transparent opacity-50'}`}
          >
            <MediaImage mediaKey={photoKey} label={label} />
          </Pressable>
        );
      })}
    </View>
  );
}
