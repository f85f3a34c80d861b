import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { COLORS } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useUndoableChange } from '@/hooks/use-undoable-change';
import { buildUpdateMutation } from '@core/records/mutation';
import type { Task } from '@core/records/task';
import { buildTaskStatus } from '@core/scheduling/task-form';

import { PRIORITY_COLORS } from './priority-colors';

export function TaskCheckbox({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const { haptics, getNow } = useServices();
  const applyChange = useUndoableChange();
  const isDone = task.status === 'done';
  const color = COLORS[isDone ? 'accent' : PRIORITY_COLORS[task.priority]];

  function toggleTask(): void {
    const toggledTask = { ...task, ...buildTaskStatus(!isDone, getNow()) };
    haptics.playImpact();
    applyChange({
      mutations: [buildUpdateMutation('tasks', task, toggledTask)],
      undoMutations: [buildUpdateMutation('tasks', toggledTask, task)],
      message: t(isDone ? 'tasks.toasts.reopened' : 'tasks.toasts.completed'),
    });
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={task.title}
      aria-checked={isDone}
      onPress={toggleTask}
      className="justify-center pl-4 pr-3 active:opacity-50"
    >
      <View
        className="h-6 w-6 items-center justify-center rounded-lg border-2"
        style={{ borderColor: color, backgroundColor: isDone ? color : undefined }}
      >
        {isDone && <Icon name="checkmark-sharp" size={16} color="onAccent" />}
      </View>
    </Pressable>
  );
}
