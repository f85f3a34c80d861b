import { PRIORITIES, type Task } from '../records/task';

const NO_DUE_DATE_SORT_KEY = '9999-12-31';

function getSortKey(task: Task): string {
  return `${PRIORITIES.indexOf(task.priority)} ${task.dueDate ?? NO_DUE_DATE_SORT_KEY} ${task.createdAt} ${task.id}`;
}

/** Sorts by priority, then due date with undated tasks last, then age. */
export function sortTasks(tasks: Task[]): Task[] {
  return [...tasks].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}
