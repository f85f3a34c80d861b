import { compileKorean, GAP, joinAlternatives, TIME } from '../patterns';
import type { StatementSignals } from '../vocabulary';

import { DIARY, MUST, PAST, PLAN, RECORD, REQUEST, VERY, WORD_END, WORD_START } from './words';

const CHORE = joinAlternatives(
  '([하사내찾받쓰읽가오보주넣갈닦잡먹널빨]|버리|돌리|드리|맡기|챙기|만들|바꾸|고치|마시)기',
  '제출|납부|결제|구매|구입|반납|반품|갱신|신청|송금|마무리|충전|청소|빨래|수리|작성|전화',
);
const PAST_CHORE_VERB = '(끝냈|끝났|마쳤|샀|냈|보냈|찾았|버렸|돌렸|맡겼|[가-힣]{0,3}했)';
const UNTIMED_WORD = '[가-힣\\w]+\\s';
const COPULA = '(이야|이에요|예요|입니다)';
const CAUSAL_ENDING = '(는데|[아어해와워라가자나져파빠러내려셔]서|느라|더니|나니|다가)';

export const statementSignals: StatementSignals = {
  recordNoun: compileKorean(RECORD, DIARY, '항목'),
  planNoun: compileKorean(PLAN),
  planStatement: compileKorean(
    // "보기로 했어", "갈 거야", "친구 만나"
    '(기로 (했|함|하였)|잡혔|잡았|생겼|예약[했됐]|예정)[가-힣]{0,4}$',
    '[가-힣] (거야|거예요|겁니다|거임)$',
    '(만나요?|만난다|먹어|간다|\\s가요?|갑니다|온대|오신대|오셔)$',
    // "회의 있어", "면접은 3시야"
    `${PLAN}(야|${GAP}(있(어요?|다|음|습니다|는데|고|거든)|${COPULA}))$`,
    `${PLAN}[은는이가] ${TIME} 야$`,
  ),
  tentative: compileKorean(
    // "갈까 싶어", "회의 없어", "안 가기로 했어"
    '아마|어쩌면|언젠가|싶[어다은]|좋겠|[을할갈볼]까|수도 있|지도 몰|것 같',
    '(없[어다]|[안못] [가해])요?$',
    `${WORD_START}[안못] [가하보만][가-힣]?기로`,
  ),
  obligation: compileKorean(`[가-힣]야 ${MUST}$|(잊지|까먹지) (말기|말자|말아야)`),
  chore: compileKorean(
    `${CHORE}(?=$|,| ${TIME}|[을를]? (추가|등록|넣|적|메모|알[려림람]|우선|급|중요))`,
  ),
  choreReport: compileKorean(
    // "가스비 냈어", "숙제 끝"
    `^(${UNTIMED_WORD}){1,3}((다 )?${PAST_CHORE_VERB}(어요?|다|음|습니다)|끝)$`,
  ),
  pastTense: compileKorean(`${PAST}(?!으면)|(나니|더라)${WORD_END}|더니`),
  personalStory: compileKorean(
    // A past ending ("갔어"), a cause or an exclamation ("아파서", "좋더라"), or a diary word
    `${PAST}([어다네음지죠군고]|습니다|답니다|거든|구나|는데|더니|더라|나 봐|잖아|는지 몰라)`,
    `${CAUSAL_ENDING}(\\s|$)|(더라고?|네)요?$`,
    `${WORD_START}(하루|기분|요즘|오랜만|드디어|결국|자꾸|왠지|괜히|${VERY})`,
  ),
  narration: compileKorean(
    // Linked clauses ("음악 들으면서 걸었어"), the first person, or the written style ("들었다")
    `(${CAUSAL_ENDING}|면서|려고|때문에|지만|[하먹보타]고|종일|처음)\\s`,
    `^나는?\\s${GAP}${PAST}|다 [가-힣]{1,4}${PAST}|${PAST}(다|네|습니다)$`,
  ),
  addressee: compileKorean(
    '(줘요?|줄래요?|[세셔]요|시오)$',
    '[다라]고 (트윗|올려|보내|답장|게시|전해)[가-힣]{0,2}$',
  ),
  fullSentence: compileKorean(
    // Nouns end in -어 too: 영어, 투어
    '(?<![영국본디웨투헤케페])어$',
    '([해돼워줘봐네다까죠냐]|[좋많같않찮]아|[있없하이거]지|[하가보먹]자|[할갈을][게래]|[춥덥]대)$',
    '([이거]야|[어아해세에예네]요|몰라)$',
  ),
  declarative: compileKorean(
    // A sentence ending, which an afterthought may follow: "차 긁었어 내 돈"
    `(${PAST}[가-힣]{1,5}(?<!다고|던|을)|[니하좋들]다|[어해네]요)${WORD_END}`,
    '[어아여해워와파퍼빠뻐려쳐져나봐돼야다네요지죠데고서라걸음함임듯줄뻔중][^가-힣]{0,9}$',
    // A feeling without an ending: "오늘 너무 피곤", "행복한 하루"
    '(피곤|최고|최악|뿌듯|행복|우울|짜증|하루|날|아침|저녁|밤)$',
  ),
  imperative: compileKorean(`[켜꺼려겨혀춰]${REQUEST}|예약 해${REQUEST}`),
};
