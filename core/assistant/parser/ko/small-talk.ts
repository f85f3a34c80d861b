import { compileKorean } from '../patterns';
import type { Vocabulary } from '../vocabulary';

const YOU = '^((너는?|넌|당신은) )?';
const THANKS = '(고마워요?|고맙(다|습니다)|감사(해요?|합니다)?|땡큐|수고했어요?)';

const NAME_PATTERN = compileKorean(
  '^((너|네|니|당신|내|제)[는의]? )?이름[이은]?( (뭐|어떻게|알려).{0,5})?$',
  `${YOU}누구(야|니|세요|예요)$|^자기 소개.{0,6}$`,
);
const HELP_PATTERN = compileKorean(
  `${YOU}(뭐|뭘|무엇을|무슨 일을?|어떤 (거|걸|일을?)) (할|해 줄|도와 줄) (수|줄)`,
  '^(도와 줘|도움말|사용법.{0,6}|어떻게 (써|쓰는 거야|사용해).?)$|^(무슨|어떤) 기능',
);
const THANKS_PATTERN = compileKorean(
  `^((정말|진짜|너무|항상|오늘도|\\S+줘서),? )?${THANKS}(,? (이제 )?됐어요?)?$`,
);
const FAREWELL_PATTERN = compileKorean(
  '^(잘 자요?|잘 있어|안녕히 .{2,4}|바이바?이?|(내일|또|나중에) (봐요?|보자))$',
);
const GREETING_PATTERN = compileKorean(
  '^(도란아,? )?(안녕(하세요|하십니까)?|하이|헬로|반가워요?|반갑습니다)(,? 도란아?)?$',
  '^(좋은 아침.{0,4}|굿모닝|잘 지냈어요?|도란아)$',
);

export const smallTalk: Vocabulary['smallTalk'] = [
  ['name', NAME_PATTERN],
  ['help', HELP_PATTERN],
  ['thanks', THANKS_PATTERN],
  ['acknowledgement', compileKorean('^(응|그래|오케이|좋아|알[겠았]어요?)$')],
  ['farewell', FAREWELL_PATTERN],
  ['greeting', GREETING_PATTERN],
];
