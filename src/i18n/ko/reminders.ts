import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: '알림',
  add: '알림 추가',
  filters: { upcoming: '예정', done: '완료' },
  statuses: { alerted: '알림 보냄', done: '완료' },
  overdue: '시간 지남',
  forEvent: '일정 알림',
  markDone: '완료하기',
  swipeHint: '오른쪽으로 밀면 완료, 왼쪽으로 밀면 삭제돼요.',
  empty: {
    upcoming: {
      title: '예정된 알림이 없어요',
      message: '마이크를 누르고 “30분 뒤에 엄마한테 전화하라고 알려 줘”라고 말해 보세요.',
    },
    done: { title: '지난 알림이 없어요', message: '이미 울렸거나 완료한 알림이 여기에 모여요.' },
  },
  toasts: {
    saved: '알림을 저장했어요',
    completed: '알림을 완료했어요',
    deleted: '알림을 삭제했어요',
  },
  editor: {
    newTitle: '새 알림',
    editTitle: '알림 수정',
    text: '알릴 내용',
    textPlaceholder: '약 먹기',
    when: '언제',
    date: '날짜',
    time: '시간',
    presets: { inAnHour: '1시간 뒤', thisEvening: '오늘 저녁', tomorrowMorning: '내일 아침' },
    event: '일정',
    eventHint: '일정을 옮기면 이 알림도 다시 맞춰져요.',
    doneHint: '완료한 알림이에요. 시간을 새로 고르면 다시 알려 드려요.',
  },
  banner: {
    off: '알림이 꺼져 있어요',
    offMessage: '저장은 되지만 알림이 오지 않아요.',
    turnOn: '켜기',
    inexact: '알림이 늦을 수 있어요',
    inexactMessage: '제시간에 받으려면 ‘알람 및 리마인더’를 허용해 주세요.',
    settings: '설정',
  },
  notification: { channelName: '알림', done: '완료', snooze: '{{minutes}}분 뒤에 다시' },
};
