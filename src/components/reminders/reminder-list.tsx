import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChip } from '@/components/lists/filter-chip';
import { GroupedList, type GroupHeading } from '@/components/lists/grouped-list';
import { GroupedRow } from '@/components/lists/grouped-row';
import { SyncBanner } from '@/components/sync/sync-banner';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useNow } from '@/hooks/use-now';
import { usePagedRecordQuery } from '@/hooks/use-paged-record-query';
import { useProfile } from '@/hooks/use-profile';
import { useRecordQuery } from '@/hooks/use-record-query';
import { buildFinishedRemindersQuery } from '@core/queries/alerts';
import { buildScheduledRemindersQuery } from '@core/queries/reminders';
import type { Reminder } from '@core/records/reminder';
import { toLocalDate } from '@core/scheduling/local-time';

import { AlertPermissionBanner } from './alert-permission-banner';
import { SwipeableReminderRow } from './swipeable-reminder-row';

const PAGE_SIZE = 50;

export function ReminderList({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const now = useNow();
  const { timeZone } = useProfile();
  const [filter, setFilter] = useState<'upcoming' | 'done'>('upcoming');
  const upcoming = useRecordQuery(buildScheduledRemindersQuery());
  const done = usePagedRecordQuery(buildFinishedRemindersQuery, PAGE_SIZE);
  const isUpcoming = filter === 'upcoming';

  function getHeading({ fireAt }: Reminder): GroupHeading {
    if (isUpcoming && fireAt < now) return { title: t('reminders.overdue'), color: 'danger' };
    return {
      title: formatter.formatDay(toLocalDate(fireAt, timeZone)),
      color: isUpcoming ? 'reminder' : undefined,
    };
  }

  return (
    <GroupedList
      isTab
      items={isUpcoming ? upcoming.records : done.records}
      getHeading={getHeading}
      renderItem={(reminder, position) => (
        <GroupedRow {...position}>
          <SwipeableReminderRow reminder={reminder} />
        </GroupedRow>
      )}
      status={isUpcoming ? upcoming.status : done.pageStatus}
      onRetry={upcoming.retry}
      onEndReached={isUpcoming ? undefined : done.loadMore}
      header={
        <>
          <SyncBanner />
          <AlertPermissionBanner />
          <View role="radiogroup" className="flex-row flex-wrap gap-2">
            <FilterChip
              label={t('reminders.filters.upcoming')}
              result={upcoming}
              isSelected={isUpcoming}
              onSelect={() => setFilter('upcoming')}
            />
            <FilterChip
              label={t('reminders.filters.done')}
              result={done}
              isSelected={!isUpcoming}
              onSelect={() => setFilter('done')}
            />
          </View>
        </>
      }
      emptyState={
        <EmptyState
          icon="notifications-outline"
          title={t(`reminders.empty.${filter}.title`)}
          message={t(`reminders.empty.${filter}.message`)}
          action={
            isUpcoming ? { label: t('reminders.add'), icon: 'add', onPress: onAdd } : undefined
          }
        />
      }
      footer={
        <AppText variant="caption" color="textMuted" className="text-center">
          {t('reminders.swipeHint')}
        </AppText>
      }
    />
  );
}
