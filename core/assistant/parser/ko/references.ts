import { compileKorean, GAP, PLACEHOLDER } from '../patterns';
import type { ReferenceVocabulary } from '../vocabulary';

import { CALENDAR, LIST, PAST, PLAN, PRONOUN, RECORD, WORD_START } from './words';

const TARGET = `^(?<target>${GAP})`;
const VALUE = '(?<value>.{1,200}?) (으로|로|이?라고)';
const CHANGE_VERB = '(바[꿔꾸]|변경|수정|고쳐|옮겨|해|$)';
const NAMES_NO_FIELD = `(?!${GAP}(${PLACEHOLDER}|장소|위치|순위|급한|중요))`;

const FREE_TIME_PATTERN = compileKorean(
  '(빈|비는|남는|자유|여유|가능한|없는) (시간|날|요일|때)',
  '시간[이은]? (있|돼|되|비|괜찮|나)|한가|바[빠쁘쁜]|비[어었]',
);

export const references: ReferenceVocabulary = {
  renames: [
    compileKorean(`^${VALUE} (이름|제목)을? ${CHANGE_VERB}`),
    compileKorean(`${TARGET}(이름|제목)[을은]? ${VALUE} ${CHANGE_VERB}`),
    compileKorean(`^${NAMES_NO_FIELD}${TARGET}[을를]\\s${VALUE} ${CHANGE_VERB}`),
  ],
  relocations: [
    compileKorean(`${TARGET}(장소|위치)[를는]? ${VALUE} ${CHANGE_VERB}`),
    compileKorean('^장소는 (?<value>.+?)이?야$'),
  ],
  shiftDirections: [
    [-1, compileKorean('당[겨기]|일찍|빨리|앞으로')],
    [1, compileKorean('미[뤄루]|늦[춰추게]|뒤로|연기')],
  ],
  resizeDirections: [
    [-1, compileKorean('(?<!로 )줄여')],
    [1, compileKorean('(?<!로 )(늘려|연장)')],
  ],
  newTime: compileKorean('로$|말고|아니'),
  newRange: compileKorean('부터'),
  reminderChange: compileKorean('알려|알림|알람|리마인'),
  reminderRemoval: compileKorean(`^(${PRONOUN} 알림[은을]?|알림은) (꺼|빼|없애|필요 없|지워)`),
  bulk: compileKorean(
    `모든|모두|전부|전체|(${RECORD}|${PLAN}|일) 들`,
    `${WORD_START}[다싹] (삭제|취소|지[워우]|없애|비워|꺼|빼|완료|미[뤄루]|옮[겨기])`,
  ),
  collection: compileKorean(`(${CALENDAR}|${LIST}) [을를]? (삭제|지워|초기화|제거)|비워`),
  next: compileKorean(`${WORD_START}(다음|다가오는)`),
  queryTopics: [
    ['mood', compileKorean('기분|감정|컨디션')],
    ['freeTime', FREE_TIME_PATTERN],
    ['last', compileKorean(`마지막|언제(?!였)${GAP}${PAST}|얼마나 됐|최근에`)],
    ['next', compileKorean(`${WORD_START}(다음|첫)|언제|며칠`)],
  ],
  taskFilters: [
    ['overdue', compileKorean('(기한|마감)이? 지난')],
    ['urgent', compileKorean('(?<!안 )급한|순위 높은')],
  ],
  openRanges: [
    ['after', compileKorean('[시분반] (이후|넘어)')],
    ['before', compileKorean('[시반] 이?전')],
  ],
  discussedQuestion: compileKorean(`^(${PRONOUN}|그게|거기|장소)[가는]? (어디|언제|몇 시)`),
  pastQuestion: compileKorean(
    // "언제였지" and "뭐 남았어" are about what lies ahead
    `(?<!언제|시|남|기로 |설정|등록|맞|잡|비)${PAST}`,
    '마지막|(?<!(기한|마감)이? )지난|완료한|(?<!안 )끝낸',
  ),
};
