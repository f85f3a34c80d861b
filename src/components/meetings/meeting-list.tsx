import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';

import { RecordMeetingCard } from '@/components/recorder/record-meeting-card';
import { ListFooter } from '@/components/sync/list-footer';
import { QueryBoundary } from '@/components/sync/query-boundary';
import { SyncBanner } from '@/components/sync/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { FLOATING_MIC_CLEARANCE } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { GUTTER } from '@/constants/theme';
import { usePagedRecordQuery } from '@/hooks/use-paged-record-query';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { buildMeetingsQuery } from '@core/queries/meetings';
import type { Meeting } from '@core/records/meeting';
import { getWeekStart, toInstant } from '@core/scheduling/local-time';

import { MeetingCard } from './meeting-card';

const PAGE_SIZE = 20;

export function MeetingList(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useProfile();
  const weekStart = toInstant(getWeekStart(useToday()), '00:00', timeZone);
  const {
    records: meetings,
    pageStatus,
    retry,
    loadMore,
  } = usePagedRecordQuery(buildMeetingsQuery, PAGE_SIZE);

  function getHeading(meeting: Meeting): string {
    return t(meeting.startedAt >= weekStart ? 'meetings.thisWeek' : 'meetings.earlier');
  }

  function renderMeeting({ item: meeting, index }: ListRenderItemInfo<Meeting>): ReactElement {
    const previousMeeting = meetings[index - 1];
    const startsSection = !previousMeeting || getHeading(previousMeeting) !== getHeading(meeting);
    return (
      <View className="gap-2 pb-3">
        {startsSection && <Section title={getHeading(meeting)} />}
        <MeetingCard meeting={meeting} />
      </View>
    );
  }

  return (
    <FlatList
      data={meetings}
      renderItem={renderMeeting}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <SyncBanner />
          <RecordMeetingCard />
        </View>
      }
      ListEmptyComponent={
        <QueryBoundary status={pageStatus} onRetry={retry}>
          <EmptyState
            icon="people-outline"
            title={t('meetings.empty.title')}
            message={t('meetings.empty.message')}
          />
        </QueryBoundary>
      }
      ListFooterComponent={
        meetings.length > 0 ? <ListFooter status={pageStatus} onRetry={retry} /> : null
      }
      onEndReached={loadMore}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: FLOATING_MIC_CLEARANCE }}
    />
  );
}
