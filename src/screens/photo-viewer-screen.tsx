import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';

import { PhotoThumbnails } from '@/components/photos/photo-thumbnails';
import { ZoomableImage } from '@/components/photos/zoomable-image';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { MAX_PHOTO_COUNT } from '@core/limits';

const paramsSchema = z.object({
  keys: z.string().catch(''),
  index: z.coerce.number().int().catch(0),
});

export function PhotoViewerScreen(): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const params = paramsSchema.parse(useLocalSearchParams());
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(params.index);
  const [isZoomedByIndex, setIsZoomedByIndex] = useState<Record<number, boolean>>({});
  const photoKeys = params.keys.split(',', MAX_PHOTO_COUNT);
  const total = photoKeys.length;
  const selectedIndex = Math.min(Math.max(pageIndex, 0), total - 1);

  function showPhoto(index: number): void {
    setPageIndex(index);
    pagerRef.current?.scrollTo({ x: index * width, animated: false });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          leading="close"
          title={t('photos.position', { position: selectedIndex + 1, total })}
        />
      }
      footer={
        total > 1 && (
          <PhotoThumbnails
            photoKeys={photoKeys}
            selectedIndex={selectedIndex}
            onSelect={showPhoto}
          />
        )
      }
    >
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomedByIndex[selectedIndex]}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={() => showPhoto(selectedIndex)}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photoKeys.map((photoKey, index) => (
          <View
            key={photoKey}
            aria-hidden={index !== selectedIndex}
            className="h-full"
            style={{ width }}
          >
            <ZoomableImage
              mediaKey={photoKey}
              label={t('photos.photo', { position: index + 1, total })}
              onZoomChange={(isZoomed) =>
                setIsZoomedByIndex({ ...isZoomedByIndex, [index]: isZoomed })
              }
            />
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
