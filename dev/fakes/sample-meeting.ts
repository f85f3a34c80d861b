import type { Language } from '@core/records/fields';

import type { MeetingNotes } from '../../functions/src/meetings/meeting-summarizer';

export interface SampleMeeting {
  transcript: string[];
  notes: MeetingNotes;
}

export const SAMPLE_MEETING: Record<Language, SampleMeeting> = {
  en: {
    transcript: [
      'Okay, everyone is here. The one thing we have to settle today is the launch date.',
      'The beta went well. Eight out of ten testers came back in the second week.',
      'My worry is payments. We have only tried the new flow on one phone.',
      'How long would you need to test it properly on both?',
      'About a week, if nothing turns up.',
      'Then let’s move the launch back a week. I’d rather be late than refund people.',
      'Agreed. And we announce in Korean and English on the same day.',
      'I can draft that. Mina, could you send the launch checklist by Friday?',
      'Sure. I’ll add the support rota, since the first weekend will be busy.',
    ],
    notes: {
      title: 'Launch planning',
      summary:
        'The launch moves back a week so that the payment flow can be tested first. The beta went well, and the announcement will go out in Korean and English on the same day.',
      keyPoints: [
        'Eight out of ten beta testers came back in the second week.',
        'The new payment flow has been tried on only one phone.',
        'Support is expected to be busy on the first weekend.',
      ],
      decisions: [
        'Move the launch back by one week.',
        'Announce in Korean and English on the same day.',
      ],
      todos: [
        'Send the launch checklist by Friday',
        'Test the payment flow on both phones',
        'Draft the announcement in Korean and English',
      ],
    },
  },
  ko: {
    transcript: [
      '다 오셨네요. 오늘은 출시일만 꼭 정하고 가죠.',
      '베타 반응은 좋았어요. 열 명 중 여덟 명이 둘째 주에도 들어왔어요.',
      '저는 결제가 걱정이에요. 새 결제 화면을 아직 한 기종에서만 해 봤거든요.',
      '두 기종 다 제대로 보려면 얼마나 걸릴까요?',
      '별문제 없으면 일주일 정도요.',
      '그럼 출시를 일주일 미루죠. 환불해 드리는 것보다는 늦는 게 나아요.',
      '좋아요. 공지는 한국어랑 영어로 같은 날 내고요.',
      '초안은 제가 쓸게요. 민아 님, 금요일까지 출시 체크리스트 보내 주실래요?',
      '네. 첫 주말에 문의가 많을 테니까 당번표도 같이 넣을게요.',
    ],
    notes: {
      title: '출시 계획 회의',
      summary:
        '결제 과정을 먼저 테스트하려고 출시를 일주일 미뤘어요. 베타 반응은 좋았고, 공지는 한국어와 영어로 같은 날 내기로 했어요.',
      keyPoints: [
        '베타 테스터 열 명 중 여덟 명이 둘째 주에도 접속했어요.',
        '새 결제 과정은 아직 한 기종에서만 확인했어요.',
        '출시 첫 주말에 문의가 많을 것으로 보여요.',
      ],
      decisions: ['출시를 일주일 미뤄요.', '공지는 한국어와 영어로 같은 날 내요.'],
      todos: [
        '금요일까지 출시 체크리스트 보내기',
        '두 기종에서 결제 과정 테스트하기',
        '한국어와 영어로 공지 초안 쓰기',
      ],
    },
  },
};
