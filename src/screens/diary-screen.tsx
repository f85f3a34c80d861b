import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiaryList } from '@/components/diary/diary-list';
import { UnsavedDraftBanner } from '@/components/diary/unsaved-draft-banner';
import { RecentMoodsCard } from '@/components/mood/recent-moods-card';
import { SyncBanner } from '@/components/sync/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { FLOATING_MIC_CLEARANCE, Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useOpenDiaryEditor } from '@/hooks/use-open-diary-editor';
import { useOpenMic } from '@/hooks/use-open-mic';
import { usePagedRecordQuery } from '@/hooks/use-paged-record-query';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { buildDiaryTimelineQuery, DIARY_PAGE_SIZE } from '@core/queries/diary';

export function DiaryScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const openEditor = useOpenDiaryEditor();
  const openMic = useOpenMic();
  const today = useToday();
  const { assistantName } = useProfile();
  const timeline = usePagedRecordQuery(buildDiaryTimelineQuery, DIARY_PAGE_SIZE);

  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <TabHeader title={t('common.tabs.diary')}>
          <IconButton
            icon="search-outline"
            label={t('diary.search.label')}
            onPress={() => router.navigate('/diary-search')}
          />
          <IconButton
            icon="add"
            label={t('diary.newEntry')}
            onPress={() => openEditor({ date: today })}
          />
        </TabHeader>
      }
    >
      <DiaryList
        entries={timeline.records}
        status={timeline.pageStatus}
        onRetry={timeline.retry}
        onEndReached={timeline.loadMore}
        bottomPadding={FLOATING_MIC_CLEARANCE}
        header={
          <View className="gap-3 pb-3">
            <SyncBanner />
            <UnsavedDraftBanner />
            <RecentMoodsCard today={today} />
          </View>
        }
        emptyState={
          <EmptyState
            icon="book-outline"
            title={t('diary.empty.title')}
            message={t('diary.empty.message', { assistantName })}
            action={{ label: t('diary.empty.action'), icon: 'mic', onPress: () => openMic(today) }}
          />
        }
      />
    </Screen>
  );
}
