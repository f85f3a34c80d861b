import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RowText } from '@/components/lists/row-text';
import { getMeetingTitle } from '@/components/meetings/meeting-text';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useOpenEditor } from '@/hooks/use-open-editor';
import { useRecord } from '@/hooks/use-record';
import { useToday } from '@/hooks/use-today';
import { joinDetails, joinLabels } from '@/i18n/join-parts';
import type { Task } from '@core/records/task';

import { TaskCheckbox } from './task-checkbox';

interface TaskRowProps {
  task: Task;
  /** Under a day's heading the row shows a high priority; set this to show the due date instead. */
  showsDueDate?: boolean;
}

export const TaskRow = memo(function TaskRow({
  task,
  showsDueDate = false,
}: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const formatter = useDateFormatter();
  const today = useToday();
  const { record: meeting } = useRecord('meetings', task.sourceMeetingId);
  const isDone = task.status === 'done';
  const isOverdue = !isDone && task.dueDate !== null && task.dueDate < today;
  const details = [
    isOverdue && t('tasks.overdue'),
    showsDueDate && task.dueDate && formatter.formatDay(task.dueDate),
    meeting && t('tasks.fromMeeting', { title: getMeetingTitle(t, meeting) }),
  ];
  const badge =
    !showsDueDate && !isDone && task.priority === 'high' ? t('tasks.priorities.high') : null;

  return (
    <View className="flex-row">
      <TaskCheckbox task={task} />
      <Pressable
        role="button"
        aria-label={joinLabels(task.title, ...details, badge)}
        onPress={() => openEditor('task', { id: task.id })}
        className="min-h-control flex-1 flex-row items-center gap-3 py-3 pr-4 active:opacity-60"
      >
        <RowText
          title={task.title}
          details={joinDetails(...details)}
          isDone={isDone}
          isOverdue={isOverdue}
        />
        {task.notes !== null && <Icon name="document-text-outline" size={16} color="textMuted" />}
        {badge !== null && <Badge label={badge} color="danger" />}
      </Pressable>
    </View>
  );
});
