import { compileKorean, GAP, joinAlternatives, TIME } from '../patterns';
import type { StatementSignals } from '../vocabulary';
import { DIARY, PAST, PLAN, RECORD, WORD_END, WORD_START } from './words';

const FOREIGN_TOPIC = joinAlternatives(
  `날씨|예보|기온|온도|습도|미세 먼지|태풍|장마|강수|${WORD_START}(비|눈)[가이]? (와|오|올|왔|소식)`,
  '뉴스|속보|기사|주식|주가|환율|교통|레시피|요리법|조리법|농담|시간대|시차',
  '음악|노래(?!방)|재생|플레이 리스트|앨범|트랙|라디오|팟캐스트|오디오 북|에피소드|채널|방송',
  `볼륨|음량|소리|조명|전등|밝기|${WORD_START}(불|곡)[을이]?${WORD_END}|플러그|소켓|청소기|에어컨|보일러`,
  '메일|편지함|연락처|주소록|전화 번호|트윗|트위터|페이스북|인스타|게시[물글]|소셜',
  '택시|우버|(기차|열차|버스) (표|시간|티켓|편)|승차권|배달|포장|테이크 아웃|주문',
  '커피[를]?( 좀)? (머신|만들|내려|준비|끓|타)|(기차|열차)를? 예[약매]|즐겨 찾기|답장|더하기|나누기|곱하기',
);

const CHORE_END = `(?=$|,| ${TIME}|[을를]? (추가|등록|넣|적|메모|알[려림람]|우선|급|중요))`;
const ARRANGED = '(기로 (했|함|하였)|(잡혔|잡았|생겼|예약했|예약됐))';

export const statementSignals: StatementSignals = {
  recordNoun: compileKorean(RECORD, DIARY, '항목'),
  planNoun: compileKorean(PLAN),
  foreignTopic: compileKorean(FOREIGN_TOPIC),
  planStatement: compileKorean(
    `${ARRANGED}[가-힣]{0,3}$|예정[가-힣]{0,4}$|[가-힣] (거야|거예요|겁니다|거임)$`,
    `${PLAN}${GAP}(있(어|어요|다|음|습니다|는데|고|거든)|이야|이에요|예요|입니다|(?<=${PLAN})야)$`,
    `${PLAN}[은는이가] ${TIME}[^가-힣]*(이?야|이에요|예요|입니다)?$|(만나|먹어|만난다|만나요|간다|\\s가|\\s가요|갑니다|온대|오신대|오셔)$`,
  ),
  tentative: compileKorean('아마|어쩌면|싶[어다은]|좋겠|[을할갈볼]까|수도 있|지도 몰|언젠가|것 같'),
  obligation: compileKorean(
    '[가-힣]야 ?(돼|되|해|한다|함|됨|된다|합니다|됩니다|겠[어다네]|지|하는데|되는데|하고|되고)요?$',
    '(잊지|까먹지) (말기|말자|말아야)',
  ),
  chore: compileKorean(
    `(하|사|내|보내|찾|받|쓰|읽|가|오|보|주|버리|돌리|맡기|챙기|만들|넣|바꾸|고치|드리|갈|닦|잡)기${CHORE_END}`,
    `(제출|납부|결제|구매|구입|반납|갱신|신청|송금|마무리|충전|청소|빨래|수리|작성|반품)${CHORE_END}`,
  ),
  choreReport: compileKorean(
    `^([^\\s\\uE000-\\uF8FF]+\\s){1,3}(다 )?(끝냈|끝났|마쳤|샀|냈|보냈|찾았|버렸|돌렸|맡겼|[가-힣]{0,3}했)(어|어요|다|음|습니다)$`,
    '^(\\S+\\s){1,3}끝$',
  ),
  pastTense: compileKorean(`${PAST}(?!으면)|(먹음|나니)${WORD_END}|더라${WORD_END}|더니`),
  personalStory: compileKorean(
    `${PAST}(어|어요|다|네|네요|습니다|음|지|죠|거든|구나|군|는데|더니|고|지만|다가|나 봐|잖아|더라|답니다)`,
    `(는데|[아어해와워라]서|느라|더니|나니|다가)\\s|${WORD_START}(하루|기분|요즘|오랜만|드디어|결국|너무)`,
  ),
  narration: compileKorean(
    `(는데|[아어해와워라가]서|느라|더니|다가|면서|때문에|종일|지만|[하먹보타]고)\\s|다 [가-힣]+${PAST}|${PAST}(다|습니다)$`,
  ),
  addressee: compileKorean(
    '(줘|줘요|줄래요?|[세셔]요|시오)$|[다라]고 (트윗|올려|보내|답장|게시|전해)[가-힣]{0,2}$',
  ),
  fullSentence: compileKorean(
    `(?<!영|국|본|디|웨|투|헤|케|페)어$|([해돼워줘봐네다까죠냐]|[좋많같않찮]아|[있없하이거]지|[하가보먹]자|[할갈을][게래]|이야|거야|[어아해세에예네]요)$`,
  ),
};
