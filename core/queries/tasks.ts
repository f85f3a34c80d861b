import type { RecordQuery } from '../records/record-query';

const MAX_OPEN_TASK_COUNT = 1_000;

/** Newest first; `sortTasks` gives the display order. */
export function buildOpenTasksQuery(limit: number = MAX_OPEN_TASK_COUNT): RecordQuery<'tasks'> {
  return {
    collection: 'tasks',
    filters: [{ field: 'status', operator: '==', value: 'open' }],
    orderBy: [{ field: 'createdAt', direction: 'desc' }],
    limit,
  };
}

/** Most recently completed first. */
export function buildDoneTasksQuery(limit: number): RecordQuery<'tasks'> {
  return {
    collection: 'tasks',
    filters: [{ field: 'status', operator: '==', value: 'done' }],
    orderBy: [{ field: 'completedAt', direction: 'desc' }],
    limit,
  };
}
