import { AMOUNT, compileKorean, GAP, LEAD, PLACEHOLDER, TIME } from '../patterns';
import type { EditSignals } from '../vocabulary';

import {
  ALARM,
  CALENDAR,
  DO_REQUEST,
  EVENT,
  LIST,
  PLAN,
  PRONOUN,
  RECORD,
  REMINDER,
  REQUEST,
  TASK,
} from './words';

const CHANGE_VERB = `((바꿔|고쳐)${REQUEST}|바꾸[고자]$|(변경|수정|조정)${DO_REQUEST})`;
const TURN_OFF_VERB = `((꺼|멈춰)${REQUEST}|끄기$|(해제|중지|정지|종료|비활성화)${DO_REQUEST})`;
const EMPTY_VERB = `((비워|치워|날려)${REQUEST}|(초기화|깨끗(이|하게)|클리어|리셋)${DO_REQUEST})`;
const MOVED = '(바뀌었|변경됐|미뤄졌|옮겨졌|당겨졌|연기됐)[가-힣]{1,3}$';
const FIELD = '(이름|제목|장소|시간|날짜|기한|마감|순위|중요도)';

export const editSignals: EditSignals = {
  deleteCommand: compileKorean(
    `(삭제|취소|제거|캔슬)( 처리)?${DO_REQUEST}|(지워|없애|빼)${REQUEST}`,
    `(지우|없애)(고|자|기|세요|고 싶어요?)$|지울래$|없던 [걸일]로 (해${REQUEST}|하자$)`,
    // "달력 비워줘", "알람 꺼줘", "깨우지 마"
    `(${CALENDAR}|${EVENT}|${LIST})${GAP}${EMPTY_VERB}|^${TIME} (다 )?비워 줘$`,
    `(${ALARM}|${REMINDER})${GAP}${TURN_OFF_VERB}|${ALARM} 그만`,
    `(깨우|알려 주|울리)지 (마|말아 줘|않게 해${REQUEST})$`,
    // "그거 필요 없어", "회의 취소됐어"
    `(${RECORD}${GAP}|^${PRONOUN} )필요 없[가-힣]{1,3}$`,
    `^(${TIME} )?(\\S+\\s)?${PLAN}[이가은는]? (취소(됐어요?|됐대|야)|안 [하가]기로 했어요?)$`,
  ),
  deleteWord: compileKorean(`(삭제|취소|제거|지[워우울]|없애)(?!${GAP}(지 [마말]|됐|된))`),
  completeCommand: compileKorean(
    `(완료|[낸한난] 걸|것으)로? (처리|표시|체크)${DO_REQUEST}|완료로?${DO_REQUEST}`,
    `완료로 ${CHANGE_VERB}|(${TASK}|${PRONOUN}|기)[을를]? 체크${DO_REQUEST}`,
    `^(${PRONOUN} )?(다 했|끝냈|끝났|완료했)[어다]요?$|^${PRONOUN} 했어요?$`,
  ),
  updateCommand: compileKorean(
    `(옮겨|미뤄|당겨|늦춰|(연기|연장) 해)${REQUEST}|(옮기|미루|당기|늦추)[고자]$|${TIME} 연기$`,
    `${AMOUNT}${GAP}(늘려|줄여)${REQUEST}`,
    // A verb of change counts with a record, a field or a new time
    `(${PLACEHOLDER}|${RECORD}|${PLAN}|${PRONOUN}|${FIELD})${GAP}${CHANGE_VERB}`,
    // "우선순위 높여줘", "급한 걸로 해줘", "그건 안 급해"
    `(순위|중요도)${GAP}((올려|높여|낮춰|내려|(으로|게) 해)${REQUEST}|설정${DO_REQUEST}|으로$)`,
    `(급한|중요한|긴급) (걸|거|일|것으|으)로 (해${REQUEST}|표시${DO_REQUEST}|${CHANGE_VERB})`,
    `^(안 )?((급해|중요해)요?|(급한|중요한) (거|일이)야) ${PRONOUN}$`,
    // Follow-ups with no verb of change: "아니 4시", "4시로 하자", "장소는 홍대야"
    `^(미안|아니)\\S?,? ${PLACEHOLDER}( (으?로|이?야))?$`,
    `^${PRONOUN} ${TIME} (일이야|일이었어|였어|이?야)$`,
    `(^|^${PRONOUN} |${FIELD}[은을]? )${PLACEHOLDER}( 으?로)? (해${REQUEST}|하자$|할게$)`,
    `^장소[는를]? ${GAP}(으?로( 해${REQUEST})?|이?야)$`,
    `^(${PRONOUN} |알림[은을]? )?${LEAD} (미리 )?(알려|알림|해)`,
    // "치과 4시로 바뀌었어"
    `${PLAN}${GAP}${TIME}( 으?로)? ${MOVED}`,
  ),
  timeChoice: compileKorean(
    `${TIME}( (해${REQUEST}|하자|할게|할 수 있\\S+|가능\\S+))?$(?<!${ALARM}${GAP})`,
  ),
};

const LAST_ACTION = '방금( 한| 말한)? [거걸건]?';
const RESTORE_VERB = `((되돌려|살려|원래대로 (돌려|해|바꿔))${REQUEST}|(복구|실행 취소)${DO_REQUEST})`;

export const undoCommand = compileKorean(
  `^((${PRONOUN}|${LAST_ACTION}) )?(다시 )?(${RESTORE_VERB}|되돌리기$)`,
  `^${LAST_ACTION} 취소${DO_REQUEST}`,
);
