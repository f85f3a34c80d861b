import type { tasks as english } from '../en/tasks';

export const tasks: typeof english = {
  title: '할 일',
  add: '할 일 추가',
  filters: { open: '남은 일', done: '완료' },
  priorities: { high: '높음', medium: '보통', low: '낮음' },
  overdue: '마감 지남',
  fromMeeting: '‘{{title}}’에서 추가',
  empty: {
    open: {
      title: '남은 할 일이 없어요',
      message: '마이크를 누르고 “금요일까지 여권 갱신 추가해 줘”라고 말해 보세요.',
    },
    done: { title: '아직 끝낸 일이 없어요', message: '할 일을 체크하면 여기에 모여요.' },
  },
  toasts: {
    saved: '할 일을 저장했어요',
    completed: '할 일을 완료했어요',
    reopened: '남은 일로 옮겼어요',
    deleted: '할 일을 삭제했어요',
  },
  editor: {
    newTitle: '새 할 일',
    editTitle: '할 일 수정',
    title: '제목',
    titlePlaceholder: '무엇을 해야 하나요?',
    priority: '우선순위',
    due: '마감',
    dueDate: '마감일',
    noDueDate: '없음',
    notes: '메모',
    notesPlaceholder: '자세한 내용을 적어 보세요',
    isDone: '완료',
  },
};
