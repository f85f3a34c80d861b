import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/ui/editor-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useProfile } from '@/hooks/use-profile';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServices } from '@/hooks/use-services';
import { useUndoableChange } from '@/hooks/use-undoable-change';
import type { LocalDate } from '@core/records/fields';
import { buildCreateMutation, buildDeleteMutation } from '@core/records/mutation';
import type { Task } from '@core/records/task';
import {
  buildNewTaskFormValues,
  buildTaskCreation,
  buildTaskEdit,
  taskFormSchema,
  toTaskFormValues,
} from '@core/scheduling/task-form';

import { DueDateField } from './due-date-field';
import { PriorityField } from './priority-field';

interface TaskFormProps {
  /** Null for a new task, and for one that was deleted elsewhere during the edit. */
  task: Task | null;
  defaultDueDate: LocalDate | null;
}

export function TaskForm({ task, defaultDueDate }: TaskFormProps): ReactElement {
  const { t } = useTranslation();
  const { createId, getNow } = useServices();
  const { userId } = useProfile();
  const applyChange = useUndoableChange();
  const [isNew] = useState(task === null);
  // With a fixed id, a second press of Save while the editor closes cannot add a second task.
  const [newId] = useState(createId);
  const [initialValues] = useState(() =>
    task ? toTaskFormValues(task) : buildNewTaskFormValues(defaultDueDate),
  );
  const { control, formState, handleSubmit } = useSchemaForm(taskFormSchema, initialValues);
  const closeEditor = useDiscardGuard(formState.isDirty);

  const saveTask = handleSubmit((values) => {
    const mutation = task
      ? buildTaskEdit(task, initialValues, values, getNow())
      : buildTaskCreation({ id: newId, userId, createdAt: getNow() }, values);
    applyChange({ mutations: [mutation], message: t('tasks.toasts.saved') });
    closeEditor();
  });

  function deleteTask(): void {
    closeEditor();
    if (!task) return;
    applyChange({
      mutations: [buildDeleteMutation('tasks', task.id)],
      undoMutations: [buildCreateMutation('tasks', task)],
      message: t('tasks.toasts.deleted'),
    });
  }

  return (
    <EditorScreen
      title={t(isNew ? 'tasks.editor.newTitle' : 'tasks.editor.editTitle')}
      onSave={saveTask}
      onDelete={isNew ? undefined : deleteTask}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('tasks.editor.title')}
        placeholder={t('tasks.editor.titlePlaceholder')}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="priority"
        render={({ field }) => <PriorityField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field }) => <DueDateField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('tasks.editor.notes')}
        placeholder={t('tasks.editor.notesPlaceholder')}
        multiline
      />
      {!isNew && (
        <ListGroup>
          <Controller
            control={control}
            name="isDone"
            render={({ field }) => (
              <SwitchRow
                icon="checkmark-circle-outline"
                label={t('tasks.editor.isDone')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListGroup>
      )}
    </EditorScreen>
  );
}
