import { compileKorean, GAP, joinAlternatives, PLACEHOLDER } from '../patterns';
import type { ReferenceVocabulary } from '../vocabulary';
import { CALENDAR, DIARY, LIST, PAST, PLAN, RECORD, WORD_END, WORD_START } from './words';

const PARTICLE = '(에서|에게|한테|이랑|하고|까지|부터|으로|에는|[은는이가을를에의도로와과랑만좀])';
const NEW_VALUE = '(?<value>.+?) (으로|로|이?라고) (바[꿔꾸]|변경|수정|고쳐|옮겨|해|$)';

/** Words that are dropped together with any particle. */
const STOP_NOUN = joinAlternatives(
  `${RECORD}|${DIARY}|약속|예약|계획|항목|기록|내용|얘기|이야기|기한|시간|날짜|요일|장소|위치|날|하루|때|일|개|번|시`,
  '나|내|저|제|우리|그거|그걸|그건|그것|이거|이것|그|이|거|것|걸|게|건|적|지|수|중|전|후|뒤|상',
  '모든|모두|전부|전체|다|싹|좀|쭉|또|더|안|혹시|다른|별다른|다음|지난|방금|아까|현재|지금|앞',
  '마지막|최근|요즘|기분|감정|컨디션|우선 순위|중요도|여유|빈|벌써|이미|아직|자세히|이후|마감',
);

/** Stems that are dropped together with any ending. */
const STOP_STEM = joinAlternatives(
  '뭐|뭘|뭔|무슨|무엇|언제|어디|누구|누가|몇|며칠|어때|어땠|어떤|어떻|얼마|있|없|맞[아지춰]|남[은았아는]',
  '알려|보여|말해|읽어|찾아|열어|확인|조회|검색|브리핑|요약|궁금|알고|알아|싶|대[해한]|관련|부탁',
  '삭제|취소|제거|지[워우]|없애|빼|꺼|비[워어었는]|해제|완료|처리|표시|체크|끝|마쳤|필요',
  '옮[겨기]|미[뤄루]|앞?당[겨기]|늦[춰추]|바[꿔꾸뀌]|변경|수정|연기|늘려|줄여|설정|등록|예정|잡[혀힌혔아은]',
  `줘|주세|주겠|줄래|해[줘야주놓]|[되돼됐했갔봤썼샀냈]|먹었|만났|만난|만나|다녀|보냈|찾았|버렸|돌렸|맡겼`,
  '다가오|일이|였|아니|미안|급한|중요한|대기|한가|바[빠쁘쁜]|괜찮|밀린|가기로|하기로',
);

export const references: ReferenceVocabulary = {
  renames: [
    compileKorean(
      '^(?<target>)(?<value>.+?) (으로|로|이?라고) (이름|제목)[을]? (바[꿔꾸]|변경|수정)',
    ),

    compileKorean(`^(?<target>${GAP})(이름|제목)[을은]? ${NEW_VALUE}`),
    compileKorean(
      `^(?!.*(${PLACEHOLDER}|장소|위치|순위|급한|중요))(?<target>.+?)[을를]\\s${NEW_VALUE}`,
    ),
  ],
  relocations: [
    compileKorean(`^(?<target>${GAP})(장소|위치)[를는]? ${NEW_VALUE}`),
    compileKorean(`^(?<target>)장소는 (?<value>.+?)이?야$`),
  ],
  shiftDirections: [
    [-1, compileKorean('당[겨기]|일찍|빨리|앞으로')],
    [1, compileKorean('미[뤄루]|늦[춰추게]|뒤로|연기')],
  ],
  newTime: compileKorean('로$|말고|아니'),
  newRange: compileKorean('부터'),
  bulk: compileKorean(
    `모든|모두|전부|전체|(${RECORD}|${PLAN}|일) 들`,
    `${WORD_START}(다|싹) (삭제|취소|지[워우]|없애|비워|꺼|빼|완료|미[뤄루]|옮[겨기])`,
  ),
  collection: compileKorean(`(${CALENDAR}|${LIST}) [을를]? (삭제|지워|초기화|제거)|비워`),
  reminderRemoval: compileKorean(
    '^((그거|그건|그 일정) 알림[은을]?|알림은) (꺼|빼|없애|필요 없|지워)',
  ),
  reminderChange: compileKorean('알려|알림|알람|리마인'),
  next: compileKorean(`${WORD_START}(다음|다가오는)`),
  queryTopics: [
    ['mood', compileKorean('기분|감정|컨디션')],
    [
      'freeTime',
      compileKorean(
        '(빈|비는|남는|여유|가능한|없는) (시간|날|요일)|시간[이은]? (있|돼|되|비|괜찮|나)|한가|바[빠쁘쁜]|비[어었]',
      ),
    ],
    ['last', compileKorean(`마지막|언제(?!였)${GAP}${PAST}|얼마나 됐|최근에`)],
    ['next', compileKorean(`${WORD_START}다음|언제|며칠`)],
  ],
  discussedQuestion: compileKorean('^(거기|그거|그게|그건|장소)[가는]? (어디|언제|몇 시)'),
  pastQuestion: compileKorean(
    `(?<!언제|시|남|기로 |설정|등록|맞|잡|비)${PAST}|마지막|지난`,
    '완료한|(?<!안 )끝낸',
  ),
  stopWord: compileKorean(
    `^${GAP}([온간한된]대|니까|[아어해파]서|는데),?\\s(?=${GAP}${PLAN})`,
    `${WORD_START}${STOP_NOUN}들?${PARTICLE}{0,2}(이?야|이니|인지|인가|이?지|더라|였지)?${WORD_END}`,
    `${WORD_START}(${STOP_STEM}[가-힣]*|${PARTICLE}|들|인|[해한할간본쓴온]|하는|하[지니나]|가는|가[지니야]|먹은)${WORD_END}`,
  ),
  keywordRewrites: [
    [compileKorean(`(?<=..)(일정|약속|시간)${PARTICLE}?$`), ''],
    [compileKorean(`(?<=.)(했|하기|하는|한다|해야|하라|이었|였)[가-힣]*$|(?<=..)한$`), ''],
    [compileKorean(`(?<=${PAST})[가-힣]+$`), ''],
    [compileKorean(`(?<=${PLAN})${PARTICLE}*$`), ''],
    [compileKorean(`(?<=..)${PARTICLE}$|(?<=.)(에서|한테|[을를에])$`), ''],
  ],
};
