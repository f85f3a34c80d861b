import { appendHonorific } from '../../formatting/korean-honorific';

import { appendParticle } from './korean-particles';
import type { Phrases } from './phrases';

const NOUNS = { event: '일정', reminder: '알림', task: '할 일', diary: '일기' };
const PRIORITY_WORDS = { high: '높음', medium: '보통', low: '낮음' };
const TASK_FILTER_WORDS = { open: '', urgent: '급한', overdue: '기한이 지난' };
const MOOD_WORDS = {
  1: '많이 가라앉아 있었어요',
  2: '조금 가라앉아 있었어요',
  3: '무난했어요',
  4: '좋은 편이었어요',
  5: '아주 좋았어요',
};
const ABILITIES =
  '일정, 알림, 할 일을 챙기고 일기를 써 드려요. 기록을 찾거나 그림을 그릴 수도 있어요.';

function joinWords(...words: string[]): string {
  return words.filter(Boolean).join(' ');
}

export const KOREAN_PHRASES: Phrases = {
  grammar: {
    formatUserName: appendHonorific,
    addressUser: (sentence, userName) => `${userName}, ${sentence}`,
    formatClock: (hour, minute) =>
      joinWords(
        hour < 12 ? '오전' : '오후',
        `${hour % 12 || 12}시`,
        minute === 0 ? '' : `${minute}분`,
      ),
    formatMoment: (day, clock) => `${day} ${clock}`,
    formatSpan: (start, end) => `${start}부터 ${end}까지`,
    formatItem: (title, when) => `${when} ${title}`,
    formatCount: (type, count) => `${NOUNS[type]} ${count}개`,
    formatList: (items) => items.join(', '),
    periodNames: {
      week: ['지난주', '이번 주', '다음 주'],
      month: ['지난달', '이번 달', '다음 달'],
    },
  },
  persona: {
    introduce: (assistantName) => `안녕하세요, ${appendParticle(assistantName, '이에요/예요')}.`,
    announceRename: (assistantName) =>
      `이제 제 이름은 ${appendParticle(assistantName, '이에요/예요')}.`,
    smallTalk: {
      greeting: ({ user, assistant }) =>
        `안녕하세요, ${user}. ${appendParticle(assistant, '이에요/예요')}. 무엇을 도와드릴까요?`,
      thanks: ({ user, assistant }) =>
        `천만에요, ${user}. 언제든 ${appendParticle(assistant, '을/를')} 불러 주세요.`,
      name: ({ user, assistant }) =>
        `저는 ${user}의 비서 ${appendParticle(assistant, '이에요/예요')}.`,
      help: ({ user, assistant }) =>
        `${user}, 저는 ${appendParticle(assistant, '이에요/예요')}. ${ABILITIES} “목요일 오후 2시에 치과”처럼 편하게 말해 보세요.`,
      acknowledgement: ({ user, assistant }) =>
        `네, ${user}. 더 필요한 게 있으면 ${assistant}에게 말씀해 주세요.`,
      farewell: ({ user, assistant }) =>
        `또 이야기해요, ${user}. ${appendParticle(assistant, '은/는')} 여기 있을게요.`,
    },
  },
  changes: {
    created: {
      event: (title, when) => `${when} ${title} 일정을 잡았어요.`,
      reminder: (_title, when) => `${when}에 알려 드릴게요.`,
      task: (title, when) =>
        joinWords(
          `할 일에 ${appendParticle(title, '을/를')} 추가했어요.`,
          when && `기한은 ${when}까지예요.`,
        ),
      diary: (_title, when) => `${when} 일기에 적어 두었어요.`,
    },
    moved: (title, when) =>
      `${appendParticle(title, '을/를')} ${appendParticle(when, '으로/로')} 옮겼어요.`,
    resized: (title, span) => `${title} 시간을 ${span}로 바꿨어요.`,
    relocated: (title, location) =>
      `${title} 장소를 ${appendParticle(location, '으로/로')} 바꿨어요.`,
    renamed: (title) => `이름을 ${appendParticle(title, '으로/로')} 바꿨어요.`,
    reprioritized: (title, priority) =>
      `${title}의 우선순위를 ${PRIORITY_WORDS[priority]}으로 바꿨어요.`,
    updated: (title) => `${appendParticle(title, '을/를')} 수정했어요.`,
    completed: (title) => `${appendParticle(title, '을/를')} 완료했어요. 수고하셨어요.`,
    deleted: (title) => `${appendParticle(title, '을/를')} 삭제했어요.`,
    several: {
      created: (count) => `${count}개 모두 저장했어요.`,
      updated: (count) => `${count}개 모두 반영했어요.`,
      completed: (count) => `${count}개 모두 완료했어요. 수고하셨어요.`,
      deleted: (count) => `${count}개 모두 삭제했어요.`,
    },
    undone: {
      created: (title) => `${title} 저장을 취소했어요.`,
      changed: (title) => `${appendParticle(title, '을/를')} 원래대로 되돌렸어요.`,
      several: (count) => `${count}개 모두 되돌렸어요.`,
    },
    diaryEntry: '이 일기',
    drawing: '바로 그려 드릴게요.',
    overlap: (title, conflictTitles) =>
      `${appendParticle(title, '이/가')} ${appendParticle(conflictTitles, '와/과')} 겹쳐요.`,
    reminderAdjusted: (title, offsetMin) => `${title} ${offsetMin}분 전에 알려 드릴게요.`,
    reminderOmitted: (title) =>
      `${appendParticle(title, '은/는')} 미리 알릴 시간이 지나서 알림은 없어요.`,
    reminderRemoved: '알림은 껐어요.',
    notRepeating: '반복은 되지 않아서 첫 번째만 저장했어요.',
  },
  rejections: {
    timePassed: ['이미 지난 시간이에요.', '다른 시간을 말씀해 주시면 맞춰 둘게요.'],
    invalidTime: ['달력에 없는 날짜나 시간이에요.', '다시 말씀해 주시겠어요?'],
    noMatch: ['말씀하신 기록을 찾지 못했어요.', '이름이나 날짜로 다시 말씀해 주세요.'],
    noChange: ['바꿀 내용이 없어서 그대로 두었어요.'],
    nothingToUndo: ['되돌릴 수 있는 게 없어요.'],
    editedSinceAction: [
      '그 뒤에 수정된 기록이에요.',
      '그래도 되돌리려면 카드의 되돌리기를 눌러 주세요.',
    ],
    imageLimit: ['오늘 그릴 수 있는 그림을 모두 그렸어요.', '내일 다시 그려 드릴게요.'],
    tooManyActions: ['한 번에 처리하기에는 요청이 너무 많아요.', '몇 개씩 나눠서 말씀해 주세요.'],
    cancelled: ['알겠어요, 그대로 둘게요.'],
    expired: ['여쭤본 지 시간이 좀 지났어요.', '처음부터 다시 말씀해 주시겠어요?'],
    unrecognized: ['어떻게 도와드려야 할지 잘 모르겠어요.', `저는 ${ABILITIES}`],
  },
  questions: {
    title: {
      createEvent: '어떤 일정인가요?',
      createReminder: '무엇을 알려 드릴까요?',
      createTask: '어떤 할 일인가요?',
      image: '무엇을 그려 드릴까요?',
    },
    missingDate: (title) => joinWords(title && appendParticle(title, '은/는'), '언제로 할까요?'),
    missingTime: (title) => joinWords(title && appendParticle(title, '은/는'), '몇 시로 할까요?'),
    newTime: (title) => `${appendParticle(title, '을/를')} 언제로 옮길까요?`,
    alternatives: (title, labels) =>
      joinWords(title && appendParticle(title, '은/는'), `${labels.join('인가요, ')}인가요?`),
    whichRecord: '어느 것을 말씀하시는 건가요?',
    confirm: {
      update: (subject) => `${appendParticle(subject, '을/를')} 바꿀까요?`,
      complete: (subject) => `${appendParticle(subject, '을/를')} 완료할까요?`,
      delete: (subject) => `${appendParticle(subject, '을/를')} 삭제할까요?`,
    },
    finalDeletion: '삭제하면 되돌릴 수 없어요.',
    labels: { yes: '네', delete: '삭제', cancel: '취소', allDay: '하루 종일' },
  },
  answers: {
    noMatch: (keywords, period) =>
      joinWords(period, keywords && `${keywords}에 관한`, '기록을 찾지 못했어요.'),
    nothingPlanned: (period) => `${appendParticle(period, '은/는')} 예정된 게 없어요.`,
    nothingUpcoming: '앞으로 예정된 게 없어요.',
    noOpenTasks: (filter) => `${TASK_FILTER_WORDS[filter] || '남은'} 할 일이 없어요.`,
    partialMatch: (keywords) => `${keywords}에 꼭 맞는 기록은 없어요.`,
    agenda: (counts, period, tense) =>
      `${period} ${counts}가 ${tense === 'past' ? '있었어요' : '있어요'}.`,
    openTasks: (count, filter) =>
      joinWords(TASK_FILTER_WORDS[filter], `할 일이 ${count}개 남아 있어요.`),
    found: { future: '다가오는 순서대로 찾아봤어요.', past: '최근 기록부터 찾아봤어요.' },
    summary: (items, hasMore) =>
      hasMore ? `${items} 등이에요.` : `${appendParticle(items, '이에요/예요')}.`,
    next: (title, when) => `다음은 ${when} ${appendParticle(title, '이에요/예요')}.`,
    scheduled: (title, when, tense) =>
      tense === 'past'
        ? `${when} ${appendParticle(title, '이/가')} 있었어요.`
        : `${appendParticle(title, '은/는')} ${appendParticle(when, '이에요/예요')}.`,
    location: (location) => `장소는 ${appendParticle(location, '이에요/예요')}.`,
    openTask: (title, day) =>
      `${appendParticle(title, '은/는')} ${day ? `${day}까지예요` : '할 일에 남아 있어요'}.`,
    doneTask: (title, day) => `${appendParticle(title, '은/는')} ${day} 완료했어요.`,
    diaryMention: (keywords, day) =>
      keywords ? `${day} 일기에 ${keywords} 이야기가 있어요.` : `${day} 일기를 찾았어요.`,
    free: (when) => `${appendParticle(when, '은/는')} 비어 있어요.`,
    freeSlots: (slots, day) => `${appendParticle(day, '은/는')} ${slots} 비어 있어요.`,
    busy: (titles) => `그때는 ${titles} 일정이 있어요.`,
    freeDays: (days, hasMore) => `${hasMore ? `${days} 등` : days}에는 일정이 없어요.`,
    noFreeDay: (period) => `${period} 매일 일정이 있어요.`,
    mood: ({ level, average, entryCount, period }) => [
      `${period} 기분은 ${MOOD_WORDS[level]}.`,
      `일기 ${entryCount}개의 평균은 5점 만점에 ${average}점이에요.`,
    ],
    moodExtremes: '가장 높았던 날과 낮았던 날을 보여 드릴게요.',
    noMood: (period) => `${period} 기분을 남긴 일기가 없어요.`,
  },
};
