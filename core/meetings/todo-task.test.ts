import { taskSchema } from '../records/task';
import { buildProfile } from '../testing/builders';
import { buildMeeting } from '../testing/meeting-builders';

import { buildTodoTask } from './todo-task';

/** The meeting is on Wednesday 2027-03-10, and the task is added ten days later. */
function buildTaskFor(todo: string) {
  return buildTodoTask(
    buildMeeting({ todos: [todo] }),
    0,
    buildProfile(),
    '2027-03-20T01:00:00.000Z',
  );
}

it.each([
  ['Send the launch checklist by Friday', '2027-03-12'],
  ['Call the vendor tomorrow', '2027-03-11'],
  ['Submit the budget by March 25', '2027-03-25'],
  ['Finish the slides by Thursday for the demo on Monday', '2027-03-11'],
  ['금요일까지 출시 체크리스트 보내기', '2027-03-12'],
  ['다음 주 화요일까지 견적서 받기', '2027-03-16'],
  ['Test the payment flow on both phones', null],
  ['Book room 3 for an hour', null],
  ['Share the notes from yesterday', null],
  ['두 기종에서 결제 과정 테스트하기', null],
])('gives "%s" the due date %s', (todo, expectedDate) => {
  expect(buildTaskFor(todo).dueDate).toBe(expectedDate);
});

it('derives the id from the meeting and the index', () => {
  expect(buildTaskFor('Test payments')).toMatchObject({
    id: 'meeting-1-todo-0',
    sourceMeetingId: 'meeting-1',
  });
});

it('keeps a to-do that is too long for a title in the notes', () => {
  expect(taskSchema.parse(buildTaskFor('a'.repeat(300))).notes).toHaveLength(300);
});
