import { buildPattern } from '../build-pattern';
import type { CueWords } from '../time-grammar';
import { splitWords } from '../word-lists';

import { HOLIDAYS } from './vocabulary';

// Particles and endings attach directly, so a cue matches anywhere in a word.
function matchStems(list: string): RegExp {
  return buildPattern`${splitWords(list)}`;
}

const OCCASION = matchStems('생일, 생신, 기념일, 주년, 휴일, 휴무, 연차, 명절, 설날, 추석, 월급날');

export const KO_CUE_WORDS: CueWords = {
  dayParts: [
    {
      pattern: matchStems('아침, 조식, 조찬, 기상, 깨워, 깨우, 일어나, 출근, 등교, 등원, 모닝'),
      dayPart: 'morning',
    },
    { pattern: matchStems('새벽, 일출, 해돋이'), dayPart: 'dawn' },
    { pattern: matchStems('점심, 런치, 브런치, 오찬'), dayPart: 'midday' },
    { pattern: matchStems('하교, 하원, 낮잠'), dayPart: 'afternoon' },
    {
      pattern: matchStems('저녁, 석식, 만찬, 디너, 퇴근, 회식, 술자리, 술 약속, 한잔, 치맥'),
      dayPart: 'evening',
    },
    { pattern: matchStems('야식, 야근, 취침, 자기 전'), dayPart: 'night' },
  ],
  daytime:
    matchStems(`회의, 미팅, 면접, 면담, 발표, 세미나, 워크숍, 워크샵, 스탠드업, 병원, 치과, 의원,
    내과, 안과, 외과, 피부과, 소아과, 이비인후과, 진료, 치료, 접종, 검진, 검사, 상담, 은행, 시험, 회고, 스프린트`),
  anyHour: matchStems('비행, 항공, 공항, 출국, 기차, 열차, ktx, srt, 알람'),
  allDay: buildPattern`${OCCASION}|${HOLIDAYS}`,
  multiDay: matchStems('여행, 휴가, 출장, 연휴, 방학'),
  timed: matchStems('파티, 잔치, 모임, 식사, 회의, 미팅, 여행사, 쇼핑'),
};
