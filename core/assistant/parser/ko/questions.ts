import { compileKorean, GAP, joinAlternatives, TIME } from '../patterns';
import type { QuestionSignals } from '../vocabulary';

import {
  ALARM,
  DETAIL,
  DIARY,
  DO_REQUEST,
  EVENT,
  LIST,
  PAST,
  PLAN,
  RECORD,
  REQUEST,
  TASK,
  TELL_VERB,
  WORD_START,
} from './words';

/** The exclusions are indefinite uses: 뭔가 "something", 언제나 "always", 며칠 전 "days ago". */
const QUESTION_WORD = joinAlternatives(
  '뭐(?!라고|라도|든)|뭘|뭔(?!가\\s)|뭡|무슨|무엇|언제(?!나|든)|어디(?!선가|든)|어딘지|누구|누가',
  '몇(?! (시간|번이나|년))|며칠(?! (전|째|동안|만))|얼마(?! (전|만))',
  '어때|어땠|어떤|어떻게|어떠|어떨|어느|왜(?=\\s\\S+$)',
);
/** An ending after which an earlier question word belongs to a story or a reminder. */
const EMBEDDING = `(라고 알|는데|더니|다가|지만|모르겠|몰라|${PAST}(다|네|는지\\s\\S+${PAST}))`;
const EXISTS = '(있|없|남았|잡혀 있|잡혔)(어|어요|지|죠|나)$';
const SUBJECT = '((나는?|내가?|저|제가?|우리) )?';
const SELECTORS = '((의|내|나의|남은|다음|모든|전체|다가오는|예정된) )*';
const IS_FREE = '(시간[이은]? (있|돼|되|비|괜찮|나)|한가|바[빠쁘쁜]|비[어었])';

export const questionSignals: QuestionSignals = {
  question: compileKorean(
    `${WORD_START}${QUESTION_WORD}(?!${GAP}${EMBEDDING})`,
    '(뭐|언제|몇 시|어디)[가-힣]{0,4}$|뭐라고 (썼|적었|했)(지|어|더라|었지)요?$',
    // Interrogative endings, except in the polite request "-줄 수 있니"
    `(?<![줄실] 수 )(${PAST}|[있없되하맞오가이찮])(나요?|는가|는지)$`,
    // Nouns end in -니 too: 할머니, 언니, 장바구니
    '[가-힣](?<![줄실] 수 [있없]|주시?겠|[머언구아])(니|냐|던가|(?<![만어끝])나요)$',
    '(?<![줄실] 수 있|가능)([인한건쁜]가|[을할일될올갈볼]까|[습입합됩]니까)요?$',
    '(맞[아지죠]|궁금해|궁금합니다|알고 싶어)요?$',
    // A statement's ending on words that only a question has: "목록에 우유 있어"
    `^${SUBJECT}${TIME} ${RECORD}[이가]? ${EXISTS}|${RECORD} 에 ${GAP}${EXISTS}`,
    `(빈|비는|자유|여유|[을할갈볼]) 시간[이은]? ${EXISTS}`,
    `^${SUBJECT}${TIME} ${SUBJECT}(바빠|한가해|비어( 있어)?|비었어|시간 (돼|있어|괜찮아))요?$`,
    // Alternatives: "오전이야 오후야"
    `${TIME} 이?야,? ${TIME} 이?야$`,
    // Whether a record was saved, or one of its details: "알람 맞췄어", "3시 회의 장소"
    `${RECORD}${GAP}((설정|등록|추가|저장) [했됐]|맞췄|넣었|놨)[어지]요?$`,
    `(${PLAN}|${EVENT})( 의| 에 [관대]한)? (${DETAIL}|${LIST})[은는]?$`,
  ),
  impliedQuestion: compileKorean(
    `(${RECORD}|회의|미팅|계획|행사|\\s[거게것일])들?[이가은는도]?( (좀|또|더|많이))? ${EXISTS}`,
    `(^|${TIME} |(나|내|다른|[는은된한힌]|점심|저녁)\\s)(약속|예약|모임|시간)[이은]? ${EXISTS}`,
    `^${SUBJECT}(${TIME} )?${SELECTORS}(${RECORD}( 목록)?들?|${PLAN} 들)[은는]?$`,
    `^${SUBJECT}(다음|다가오는|남은) (약속|회의|미팅)[은는]?$`,
    '(설정|등록|예정|예약|저장)(돼|되어) 있|맞춰져 있',
  ),
  lookupCommand: compileKorean(
    `(${TELL_VERB}|이야기해|보여|읽어|읊어|찾아|열어|불러|띄워|가져와)${REQUEST}`,
    `(확인|조회|검색|브리핑|요약|나열|정리(?! 해야)|체크|설명)${DO_REQUEST}`,
    `(는지|좀) (봐${REQUEST}|보자$)|${RECORD} ([보읽찾]|(보여|알려) 주)기$`,
  ),
  ownRecord: compileKorean(TASK, DIARY, ALARM, `리마인더|달력|캘린더|내 ${EVENT}`),
  agendaPhrase: compileKorean(
    // The agenda: "내일 뭐 있어", "금요일은?"
    `^${SUBJECT}(${TIME} )+${SUBJECT}(뭐|뭘|무슨 일|어디|누구[를랑]?)[가이]? ([있하해했갔가만잡남]|먹었)`,
    `^${TIME}( [은는]| (보여|요약해|정리해)${REQUEST})?$|^다음[은에] 뭐|${TIME} (하루 )?어[땠때]`,
    `^${SUBJECT}${TIME} (어디(야|지|서)|누구)|(잡[힌은]|예정된|기한 지난) [거게건]`,
    `(랑|[와과]) (점심|저녁)|뭐가? 남았`,
    // Free time
    '(빈|비는|남는|자유|여유|한가한|가능한|[을할갈볼]) (시간|날)|비는 때|쉬는 날',
    `(^|${TIME} |언제 |나 )${IS_FREE}`,
    // Things to do
    '(해야|사야|알아야|챙겨야) (할|하는|되는) [거게것뭐]|[뭐뭘] (해|사|챙겨)야|할 [거게] [뭐있]',
    '(급한|중요한|밀린|남은|완료한|끝낸|안 한) [일거게]',
    '(제출|마감|납부|월급) [일날]|언제까지|(언제|몇 시에) [가-힣]{1,5}야 [돼되해하]',
    // The past, and mood
    `마지막으로|(언제|몇 번)${GAP}${PAST}(지|더라|었지)|[게거지] (언제|얼마나 됐)|뭐라고 (썼|적었)`,
    `${WORD_START}(내가|나|제가) ${GAP}${PAST}|(내|${TIME}|요즘|최근)${GAP}(기분|감정|컨디션)`,
    // One plan: "치과 언제야", "회고 금요일 맞아"
    `${PLAN}|장소|기로 [한했]|[가-힣] ${TIME}( [이가])? 맞`,
    '^(\\S+\\s){1,2}(언제(야|지|예요|였지|더라)|(몇 시|어디)(였지|더라))$',
  ),
};
