import { z } from 'zod';

import {
  type Instant,
  type LocalDate,
  localDateSchema,
  notesSchema,
  type OwnedRecord,
  titleSchema,
} from '../records/fields';
import { buildCreateMutation, buildUpdateMutation, type Mutation } from '../records/mutation';
import { prioritySchema, type Task } from '../records/task';

export const taskFormSchema = z.object({
  title: titleSchema,
  priority: prioritySchema,
  dueDate: localDateSchema.nullable(),
  notes: notesSchema,
  isDone: z.boolean(),
});
type TaskFormValues = z.infer<typeof taskFormSchema>;

export function buildNewTaskFormValues(dueDate: LocalDate | null): TaskFormValues {
  return { title: '', priority: 'medium', dueDate, notes: '', isDone: false };
}

export function toTaskFormValues({
  title,
  priority,
  dueDate,
  notes,
  status,
}: Task): TaskFormValues {
  return { title, priority, dueDate, notes: notes ?? '', isDone: status === 'done' };
}

export function buildTaskStatus(
  isDone: boolean,
  now: Instant,
): Pick<Task, 'status' | 'completedAt'> {
  return isDone ? { status: 'done', completedAt: now } : { status: 'open', completedAt: null };
}

export function buildTaskCreation(record: OwnedRecord, values: TaskFormValues): Mutation {
  const { isDone, notes, ...fields } = values;
  return buildCreateMutation('tasks', {
    ...record,
    ...fields,
    ...buildTaskStatus(isDone, record.createdAt),
    notes: notes || null,
    sourceMeetingId: null,
    searchTokens: [],
  });
}

/** Patches only what the user edited, so that a save keeps what another device changed meanwhile. */
export function buildTaskEdit(
  task: Task,
  initial: TaskFormValues,
  edited: TaskFormValues,
  now: Instant,
): Mutation {
  const { title, priority, dueDate, notes, isDone } = edited;
  return buildUpdateMutation('tasks', task, {
    ...(title !== initial.title && { title }),
    ...(priority !== initial.priority && { priority }),
    ...(dueDate !== initial.dueDate && { dueDate }),
    ...(notes !== initial.notes && { notes: notes || null }),
    ...(isDone !== initial.isDone && buildTaskStatus(isDone, now)),
  });
}
