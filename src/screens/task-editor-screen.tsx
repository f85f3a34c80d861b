import type { ReactElement } from 'react';

import { EditorBoundary } from '@/components/sync/editor-boundary';
import { TaskForm } from '@/components/tasks/task-form';
import { useRecordParams } from '@/hooks/use-record-params';

export function TaskEditorScreen(): ReactElement {
  const { id, date = null } = useRecordParams();
  return (
    <EditorBoundary
      key={id}
      collection="tasks"
      id={id}
      renderEditor={(task) => <TaskForm task={task} defaultDueDate={date} />}
    />
  );
}
