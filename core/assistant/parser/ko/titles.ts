import { compileKorean, TIME } from '../patterns';
import type { TitleVocabulary } from '../vocabulary';

import {
  ADD_VERB,
  ALARM,
  DO_REQUEST,
  EVENT,
  MAKE_VERB,
  MUST,
  PLAN,
  RECORD,
  REMINDER,
  REQUEST,
  TASK,
  TELL_VERB,
  WORD_END,
  WORD_START,
} from './words';

/** Each verb ending, and the noun form that a title has in its place: 먹으라고 becomes 먹기. */
const NOUN_FORMS: [ending: string, nounForm: string][] = [
  [`(?<=${PLAN})라고|(?<![먹붙줄끓])이라고`, ''],
  ['으?라고|자고|기로|도록|는 (거|것|걸)[을를]?', '기'],
  ['해야|(?<=\\S\\S)(할|하고|해|한다)', '하기'],
  ['봐야|(?<=\\s)(볼|봐|보러)', '보기'],
  ['(?<=\\s)(갈|가고|간다|가요?|가자)', '가기'],
  ['먹[어고을]요?', '먹기'],
  ['만날|만나[고요]?', '만나기'],
  ['와야', '오기'],
  ['줘야', '주기'],
  ['써야', '쓰기'],
  ['꺼야', '끄기'],
  ['꿔야', '꾸기'],
  ['워야', '우기'],
  ['려야', '리기'],
  ['겨야', '기기'],
  ['쳐야', '치기'],
  ['셔야', '시기'],
  ['(?<=[가사내자타나켜빼])야|[아어]야', '기'],
];

/** 을 is also the last syllable of 가을, 마을 and 노을. */
const OBJECT_PARTICLE = '(?<![가마노먹])[을를]';
/** 이 and 가 also end nouns: 물놀이, 집들이, 뒤풀이, 핫요가, 여름휴가, 수행평가. */
const SUBJECT_PARTICLE = '(?<=[가-힣]{2})(?<![놀들풀요휴평참])[이가]';
const EXISTENCE =
  '(있(어요?|다고?|음|습니다|는데|고|거든|으니까|는 거)|(잡혔|잡았|생겼)[가-힣]{1,3})';
/** Starts of nouns whose last syllable is 도, which is otherwise the particle "too". */
const NOUN_BEFORE_DO = '(제주|태권|울릉|강화|여의|경기|강원)';

export const titles: TitleVocabulary = {
  quotedTitle: compileKorean('(?<!\\S)(?<title>\\S{1,30}?) 이?라[고는] (이름|제목)'),
  timeConnector: compileKorean(
    `(?<=${TIME}\\s)(에는?|으?로|[은는이가을를의]|까지|부터|마다|쯤에?|되면)${WORD_END}`,
    `(?<=${TIME}\\s)(이?야|이에요|예요|인데)${WORD_END}|(마감|기한)[은이]?(?= ${TIME} \\S)`,
  ),
  noise: compileKorean(
    // "할 일 목록에", "잊지 말고", and the particles of "약을 먹으라고" and "우유도 추가"
    `${WORD_START}((내|나의|제) )?((${TASK}|쇼핑|장보기) )?${RECORD} (에다가?|에|으?로)${WORD_END}`,
    `${WORD_START}(좀|꼭|나한테|나에게|저한테|(잊지|까먹지) (말고|않게|않도록))${WORD_END}`,
    `(?<=[가-힣])${OBJECT_PARTICLE}(?=\\s\\S+(야|라고|기로))`,
    `(?<=\\S\\S)(?<!${NOUN_BEFORE_DO})도(?= (추가|넣어|잡아|등록))`,
  ),
  affix: compileKorean(
    // The command
    `(이?라고 )?${ADD_VERB}|(?!(예약|계획|작성|준비)(하기|해야.*)?$)${MAKE_VERB}`,
    `(리마인드|상기|기억)${DO_REQUEST}|(${TELL_VERB}|깨워|울려|띄워|(?<=알림 )보내)${REQUEST}`,
    `${WORD_START}(해${REQUEST}|(줘|주세요|부탁해요?)$)| (잊지|까먹지) (마|말기|말자|말아야지?)$`,
    // The record's name
    `^(새 )?(${TASK}|${EVENT})( (추가|등록)( 해 줘)?${WORD_END}|(?=:))|^(새 )?${TASK}\\s`,
    `((새|새로운|반복) )?(${EVENT}|${REMINDER}|${ALARM}|${TASK})(이|도|으로)?$`,
    // The speaker and the predicate: "나 … 있어", "…기로 했어", "…야 돼"
    '^(나는?|난|내가|저는?|제가|이따가?)\\s',
    `(?<=야) (${MUST}|[한된]다고|[하되]는 (거|것|걸))$`,
    '(?<=기로) (했|함|하였|한)[가-힣]{0,3}$| 예정[가-힣]{0,4}$|\\s(거야|거예요|겁니다|거임)$',
    `((?<=${PLAN})[이가도]|${SUBJECT_PARTICLE})? ${EXISTENCE}$`,
    `(?<=${PLAN})(이?야|이에요|예요|입니다|인데|이고|이?랑| 하고|[은는이가도]|했어요?)$`,
    '(?<=라고) 하고$',
    // Dangling words
    `(${OBJECT_PARTICLE}|(?<=[가-힣]{2})으로|(?<=기)도|(?<!러)\\s([에의로이가]|하나|미리|다시|새로))$`,
    ' (에 (대한|대해서?|관해)|관련(해서)?|위한)$',
  ),
  eventAffix: compileKorean(
    '(?<=..)(이요|이야|이에요|[입합]니다|\\s한[다대]|이랑|[이가]? 시작해요?)$',
  ),
  rewrites: NOUN_FORMS.map(([ending, nounForm]) => [compileKorean(`(${ending})$`), nounForm]),
  imagePromptAffix: compileKorean(
    `(그려|만들어)${REQUEST}|생성${DO_REQUEST}`,
    `(${WORD_START}(그림|이미지)(으?로)?|\\s(좀|하나|한 장)|${OBJECT_PARTICLE})$`,
  ),
};
