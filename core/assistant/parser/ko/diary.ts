import { compileKorean, joinAlternatives, TIME } from '../patterns';
import type { DiaryVocabulary } from '../vocabulary';

import { PAST, VERY, WORD_START } from './words';

const ELATED = joinAlternatives(
  `최고|행복|감동|황홀|완벽|꿈만 같|${VERY} (좋|기[뻐뻤쁘]|신[나났]|즐[거겁])`,
);
const PLEASED = joinAlternatives(
  '좋[았아다은네]|기[뻐뻤쁘쁜]|즐[거겁]|재[밌미](?!없)|뿌듯|신[나났난]|설[레렜]|웃었|맛있',
  '상쾌|개운|편안|홀가분|힐링|감사|고마[웠운]|다행|만족|보람|반가[웠운]|칭찬|잘 [끝됐풀]',
  '후련|든든|예[쁘뻤]',
);
const INDIFFERENT = joinAlternatives('(그저|그냥) 그[래랬런]|그럭저럭|평범|무난');
const UNHAPPY = joinAlternatives(
  '피곤|힘[들든듭]|지[쳤쳐친치]|아[파팠프](?!트)|스트레스|불안|걱정|무[서섭]|답답',
  '슬[퍼펐프픈]|속상|우울|외[로롭]|서운|울었|실망|후회|허[무전]|차였|망[했쳤]',
  '그[리립][워웠다]|떨[려리렸]|긴장|심란|싱숭생숭|창피|민망',
  '짜증|화가? [나났]|싸웠|혼났|억울|지루|지[긋겨겹]|재미없|나[빠빴쁘]|별로',
);
const MISERABLE = joinAlternatives(
  `최악|끔찍|절망|비참|무너졌|죽고 싶|괴[로롭]|${VERY} (슬[퍼펐프]|우울)`,
);

const SENTENCE_ENDING = `((${PAST}|겠)(어요?|다|네요?)|니다|[해네에예]요)`;
const DISCOURSE_FILLER_PATTERN = /(?<![가-힣])(?:뭐랄까|있잖아|그니까|뭐지|아니 그게|아),? /g;
const REPEAT_PATTERN = /(?<![가-힣])(?!너무|정말|진짜)([가-힣]+)(?:,? \1(?![가-힣]))+/g;

export const diary: DiaryVocabulary = {
  moods: [
    [3, compileKorean('(나쁘|힘들|피곤하)지[는도]? 않', INDIFFERENT)],
    [2, compileKorean(`${WORD_START}안 (좋|행복|즐거)`, '(좋|즐겁|행복하|기쁘)지[는가도]? [않못]')],
    [5, compileKorean(ELATED)],
    [1, compileKorean(MISERABLE)],
    [4, compileKorean(PLEASED)],
    [2, compileKorean(UNHAPPY)],
  ],
  datingPhrase: compileKorean('[에엔은는]$'),
  comparedTime: compileKorean(`${TIME} (보다|처럼|[와과] 달리)`),
  cleanups: [
    [DISCOURSE_FILLER_PATTERN, ''],
    [REPEAT_PATTERN, '$1'],
  ],
  // Not inside "갔다 왔어" or "좋았다 싶어".
  sentenceBoundary: compileKorean(
    `\\s(?<=${SENTENCE_ENDING}\\s)(?![했싶왔]|하[고는더]|보니|오[니고])`,
  ),
  paragraphOpener: compileKorean('^(오후에|저녁에|밤에|퇴근|그러고 나서|그 후|내일|아무튼|어쨌든)'),
};
