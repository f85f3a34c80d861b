import { compileKorean, GAP, joinAlternatives, TIME } from '../patterns';
import type { ForeignSignals } from '../vocabulary';

import { ADD_VERB, MUST, PAST, PLAN, UNTIMED, VERY, WORD_END, WORD_START } from './words';

const CITY = '(서울|부산|인천|대구|대전|광주|울산|제주)';

const TOPIC = joinAlternatives(
  // Weather, news and facts
  '날씨|예보|기온|온도|습도|미세 먼지|황사|자외선|태풍|장마|강수',
  `${WORD_START}[비눈][가이]? ([와오온올왔]|소식)|^${TIME} (날짜|요일|바람|비|눈)$`,
  '뉴스|속보|기사(?!님)|주식|주가|코스피|코인|환율|달러|레시피|요리법|조리법|농담|시간대|시차',
  '더하기|나누기|곱하기',
  // Media
  '음악|노래(?!방)|재생|플레이 리스트|즐겨 찾기|앨범|신곡|가수|트랙|재즈|발라드|클래식|힙합',
  '라디오|팟캐스트|오디오 북|에피소드|채널|방송|티비|^(방금 )?[이그]?거 (\\S+ )?좋',
  // Devices
  `볼륨|음량|무음|모드|소리(?!를? [들듣])|안 들[려렸]|${WORD_START}[불곡][을이]?${WORD_END}`,
  '조명|전등|밝기|플러그|소켓|청소기|에어컨|보일러|[가제]습기|공기 청정기|블라인드',
  '커피를?( 좀)? (머신|만들|내려|준비|끓|타)',
  // Messages
  '메일|편지함|답장|첨부|스팸|연락처|주소록|전화 번호|번호 저장|항의|불만',
  '트윗|트위터|페이스북|인스타|게시[물글]|소셜|댓글|친구 요청',
  // Transport and food
  '교통(?! 사고)|가는 [길법]|택시|우버|승차권|좌석|(기차|열차|버스)를? (표|시간|티켓|편|예[약매]|알려)',
  '배달|포장|테이크 아웃|주문(?! (해야|하기|한))|음식[이은]? (시[켰킨]|출발|도착)',
  // Adding to something else: "냉장고에 우유 넣어줘"
  `[가-힣]에\\s(\\S+\\s){0,2}${ADD_VERB}${UNTIMED}`,
);

/** Adjectives and plans end in -해 too: "피곤해", "8시에 시작해". */
const NOT_IMPERATIVE = '(?<![야곤복울상운안답듯사요급작전련란망든쾌])';

export const foreignSignals: ForeignSignals = {
  // A topic that only describes a plan does not count: "음악 수업".
  foreignTopic: compileKorean(`${TOPIC}(?! ((?!예약)${PLAN}|녹음))`),
  foreignCommand: compileKorean(
    // Any request that no command of Doran's matched
    '(줘요?|줄래요?|주라|주겠니|줄 수 있[가-힣]+|[세셔]요|시오|바랍니다|[합읍갑봅십]시다)$',
    '(해라|하렴|[아어해]\\s봐|해봐|조용히)$',
    `[가-힣]{2}${NOT_IMPERATIVE}해$(?<!${VERY}\\s\\S{1,6})`,
    `${WORD_START}(틀어|켜|꺼|열어|닫아|불러|찾아|보내|멈춰|시켜|바꿔|돌려)[봐라]?$`,
    `${WORD_START}(올려|내려|줄여|높여|낮춰)[봐라]?$|(한테|에게)${GAP}[다자냐]고 ((?!${PAST})\\S){1,3}$`,
    '(재생|검색|주문|실행|정지|중지|음소거|추천|설명|계산|번역|작동|전송|설정)해?$',
    `시작해?$(?<!${PLAN}${GAP})`,
    // Words that note a chore only with a time
    `((게임|청소|검색|재생|주문)( 하기)?|(?<!장 )보기)$${UNTIMED}`,
    // Advice and prohibitions
    '(지 마라?|지 말[자아것])$|(조심|자제|주의|삼가|피|대비)(해야|하[자기])',
    '는 (게|것이|편이) (\\S+\\s)?(좋|낫|나아)',
    `(때|때에?는|[으려하]면|[하으]니|니까)\\s${GAP}야 ${MUST}$${UNTIMED}`,
    `[가-힣]{2}(?<![하되있없]) [은는]\\s${GAP}(야 (합니다|한다)$|(?<![사내써])야 ${MUST}$${UNTIMED})`,
    `[입신]어야 ${MUST}$`,
  ),
  generalQuestion: compileKorean(
    '근처|주변|인근|가까운|동네|지역|시내|도시|세상|세계',
    '맛집|상영|열리는|개최|축제|[갈볼할] 만한|추천|메뉴|운세|경기',
    `${CITY}${GAP}(행사|이벤트|공연|콘서트)`,
    '크리스마스|추석|설날|공휴일|선거|일[출몰]|(다음|첫|마지막) (기차|열차|버스)',
  ),
};
