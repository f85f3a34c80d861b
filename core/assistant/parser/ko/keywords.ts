import { compileKorean, GAP, joinAlternatives } from '../patterns';
import type { KeywordVocabulary } from '../vocabulary';

import { DIARY, PAST, PLAN, PRONOUN, RECORD, WORD_END, WORD_START } from './words';

const PARTICLE = '(에서|에게|한테|이랑|하고|까지|부터|으로|에는|[은는이가을를에의도로와과랑만좀])';
const COPULA = '(이?야|이니|인지|인가|이?지|더라|였지)';

/** Words that are dropped together with any particle. */
const STOP_NOUN = joinAlternatives(
  `${RECORD}|${DIARY}|약속|예약|계획|항목|기록|내용|얘기|이야기`,
  '시간|날짜|요일|기한|마감|장소|위치|우선 순위|중요도|기분|감정|컨디션|여유|하루|[날때일개번시]',
  `${PRONOUN}|우리|거기|그게|[나내저제그이거것걸게건적지수중전후뒤앞상]`,
  '모든|모두|전부|전체|혹시|다른|별다른|자세히|[다싹좀쭉또더안못빈첫]',
  '다음|지난|방금|아까|현재|지금|마지막|최근|요즘|벌써|이미|아직|이후',
);

/** Stems that are dropped together with any ending. */
const STOP_STEM = joinAlternatives(
  // Asking
  '[뭐뭘뭔몇]|무슨|무엇|언제|어디|누[구가]|며칠|어[때땠떤떻]|얼마|[있없였]|맞[아지춰]|남[은았아는]',
  '알[려고아]|보여|말해|읽어|찾아|열어|확인|조회|검색|브리핑|요약|궁금|싶|대[해한]|관련',
  // The command
  '삭제|취소|제거|지[워우]|없애|[빼꺼끝]|비[워어었는]|해제|완료|처리|표시|체크|마쳤|필요',
  '옮[겨기]|미[뤄루]|앞?당[겨기]|늦[춰추]|바[꿔꾸뀌]|변경|수정|연[기장]|늘려|줄여',
  '줘|주세|주겠|줄래|해[줘야주놓]|부탁|아니|미안',
  // State, and verbs too general to find a record
  '설정|등록|예정|잡[혀힌혔아은]|다가오|대기|급한|중요한|밀린|한가|바[빠쁘쁜]|괜찮|일이',
  '[되돼됐했갔봤썼샀냈]|먹[었어]|만[났난나]|다녀|보냈|찾았|버렸|돌렸|맡겼|[가하]기로',
);

export const keywords: KeywordVocabulary = {
  stopWord: compileKorean(
    // A reason before the request: "준호가 못 온대 약속 취소해줘"
    `^${GAP}([온간한된]대|니까|[아어해파]서|는데),?\\s(?=${GAP}${PLAN})`,
    // A new time too vague to use: "점심 뒤로 옮겨줘"
    '(점심|저녁|퇴근) (뒤|이?후|이?전)으?로',
    `${WORD_START}${STOP_NOUN}들?${PARTICLE}{0,2}${COPULA}?${WORD_END}`,
    `${WORD_START}(${STOP_STEM}[가-힣]*|${PARTICLE})${WORD_END}`,
    `${WORD_START}([들인야해한할간갈본쓴온]|같[아다]|하[는지니나]|가[는지니야]|먹은)${WORD_END}`,
  ),
  rewrites: [
    // 회식일정 → 회식
    [compileKorean(`(?<=..)(일정|약속|시간)${PARTICLE}?$`), ''],
    // 제출했어 → 제출
    [compileKorean('(?<=.)(했|하[기는라]|한다|해야|이었|였)[가-힣]*$|(?<=..)한$'), ''],
    // 뛰었지 → 뛰었
    [compileKorean(`(?<=${PAST})[가-힣]+$`), ''],
    // 요가를 → 요가, and 요가 stays whole
    [compileKorean(`(?<=${PLAN})들?${PARTICLE}*$`), ''],
    // 지수랑 → 지수, 약을 → 약
    [compileKorean(`(?<=..)${PARTICLE}$|(?<=.)(에서|한테|[을를에])$`), ''],
  ],
};
