import { compileKorean, GAP, TIME } from '../patterns';
import type { QuestionSignals } from '../vocabulary';
import {
  ALARM,
  DIARY,
  DO_REQUEST,
  EVENT,
  PAST,
  PLAN,
  QUESTION_WORD,
  RECORD,
  REMINDER,
  REQUEST,
  TASK,
  WORD_START,
} from './words';

const EXISTS = '(있|없|남았|잡혀 있|잡혔)(어|어요|지|죠|나)$';
const SUBJECT = '((나는?|내가?|저|제가?|우리) )?';

export const questionSignals: QuestionSignals = {
  question: compileKorean(
    `${WORD_START}${QUESTION_WORD}(?!${GAP}(라고 알|는데|더니|다가|지만|모르겠|${PAST}(다|네|는지\\s\\S+${PAST})))`,
    `(?<![줄실] 수 )(${PAST}|[있없되하맞오가이])(니|냐|나|나요|는가|던가|는지)$`,
    `(맞아|맞지|맞죠|${PAST}던가|궁금해|궁금합니다|알고 싶어)요?$|(뭐|언제|몇 시|어디)[가-힣]{0,4}$`,
    '(?<![줄실] 수 있|가능)(인가|한가|건가|[을할일될올갈볼]까|[습입합됩]니까)요?$',
    `^${SUBJECT}${TIME} (${RECORD}|뭐)[이가]? ${EXISTS}|${RECORD} 에 ${GAP}${EXISTS}`,
    `(${ALARM}|${REMINDER})${GAP}(맞췄|설정했|해 놨|맞춰 놨)(어|지)요?$`,
    '뭐라고 (썼|적었|했)(지|어|더라|었지)요?$',
  ),
  impliedQuestion: compileKorean(
    `(${RECORD}|회의|미팅|계획|행사|\\s(거|게|것|일))들?[이가은는도]?( 좀| 또| 더| 많이)? ${EXISTS}`,
    `(^|${TIME} |(나|내|빈|자유|여유|다른|[는은된한힌]|점심|저녁)\\s)(약속|예약|모임|시간)[이은]? ${EXISTS}`,
    `^${SUBJECT}(${TIME} )?(의 )?(내 |나의 |남은 |다음 |모든 |전체 |다가오는 |예정된 )*${RECORD}( 목록)?들?[은는]?$`,
    `(설정|등록|예정|예약|저장)(돼|되어) 있|맞춰져 있|^${SUBJECT}${TIME} ${SUBJECT}(바빠|한가해|비어 있어|시간 돼)요?$`,
  ),
  lookupCommand: compileKorean(
    `(알려|보여|말해|읽어|찾아|열어|불러|얘기해|이야기해|띄워|가져와|읊어)${REQUEST}`,
    `(확인|조회|검색|브리핑|요약|나열|정리|체크|설명)${DO_REQUEST}|(${RECORD}) 보기$`,
    `(는지|좀) (봐${REQUEST}|보자$)`,
  ),
  generalQuestion: compileKorean(
    '근처|주변|인근|가까운|동네|지역|시내|도시|맛집|상영|열리는|개최|축제|갈 만한|볼 만한|추천|세상|세계',
    `(서울|부산|인천|대구|대전|광주|울산|제주)[시도]? (에서?|의)? ${GAP}(행사|이벤트|공연|콘서트)`,
    '크리스마스|추석|설날|공휴일|선거|일[출몰]|(다음|첫|마지막) (기차|열차|버스)',
  ),
  ownRecord: compileKorean(TASK, DIARY, ALARM, `리마인더|달력|캘린더|내 ${EVENT}`),
  agendaPhrase: compileKorean(
    `^${SUBJECT}(${TIME} )+${SUBJECT}(뭐|뭘|무슨 일|어디|누구|누구를|누구랑)[가이]? (있|하|해|했|갔|가|만[나났]|먹었)`,
    `(해야|알아야|챙겨야|기억해야) (할|하는|되는) (거|게|것|뭐)|(뭐|뭘) 해야|할 (거|게) (뭐|있)|남은 (거|게|일)`,
    `(빈|비는|남는|자유|여유|한가한|가능한) (시간|날)|(^|${TIME} |언제 |나 )(시간[이은]? (있|돼|되|비|괜찮|나)|한가|바[빠쁘쁜]|비어|비었)`,
    `마지막으로|(언제|몇 번)${GAP}${PAST}(지|더라|었지)|${WORD_START}(내가|나|제가) ${GAP}${PAST}|(게|거|지) (언제|얼마나 됐)`,
    `(내|${TIME}|요즘|최근)${GAP}(기분|감정|컨디션)|${TIME} (하루 )?어[땠때]|(급한|중요한|밀린|완료한|끝낸) (일|거|게)`,
    `${PLAN}|^${TIME}( [은는]| 보여${REQUEST})?$|^다음(은|에) 뭐`,
    '기로 (한|했)|쉬는 날|(제출|마감|납부|월급) (일|날)|언제까지|언제 [가-힣]+야 ?[돼되해하]',
    '뭐라고 (썼|적었)',
    '^(\\S+\\s){1,2}(언제(야|지|예요|였지|더라)|몇 시(였지|더라))$|안 (한|끝낸) (거|일)',
    `[가-힣] ${TIME}( [이가])? 맞`,
  ),
};
