import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { type CardAction, CardActions } from '@/components/ui/card-actions';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useProfile } from '@/hooks/use-profile';
import { useRecordQuery } from '@/hooks/use-record-query';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { enqueueMutations } from '@/store/queue/queue-thunks';
import { buildTodoTask, findTodoDueDate, getTodoTaskId } from '@core/meetings/todo-task';
import { buildMeetingTasksQuery } from '@core/queries/meetings';
import type { Meeting } from '@core/records/meeting';
import { buildCreateMutation } from '@core/records/mutation';

export function TodoList({ meeting }: { meeting: Meeting }): ReactElement[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { getNow, haptics } = useServices();
  const profile = useProfile();
  const formatter = useDateFormatter();
  const { records: tasks, status } = useRecordQuery(buildMeetingTasksQuery(meeting.id));

  function addTask(todoIndex: number): void {
    const task = buildTodoTask(meeting, todoIndex, profile, getNow());
    void dispatch(enqueueMutations([buildCreateMutation('tasks', task)]));
    haptics.playSuccess();
  }

  return meeting.todos.map((todo, index) => {
    const taskId = getTodoTaskId(meeting.id, index);
    const task = tasks.find(({ id }) => id === taskId);
    const dueDate = task ? task.dueDate : findTodoDueDate(todo, meeting.startedAt, profile);
    const appearance: Omit<CardAction, 'onPress'> = task
      ? { icon: 'checkmark', label: t('meetings.todo.added'), color: 'event', isDisabled: true }
      : {
          icon: 'add',
          label: t('meetings.todo.add'),
          color: 'accent',
          isDisabled: status === 'loading',
        };
    return (
      <Card key={taskId}>
        <View className="gap-1 p-4">
          <AppText selectable variant="input">
            {todo}
          </AppText>
          {dueDate !== null && (
            <AppText variant="caption" color="textMuted">
              {t('meetings.todo.due', { day: formatter.formatDate(dueDate, 'short') })}
            </AppText>
          )}
        </View>
        <CardActions actions={[{ ...appearance, onPress: () => addTask(index) }]} />
      </Card>
    );
  });
}
