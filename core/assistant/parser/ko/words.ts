import { joinAlternatives } from '../patterns';

export const WORD_START = '(?<![가-힣\\w])';
export const WORD_END = '(?![가-힣\\w])';

export const CALENDAR = joinAlternatives('달력|[캘켈카]린더|일정표|스케[줄쥴]러?|플래너');
export const EVENT = joinAlternatives('일정|이벤트|스케[줄쥴]');
export const ALARM = joinAlternatives('알람|타이머|모닝 콜');
export const REMINDER = joinAlternatives('리마인더|리마인드|(미리 )?알림');
export const TASK = joinAlternatives(`(해야 |${WORD_START})할 일|투두|태스크`);
export const LIST = joinAlternatives('(?<!재생 )목록|(?<!플레이 )리스트');
export const DIARY = joinAlternatives('일기장?(?! 예보)|다이어리');
export const RECORD = joinAlternatives(CALENDAR, EVENT, ALARM, REMINDER, TASK, LIST);

export const PLAN = joinAlternatives(
  '약속|회의|미팅|모임|예약(?! [해하])|행사|계획|통화|면접|면담|상담|인터뷰|발표|세미나|워크[숍샵]|출장|회식|마감',
  '식사|브런치|데이트|소개팅|파티|생일|생신|기념일|결혼식|장례식|돌잔치|집들이|동창회|송년회|제사',
  '치과|병원|진료|검진|검사|한의원|[내안외]과|피부과|미용실|이발|네일|마사지|접종|수술|치료',
  '수업|강의|학원|과외|레슨|스터디|시험|연습|방문|졸업식|입학식|동아리|엠티|예배|세션|교육',
  '운동|헬스|요가|필라테스|수영|등산|골프|테니스|피티|공연|콘서트|여행|휴가|연차|출국|비행기',
);

/** Syllables that end in ㅆ and mark the past tense, which leaves out 있 and 겠. */
export const PAST =
  '[았었였했됐갔왔봤샀잤났탔줬썼섰냈췄쳤졌렸겼셨켰혔꼈녔몄볐폈텼뎠웠뒀놨꿨눴뤘팠랐렀빴뻤펐컸껐떴쌌짰찼땄깼뺐쐈댔랬맸샜쪘셌챘뗐쟀뵀땠]';

/** What may follow a verb's stem in a request: "줘", "주세요", "줄 수 있니", "놔". */
export const REQUEST_ENDING = joinAlternatives(
  '( 좀)?( (놔|놓아|둬|봐|버려))?( (줘|죠|쥐|줄래|주라|주렴|주세요|주십시오|주실래|주시?겠(니|어)|주고|놓고|두고|달라고))?(요|라)?',
  '( (놔|둬))? (줄|주실) 수 (있|없)[가-힣]{1,3}| (줬으면|주면) (좋겠|고맙겠|해)[가-힣]{0,3}',
);

/** What may follow a verbal noun such as 추가 in a request, up to the end of the clause. */
export const DO_REQUEST = `${joinAlternatives(
  `([을를])?( 좀)?( (해|시켜)${REQUEST_ENDING})?`,
  '( 좀)? (하자|하고|하기|하세요|하라|할게요?|할래요?|하고 싶어요?|가능[가-힣]{1,4}|부탁[가-힣]{0,4}|바람|바랍니다|요망|해야 (돼|해|겠[어다]))',
)}$`;

/** The end of a clause after a native verb such as 지워. */
export const REQUEST = `${REQUEST_ENDING}$`;

export const ADD_VERB = joinAlternatives(
  `(추가|등록|저장|기록|입력|메모|표시|생성|기입|반복)${DO_REQUEST}`,
  `(잡아|넣어|적어)${REQUEST}|(잡|넣|적)(고|자|고 싶어요?|을래)$`,
);

export const MAKE_VERB = joinAlternatives(
  `(설정|세팅|셋팅|예약|지정|계획|작성|준비)${DO_REQUEST}`,
  `(만들어|정해|맞춰|올려|걸어|비워)${REQUEST}|(만들|맞추)고$`,
);

export const QUESTION_WORD = joinAlternatives(
  '뭐(?!라고|라도|든)|뭘|뭔(?!가\\s)|뭡|무슨|무엇|언제(?!나|든)|어디(?!선가|든)|어딘지|누구|누가',
  '몇(?! (시간|번이나|년))|며칠(?!\\s?(전|째|동안|만))|어때|어땠|어떤|어떻게|어떠|어떨|얼마(?!\\s?(전|만))|어느',
);
