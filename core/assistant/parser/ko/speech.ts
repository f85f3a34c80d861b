import { compileKorean, joinAlternatives, PLACEHOLDER, TIME } from '../patterns';
import type { SpeechVocabulary } from '../vocabulary';

import { PAST, PRONOUN, VERY, WORD_END, WORD_START } from './words';

const WAKE_WORD = '(헤이 )?(도란아?|시리야|올리야?|알렉사|빅스비|비서야)';
const HESITATION = joinAlternatives(
  '으?음+|어+|흠+|저기요?|뭐냐(?=,)|그+(?=[,.…]| (내일|오늘|모레))',
  // "About": 한 7시쯤
  '한(?= (\\d+|[두세네열]|다섯|여섯|일곱|여덟|아홉|[이삼]?십) ?[시분])',
);
const PLEASE = '(줘|줄래|주세요)';
const CHAINED_COMMAND =
  '([잡넣적주놓]|맞추|지우|옮기|바꾸|미루|(추가|등록|취소|삭제|설정|변경|완료)하)고';
const URGENCY =
  '((안 )?(급해|중요해)요?|(급한|중요한) (거|일이|[건거게] 아니)야|급하지[는도]? 않아)';

/** Speech often adds words after the verb: "보고서 써야 돼, 급해", "일정 추가해줘 내일 3시 치과". */
const TRAILING_URGENCY = compileKorean(`^(?<head>.{1,60}?)[,.]?\\s(?<tail>(${VERY} )?${URGENCY})$`);
const TRAILING_OBJECT = compileKorean(
  `^(?!.{0,9}일기)(?<head>.{0,60}?${PLEASE})[,.:?]?\\s(?<tail>.{1,40})$(?<!${PLEASE})`,
);
/** "금요일 3시 회의, 장소는 판교야". */
const TRAILING_LOCATION = compileKorean(
  `^(?<head>${TIME}.{2,40}?)[,.]?\\s((아|참|그리고)\\s)*장소는 (?<location>.{1,20}?)(이?야)?$`,
);

const CLAUSE_BOUNDARY = joinAlternatives(
  // After punctuation, but not after an initial
  '(?<=[.!?;,\\n])(?<![a-z]\\.)\\s',
  // Before a conjunction
  '\\s(?=(그리고|그 다음에?|또|아 맞다|아 참)\\s)',
  // After a verb ending
  `(?<=${CHAINED_COMMAND}|${PLEASE}요?|${PAST}(어요?|다|고|는데)|습니다|야 (돼|해|겠다|[되하]고))\\s`,
  // Before a time phrase, but not inside a list of times
  `\\s(?=${TIME})(?<!${TIME} (이?랑|하고|[과와])\\s)`,
);

export const speech: SpeechVocabulary = {
  filler: new RegExp(`${WORD_START}${HESITATION}${WORD_END}[,.…]*`, 'g'),
  padding: compileKorean(
    `^(${WAKE_WORD}|안녕|야|아|앗|참|맞다|응|그래|오케이|고마워|있잖아|혹시|제발|그냥|좀)${WORD_END}`,
    `^(그리고|그 다음에?|그럼|그러면|그러니까|그니까|근데|그런데|또|일단|이제|좋은 아침)${WORD_END}`,
    // Kept before a time alone, where it marks a follow-up: "아니 4시"
    `^(아니[야다요]?|잠깐만?)${WORD_END}(?!,? ${PLACEHOLDER}( 으?로)?$)`,
    `\\s(${WAKE_WORD}|고마워요?|감사합니다|제발|그리고|좀|아|참)$`,
  ),
  correction: compileKorean(
    '(?<=\\s)(아 )?(아니[다야지고]?,?\\s)+(?=\\S)',
    `(?<=${TIME}\\s)(말고|([이가] )?아니라)(?= ${TIME})`,
  ),
  reorderings: [
    [TRAILING_URGENCY, '$<tail> $<head>'],
    [TRAILING_LOCATION, '$<location>에서 $<head>'],
    [TRAILING_OBJECT, '$<tail> $<head>'],
  ],
  clauseBoundary: compileKorean(CLAUSE_BOUNDARY),
  runOnEnd: compileKorean('[^.!?;,\\n고줘요래어다데돼해랑]$'),
  runOnStart: compileKorean(`^${TIME}`),
  directRequest: compileKorean(`(${PLEASE}요?|부탁해|(추가|등록|취소|삭제|완료)해?)[.!?]?$`),
  timeList: compileKorean(`${TIME}( (이?랑|하고|[과와]|그리고) ${TIME})+`),
  isVerbFinal: true,
  backReference: compileKorean(
    `^(${PRONOUN}|장소는|취소됐|못\\s)`,
    '(이름|제목)[을은]? .{0,20}(붙여|지어|으?로 해)',
  ),
};
