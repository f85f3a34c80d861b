import { compileKorean, joinAlternatives, TIME } from '../patterns';
import type { SpeechVocabulary } from '../vocabulary';
import { PAST, WORD_END } from './words';

const WAKE_WORD = '(헤이 )?(도란아?|시리야|올리야?|알렉사|빅스비|비서야)';

const CLAUSE_BOUNDARY = joinAlternatives(
  '(?<=[.!?;,\\n])(?<![a-z]\\.)\\s',
  '\\s(?=(그리고|그다음에?|그 다음에?|또|아 맞다|아 참)\\s)',
  '(?<=(잡|넣|적|주|놓|맞추|지우|옮기|바꾸|미루|(추가|등록|취소|삭제|설정|변경|완료)하)고)\\s',
  `(?<=줘|줘요|주세요|줄래|${PAST}(어|어요|다|고|는데)|습니다|야\\s?(돼|해|겠다|되고|하고))\\s`,
  `(?<!${TIME}\\s?(이?랑|하고|[과와]))\\s(?=${TIME})`,
);

export const speech: SpeechVocabulary = {
  filler:
    /(?<![가-힣\w])(?:으?음+|어+|흠+|에+또|그+(?=[,.…]| (?:내일|오늘|모레|\\d))|저기요?|뭐냐(?=,))(?![가-힣\w])[,.…]*/g,
  padding: compileKorean(
    `^(${WAKE_WORD}|안녕|야|아|참|맞다|응|그래|오케이|고마워|있잖아|혹시|제발|그냥|좀)${WORD_END}`,
    `^(그리고|그 다음에?|그럼|그러면|근데|그런데|또|일단|이제)${WORD_END}`,
    `^(아니|아니야|아니다|아니요|잠깐만?)${WORD_END}(?!,? ${TIME}( 으?로)?$)`,
    `\\s(${WAKE_WORD}|고마워|제발|그리고|좀)$`,
  ),
  correction: compileKorean(
    `(?<=\\s)(아 )?(아니(다|야|지|고)?,?\\s)+(?=\\S)`,
    `(?<=${TIME}\\s)(말고|[이가] 아니라|아니라)(?= ${TIME})`,
  ),
  reorderings: [
    [/^(.{1,60}?)[,.]? ((?:안 )?(?:급해|중요해)요?|(?:급한|중요한) (?:거|일이)야)$/, '$2 $1'],
    [
      /^(?!.{0,9}일기)(.{0,60}?(?:줘|줄래|주세요))[,.:?]? (?!.*(?:줘|줄래|주세요)$)(.{1,40})$/,
      '$2 $1',
    ],
  ],
  clauseBoundary: new RegExp(CLAUSE_BOUNDARY, 'i'),
  connective: /[.!?;,\n고줘요래어다데돼해랑]\n|\n(?:그|또|아)/,
  directRequest: compileKorean('(줘|줘요|줄래|주세요|부탁해|(추가|등록|취소|삭제|완료)해?)[.!?]?$'),
  timeList: compileKorean(`${TIME}( (이?랑|하고|[과와]|그리고) ${TIME})+`),
  isVerbFinal: true,
  backReference: compileKorean(
    '^(그거|그것|그걸|이거|이것|취소됐|못\\s)|(이름|제목)[을은]? .{0,20}(붙여|지어|으?로 해)',
  ),
  smallTalk: [
    [
      'name',
      compileKorean('^((너|네|니|너의|당신|내|제)[는의]? )?이름[이은]?( (뭐|어떻게|알려).{0,5})?$'),
    ],
    ['name', compileKorean('^(너는?|넌|당신은)? 누구(야|니|세요|예요)$|자기 소개')],
    [
      'help',
      compileKorean(
        '^((너는?|넌) )?(뭐|뭘|무엇을|무슨 일을?|어떤 (거|걸|일을?)) (할|해 줄|도와 줄) (수|줄)',
      ),
    ],
    [
      'help',
      compileKorean(
        '^(도와 줘|도움말|사용법.{0,6}|어떻게 (써|쓰는 거야|사용해).?)$|(무슨|어떤) 기능',
      ),
    ],
    [
      'thanks',
      compileKorean(
        '^(\\S+\\s){0,2}(고마워요?|고맙(다|습니다)|감사(해요?|합니다)?|땡큐|수고했어요?)(\\s\\S+){0,2}(?<![줘해])$',
      ),
    ],
    [
      'farewell',
      compileKorean('^(잘 자요?|잘 있어|안녕히 .{2,4}|바이바?이?|(내일|또|나중에) (봐요?|보자))$'),
    ],
    [
      'greeting',
      compileKorean(
        '^(안녕(하세요|하십니까)?|하이|헬로|반가워요?|반갑습니다|좋은 아침.{0,4}|굿모닝)(,? 도란아?)?$',
      ),
    ],
    ['greeting', compileKorean(`^(${WAKE_WORD}(,? 안녕)?|잘 지냈어요?)$`)],
  ],
};
