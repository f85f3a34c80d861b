import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiaryList } from '@/components/diary/diary-list';
import { UnsavedDraftBanner } from '@/components/diary/unsaved-draft-banner';
import { RecentMoodsCard } from '@/components/mood/recent-moods-card';
import { SyncBanner } from '@/components/sync/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useOpenEditor } from '@/hooks/use-open-editor';
import { useOpenMic } from '@/hooks/use-open-mic';
import { usePagedRecordQuery } from '@/hooks/use-paged-record-query';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { buildDiaryTimelineQuery, DIARY_PAGE_SIZE } from '@core/queries/diary';

export function DiaryScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const openEditor = useOpenEditor();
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
            onPress={() => openEditor('diary', { date: today })}
          />
        </TabHeader>
      }
    >
      <DiaryList
        isTab
        items={timeline.records}
        status={timeline.pageStatus}
        onRetry={timeline.retry}
        onEndReached={timeline.loadMore}
        header={
          <>
            <SyncBanner />
            <UnsavedDraftBanner />
            <RecentMoodsCard today={today} />
          </>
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
