import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupedList } from '@/components/lists/grouped-list';
import { RecordMeetingCard } from '@/components/recorder/record-meeting-card';
import { SyncBanner } from '@/components/sync/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { usePagedRecordQuery } from '@/hooks/use-paged-record-query';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { buildMeetingsQuery } from '@core/queries/meetings';
import { getWeekStart, toInstant } from '@core/scheduling/local-time';

import { MeetingCard } from './meeting-card';

const PAGE_SIZE = 20;

export function MeetingList(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useProfile();
  const weekStart = toInstant(getWeekStart(useToday()), '00:00', timeZone);
  const meetings = usePagedRecordQuery(buildMeetingsQuery, PAGE_SIZE);

  return (
    <GroupedList
      isTab
      items={meetings.records}
      getHeading={({ startedAt }) => ({
        title: t(startedAt >= weekStart ? 'meetings.thisWeek' : 'meetings.earlier'),
      })}
      renderItem={(meeting) => (
        <View className="pb-3">
          <MeetingCard meeting={meeting} />
        </View>
      )}
      status={meetings.pageStatus}
      onRetry={meetings.retry}
      onEndReached={meetings.loadMore}
      header={
        <>
          <SyncBanner />
          <RecordMeetingCard />
        </>
      }
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('meetings.empty.title')}
          message={t('meetings.empty.message')}
        />
      }
    />
  );
}
