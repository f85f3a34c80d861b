import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ListFooter } from '@/components/lists/list-footer';
import { EmptyState } from '@/components/ui/empty-state';
import { FLOATING_MIC_CLEARANCE } from '@/components/ui/screen';
import { GUTTER } from '@/constants/theme';
import { usePagedRecordQuery } from '@/hooks/use-paged-record-query';
import { useAppSelector } from '@/hooks/use-store';
import { type ImageRequest, selectImageRequests } from '@/store/images/images-slice';
import { DAILY_IMAGE_LIMIT } from '@core/limits';
import { buildRecentImagesQuery } from '@core/queries/images';
import type { GeneratedImage } from '@core/records/generated-image';

import { ImageCard } from './image-card';
import { ImageFailureBanner } from './image-failure-banner';
import { ImagePromptCard } from './image-prompt-card';
import { ImageSkeleton } from './image-skeleton';
import { PendingImageCard } from './pending-image-card';
import type { ImagePromptForm } from './use-image-prompt-form';

const PAGE_SIZE = 20;
const COLUMN_COUNT = 2;
const CELL_PADDING = 6;

type GridItem = GeneratedImage | ImageRequest;

function renderGridItem({ item }: { item: GridItem }): ReactElement {
  return (
    <View className="w-1/2 p-1.5">
      {'id' in item ? <ImageCard image={item} /> : <PendingImageCard prompt={item.prompt} />}
    </View>
  );
}

function StudioEmptyState({
  onSelectPrompt,
}: {
  onSelectPrompt: (prompt: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="color-palette-outline"
      title={t('images.empty.title')}
      message={t('images.empty.message', { limit: DAILY_IMAGE_LIMIT })}
      action={{
        label: t('images.empty.action'),
        icon: 'bulb-outline',
        onPress: () => onSelectPrompt(t('images.empty.examplePrompt')),
      }}
    />
  );
}

export function ImageStudio({ promptForm }: { promptForm: ImagePromptForm }): ReactElement {
  const { latestRequest, control, setPrompt, generateImage, submitPrompt } = promptForm;
  const {
    records: images,
    pageStatus,
    retry,
    loadMore,
  } = usePagedRecordQuery(buildRecentImagesQuery, PAGE_SIZE);
  // An image can arrive through the listener before, or without, the response to its request.
  const pendingRequests = useAppSelector(selectImageRequests).filter(
    ({ imageId, status }) => status === 'generating' && !images.some(({ id }) => id === imageId),
  );
  const items: GridItem[] = [...pendingRequests, ...images];

  return (
    <FlatList
      data={items}
      numColumns={COLUMN_COUNT}
      keyExtractor={(item) => ('id' in item ? item.id : item.imageId)}
      renderItem={renderGridItem}
      onEndReached={loadMore}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View className="gap-3 px-1.5 pb-1.5">
          <ImagePromptCard
            control={control}
            isGenerating={pendingRequests.length > 0}
            onSubmit={submitPrompt}
          />
          {latestRequest && <ImageFailureBanner request={latestRequest} onRetry={generateImage} />}
        </View>
      }
      ListFooterComponent={
        <View className="p-1.5">
          <ListFooter
            status={pageStatus}
            onRetry={retry}
            isEmpty={items.length === 0}
            emptyState={<StudioEmptyState onSelectPrompt={setPrompt} />}
            skeleton={<ImageSkeleton cardCount={COLUMN_COUNT} />}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER - CELL_PADDING, paddingBottom: FLOATING_MIC_CLEARANCE },
});
