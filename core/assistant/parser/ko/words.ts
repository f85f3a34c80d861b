import { GAP, joinAlternatives, TIME } from '../patterns';

export const WORD_START = '(?<![가-힣\\w])';
export const WORD_END = '(?![가-힣\\w])';
export const VERY = '(너무|정말|진짜|엄청|아주|제일|매우|완전|되게)';
export const PRONOUN = '(그거|그걸|그건|그것|이거|이것|방금 거|아까 거)';

/** Put at the end of a pattern, it requires that no time phrase came shortly before. */
export const UNTIMED = `(?<!${TIME}${GAP})`;

export const CALENDAR = joinAlternatives('달력|[캘켈카]린더|일정표|스케[줄쥴]러?|플래너');
export const EVENT = joinAlternatives('일정|이벤트|스케[줄쥴]');
export const ALARM = joinAlternatives('알람|타이머|모닝 콜');
export const REMINDER = joinAlternatives('리마인더|리마인드|(미리 )?알림');
export const TASK = joinAlternatives(`(해야 |${WORD_START})할 일|투두|태스크`);
export const LIST = joinAlternatives('(?<!(재생|노래|음악) )목록|(?<!플레이 )리스트');
export const DIARY = joinAlternatives('일기장?(?! 예보)|다이어리');
export const RECORD = joinAlternatives(CALENDAR, EVENT, ALARM, REMINDER, TASK, LIST);

export const PLAN = joinAlternatives(
  // Work
  '회의|미팅|통화|면접|면담|상담|인터뷰|발표|세미나|워크[숍샵]|세션|교육|출장|회식|마감',
  // Meals and occasions
  '약속|모임|행사|계획|방문|식사|브런치|데이트|소개팅|파티|생일|생신|기념일',
  '결혼식|장례식|돌잔치|집들이|(동창|송년|송별|환영|간담|전시|설명|발표|연주|이사|총|학|대)회|뒤풀이|제사|졸업식|입학식',
  // Appointments
  '예약(?! [해하])|치과|병원|진료|검진|검사|한의원|[내안외]과|피부과|접종|수술|치료',
  '미용실|이발|네일|마사지|점검|설치|촬영',
  // Learning, sport and travel
  '수업|강의|학원|과외|레슨|스터디|시험|연습|동아리|엠티|예배|공연|콘서트',
  '운동|헬스|요가|필라테스|수영|등산|골프|테니스|피티|여행|휴가|연차|출국|비행기',
);

/** What a question asks about a plan. */
export const DETAIL = '(장소|위치|내용|정보|참석자|세부 사항)';

/** A syllable that ends in ㅆ and marks the past tense, which leaves out 있 and 겠. */
export const PAST = joinAlternatives(
  '[았었였했됐갔왔봤샀잤났탔줬썼섰냈췄쳤졌렸겼셨켰혔꼈녔몄볐폈텼뎠웠뒀놨]',
  '[꿨눴뤘퉜궜쒔팠랐렀빴뻤펐컸껐떴쌌짰찼땄깼뺐쐈댔랬맸샜쪘셌챘뗐쟀뵀땠]',
);

const AUXILIARY = '(놔|놓아|둬|봐|버려)';
const PLEASE = '(줘|죠|쥐|줄래|주라|주렴|주세요|주십시오|주실래|주시?겠[니어]|[주놓두]고|달라고)';

/** What may follow a verb's stem in a request: "줘", "놔 주세요", "줄 수 있니". */
export const REQUEST_ENDING = joinAlternatives(
  `( 좀)?( ${AUXILIARY})?( ${PLEASE})?[요라]?`,
  `( ${AUXILIARY})? (줄|주실) 수 [있없][가-힣]{1,3}`,
  ' (줬으면|주면) (좋겠|고맙겠|해)[가-힣]{0,3}',
);

/** The end of a clause after a native verb such as 지워. */
export const REQUEST = `${REQUEST_ENDING}$`;

const VERBAL_NOUN_ENDING = joinAlternatives(
  `[을를]?( 좀)?( (해|시켜)${REQUEST_ENDING})?`,
  '( 좀)? (하[자고기라]|하세요|할[게래]요?|하고 싶어요?|해야 (돼|해|겠[어다]))',
  '( 좀)? (가능[가-힣]{1,4}|부탁[가-힣]{0,4}|바람|바랍니다|요망)',
);

/** The end of a clause after a verbal noun such as 추가. */
export const DO_REQUEST = `${VERBAL_NOUN_ENDING}$`;

/** What follows -야 in an obligation: "사야 돼". */
export const MUST = '(돼|되|해|한다|함|됨|된다|[합됩]니다|겠[어다네]|지|[하되](는데|고))요?';

export const ADD_VERB = joinAlternatives(
  `(추가|등록|저장|기록|입력|메모|표시|생성|기입|반복)${DO_REQUEST}`,
  `(잡아|넣어|적어|(?<=${RECORD}에 )써)${REQUEST}|[잡넣적](고|자|고 싶어요?|을래)$`,
);

export const MAKE_VERB = joinAlternatives(
  `(설정|세팅|셋팅|예약|지정|계획|작성|준비)${DO_REQUEST}`,
  `(만들어|정해|맞춰|올려|걸어|비워|세워)${REQUEST}|(만들|맞추)고$`,
);

export const TELL_VERB = '(알려|말해|얘기해)';
