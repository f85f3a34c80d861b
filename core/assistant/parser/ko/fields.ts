import { compileKorean, joinAlternatives, LEAD, TIME } from '../patterns';
import type { FieldVocabulary } from '../vocabulary';
import {
  ADD_VERB,
  ALARM,
  CALENDAR,
  DIARY,
  DO_REQUEST,
  EVENT,
  LIST,
  MAKE_VERB,
  PLAN,
  RECORD,
  REMINDER,
  REQUEST,
  TASK,
  WORD_END,
  WORD_START,
} from './words';

const PRIORITY = '(우선 순위|중요도)[는를가]?';
const AS_ITEM = '( (일|거|걸|것|건)(이야|이니까|니까|야|으?로)?(?![가-힣]))?';
const LOCATION_WORD = `(?!\\S*(랑|하고|[와과]|${PLAN}|${TIME}|,)\\s)\\S+\\s`;

/** Turns a final verb into its noun form: 먹으라고, 먹어야 and 먹기로 all become 먹기. */
const NOMINALIZATIONS: FieldVocabulary['titleRewrites'] = [
  [compileKorean(`(?<=${PLAN})라고$|(?<!먹|붙|줄|끓)이라고$`), ''],
  [/(?:으?라고|자고|기로|도록)$/, '기'],
  [/는\s?(?:거|것|걸)[을를]?$/, '기'],
  [/(?:해야|(?<=\S\S)(?:할|하고|해|한다))$/, '하기'],
  [/봐야$|(?<=\s)(?:볼|봐|보러)$/, '보기'],
  [/와야$/, '오기'],
  [/줘야$/, '주기'],
  [/써야$/, '쓰기'],
  [/꺼야$/, '끄기'],
  [/꿔야$/, '꾸기'],
  [/워야$/, '우기'],
  [/려야$/, '리기'],
  [/겨야$/, '기기'],
  [/쳐야$/, '치기'],
  [/셔야$/, '시기'],
  [/(?<=[가사내자타나켜빼])야$|[아어]야$/, '기'],
  [/(?<=\s)(?:갈|가고|간다|가요|가자)$/, '가기'],
  [/먹[어고을]요?$/, '먹기'],
  [/만날$|만나[고요]?$/, '만나기'],
];

const COMMAND = joinAlternatives(
  `(이?라고 )?${ADD_VERB}`,
  `(설정|세팅|셋팅|지정|리마인드|상기|기억)${DO_REQUEST}|(?<=예약)( 좀)? 해${REQUEST}`,
  `(?!(예약|계획|작성|준비)(하기)?$)${MAKE_VERB}`,
  `(알려|말해|얘기해|깨워|울려|띄워|(?<=알림 )보내|${WORD_START}해)${REQUEST}|${WORD_START}(줘|주세요|부탁해요?)$`,
);

export const fields: FieldVocabulary = {
  recordTypes: [
    ['diary', compileKorean(DIARY)],
    ['reminder', compileKorean(REMINDER, ALARM)],
    [
      'task',
      compileKorean(
        TASK,
        `(?<!${EVENT} )${LIST}|해야 (할|하는|되는|돼|해|하)|(급한|중요한|밀린) 일|안 (한|끝낸) |(완료한|끝낸) (일|거)|할 (거|게)\\s`,
      ),
    ],
    ['event', compileKorean(EVENT, CALENDAR, '약속|예약')],
  ],
  priorities: [
    [
      'low',
      compileKorean(
        `${PRIORITY} (낮음|낮게|낮은|낮춰|내려|하${WORD_END})(으로)?|낮은 ${PRIORITY}로?`,
      ),
    ],
    [
      'low',
      compileKorean(
        `(안 급한|급하지 않은|안 중요한|중요하지 않은)${AS_ITEM}|천천히 해도 (돼|되는)|안 급해`,
      ),
    ],
    ['medium', compileKorean(`${PRIORITY} (보통|중간)(으로)?|(보통|중간) ${PRIORITY}로?`)],
    [
      'high',
      compileKorean(
        `${PRIORITY} (높음|높게|높은|높여|올려|최상|상${WORD_END})(으로)?|높은 ${PRIORITY}로?`,
      ),
    ],
    [
      'high',
      compileKorean(
        `(아주 |제일 |매우 )?(급한(?!데)|중요한|긴급한)${AS_ITEM}|급한데|급하게|급히|급해요?|중요해요?|(긴급|최우선)(으로)?`,
      ),
    ],
  ],
  deadline: compileKorean('(?<!(부터|에서).{0,20})까지(?!.{0,20}(가야|도착))|마감(?!일)|기한'),
  distancePhrase: compileKorean('(전|뒤|후)(에|으?로)?$'),
  wakeUp: { pattern: compileKorean('깨워|일어나야'), title: '기상' },
  noReminder: compileKorean('알림 없이'),
  discussedDate: compileKorean(`${WORD_START}(그|같은) 날에?${WORD_END}`),
  alarm: compileKorean(ALARM, '기상'),
  eventReminder: compileKorean(
    `(?<=([고데줘어,.]|니까)\\s)(알림은 )?${LEAD}( 미리)?( (알려|알림|알람|리마인드|말해|해).{0,10})?$`,
  ),
  location: compileKorean(
    `(?<!\\S)(?<location>(${LOCATION_WORD}){0,2}[^\\s\\uE000-\\uF8FF]+?) 에서의?${WORD_END}`,
  ),
  quotedTitle: compileKorean(`(?<title>(${LOCATION_WORD})?\\S+?) (이?라고|이?라는) (이름|제목)`),
  timeConnector: compileKorean(
    `(?<=${TIME}\\s)(에는?|으?로|[은는이가을를의]|까지|부터|마다|쯤에?|이?야|이에요|예요|인데)${WORD_END}`,
    `(마감|기한)[은이]?(?= ${TIME} \\S)`,
  ),
  titleNoise: compileKorean(
    `${WORD_START}((내|나의|제) )?((${TASK}|쇼핑|장보기) )?${RECORD} (에다가?|에|으?로)${WORD_END}`,
    `${WORD_START}(좀|꼭|나한테|나에게|저한테|(잊지|까먹지) (말고|않게|않도록))${WORD_END}`,
    '(?<=[가-힣])(?<!가|마|노)[을를](?=\\s\\S+(야|라고|기로))',
    '(?<=\\S\\S)(?<!제주|태권|울릉|강화|여의|경기|강원)도(?= (추가|넣어|잡아|등록))',
  ),
  titleAffix: compileKorean(
    COMMAND,
    `^(새 )?${TASK}\\s(?!추가|등록)`,
    `^(새 )?(${TASK}|${EVENT})( (추가|등록)( 해 줘)?${WORD_END}|(?=:))|^(나는?|난|내가|저는?|제가|이따가?)\\s`,
    `((새|새로운|반복) )?(${EVENT}|${REMINDER}|${ALARM}|${TASK})(이|도|으로)?$|\\s(하나|미리|다시|새로)$`,
    '(?<=야) (돼|되|해|한다|함|됨|된다|합니다|됩니다|겠[어다네]|지|[하되](는데|고)|[한된]다고|[하되]는 (거|것|걸))요?$',
    '(?<=기로) (했|함|하였|한)[가-힣]{0,3}$| 예정[가-힣]{0,4}$|\\s(거야|거예요|겁니다|거임)$',
    `((?<=${PLAN})[이가도])? (있(어|어요|다|다고|음|습니다|는데|고|거든|으니까|는 거)|(잡혔|잡았|생겼)[가-힣]{1,3})$`,
    `(?<=${PLAN})(이야|야|이에요|예요|입니다|인데|이고|이?랑|하고|[은는이가도]|했어요?)$`,
    '(?<!가|마|노|먹)[을를]$|(?<=[가-힣]{2})으로$| (에 (대한|대해서?|관해)|관련(해서)?|위한)$|\\s(에|의|로|이|가)$',
    ' (잊지|까먹지) (마|말기|말자)$|(?<=기)도$',
  ),
  eventTitleAffix: compileKorean(
    '(?<=..)(이요|이야|이에요|[입합]니다|\\s한다|이랑|[이가]? 시작해요?)$',
  ),
  titleRewrites: NOMINALIZATIONS,
  imagePromptAffix: compileKorean(
    `(그려|만들어)${REQUEST}|생성${DO_REQUEST}|^그려 줘`,
    `${WORD_START}(그림|이미지)(으?로)?$|\\s(좀|하나|한 장)$|(?<!가|마|노)[을를]$`,
  ),
};
