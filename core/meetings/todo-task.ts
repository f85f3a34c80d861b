import { detectLanguage } from '../assistant/parser/detect-language';
import { clipText } from '../assistant/planner/clip-text';
import { extractTimes } from '../assistant/time/extract-times';
import { resolveDateRange } from '../assistant/time/resolve-dates';
import { MAX_TITLE_LENGTH } from '../limits';
import type { Instant, LocalDate } from '../records/fields';
import type { Meeting } from '../records/meeting';
import type { Task } from '../records/task';
import type { UserProfile } from '../records/user-profile';
import { toLocalDate } from '../scheduling/local-time';

const DEADLINE_PATTERN = /^(by|due|before|until)\b|까지/i;

/** A to-do always has the same task id, so adding it on two devices creates one task. */
export function getTodoTaskId(meetingId: string, todoIndex: number): string {
  return `${meetingId}-todo-${todoIndex}`;
}

/** The date that `todo` names, counted from the meeting. Of several, one worded as a deadline wins. */
export function findTodoDueDate(
  todo: string,
  startedAt: Instant,
  { language, timeZone }: UserProfile,
): LocalDate | null {
  const phrases = extractTimes(todo, detectLanguage(todo, language)).filter(
    ({ expression }) => expression.date,
  );
  const deadline =
    phrases.find(({ startIndex, endIndex }) =>
      DEADLINE_PATTERN.test(todo.slice(startIndex, endIndex)),
    ) ?? phrases.at(-1);
  const days = resolveDateRange(deadline?.expression, {
    now: startedAt,
    timeZone,
    tense: 'future',
  });
  return days && days.endDate >= toLocalDate(startedAt, timeZone) ? days.endDate : null;
}

export function buildTodoTask(
  meeting: Meeting,
  todoIndex: number,
  profile: UserProfile,
  now: Instant,
): Task {
  const todo = meeting.todos[todoIndex];
  if (todo === undefined)
    throw new RangeError(`Meeting ${meeting.id} has no to-do at todoIndex ${todoIndex}`);
  return {
    id: getTodoTaskId(meeting.id, todoIndex),
    userId: meeting.userId,
    createdAt: now,
    title: clipText(todo, MAX_TITLE_LENGTH),
    priority: 'medium',
    dueDate: findTodoDueDate(todo, meeting.startedAt, profile),
    notes: todo.length > MAX_TITLE_LENGTH ? todo : null,
    status: 'open',
    completedAt: null,
    sourceMeetingId: meeting.id,
    searchTokens: [],
  };
}
