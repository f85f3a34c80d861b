import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChip } from '@/components/lists/filter-chip';
import { GroupedList, type GroupHeading } from '@/components/lists/grouped-list';
import { GroupedRow } from '@/components/lists/grouped-row';
import { SyncBanner } from '@/components/sync/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { usePagedRecordQuery } from '@/hooks/use-paged-record-query';
import { useProfile } from '@/hooks/use-profile';
import { useRecordQuery } from '@/hooks/use-record-query';
import { buildDoneTasksQuery, buildOpenTasksQuery } from '@core/queries/tasks';
import type { Task } from '@core/records/task';
import { toLocalDate } from '@core/scheduling/local-time';
import { sortTasks } from '@core/scheduling/task-order';

import { PRIORITY_COLORS } from './priority-colors';
import { TaskRow } from './task-row';

const PAGE_SIZE = 50;

export function TaskList({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const { timeZone } = useProfile();
  const [filter, setFilter] = useState<Task['status']>('open');
  const open = useRecordQuery(buildOpenTasksQuery());
  const done = usePagedRecordQuery(buildDoneTasksQuery, PAGE_SIZE);
  const isOpen = filter === 'open';
  const tasks = useMemo(
    () => (isOpen ? sortTasks(open.records) : done.records),
    [isOpen, open.records, done.records],
  );

  function getHeading({ priority, completedAt, createdAt }: Task): GroupHeading {
    if (isOpen)
      return { title: t(`tasks.priorities.${priority}`), color: PRIORITY_COLORS[priority] };
    return { title: formatter.formatDay(toLocalDate(completedAt ?? createdAt, timeZone)) };
  }

  return (
    <GroupedList
      isTab
      items={tasks}
      getHeading={getHeading}
      renderItem={(task, position) => (
        <GroupedRow {...position}>
          <TaskRow task={task} showsDueDate={isOpen} />
        </GroupedRow>
      )}
      status={isOpen ? open.status : done.pageStatus}
      onRetry={open.retry}
      onEndReached={isOpen ? undefined : done.loadMore}
      header={
        <>
          <SyncBanner />
          <View role="radiogroup" className="flex-row flex-wrap gap-2">
            <FilterChip
              label={t('tasks.filters.open')}
              result={open}
              isSelected={isOpen}
              onSelect={() => setFilter('open')}
            />
            <FilterChip
              label={t('tasks.filters.done')}
              result={done}
              isSelected={!isOpen}
              onSelect={() => setFilter('done')}
            />
          </View>
        </>
      }
      emptyState={
        <EmptyState
          icon="checkbox-outline"
          title={t(`tasks.empty.${filter}.title`)}
          message={t(`tasks.empty.${filter}.message`)}
          action={isOpen ? { label: t('tasks.add'), icon: 'add', onPress: onAdd } : undefined}
        />
      }
    />
  );
}
