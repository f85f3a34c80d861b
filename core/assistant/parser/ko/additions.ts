import { AMOUNT, compileKorean, GAP, LEAD, TIME } from '../patterns';
import type { AdditionSignals } from '../vocabulary';

import {
  ADD_VERB,
  ALARM,
  CALENDAR,
  DETAIL,
  DIARY,
  DO_REQUEST,
  EVENT,
  MAKE_VERB,
  MUST,
  PAST,
  PLAN,
  REMINDER,
  REQUEST,
  REQUEST_ENDING,
  TASK,
  TELL_VERB,
  WORD_END,
} from './words';

const WRITE_VERB = `((써|적어|남겨|넣어|(기록|저장|추가|작성)해)${REQUEST_ENDING}|쓸[게래])`;
const PICTURE = '(그림|이미지|일러스트|사진|배경 화면|로고)[을를]?( 하나| 한 장|으?로)?( 좀)?';
const TIMED_ALERT = `(${ALARM}|리마인더)`;
const ADVERBS = `(${TIME} )?((나한테|꼭|좀|다시|미리) )*`;

/** The ending of what a reminder should say. With a recipient, -다고 is a message to pass on. */
const QUOTATION = `(라고|자고|하게|않게|도록|야 [한된]다고|다고(?<![^나저](한테|에게)\\s${GAP}))`;

export const additionSignals: AdditionSignals = {
  diaryCommand: compileKorean(
    `(?<=^(${TIME} )?)${DIARY}((에|를|에다)? ${WRITE_VERB}${WORD_END}|(?=[:,]))`,
    `(이?라고 |(?<=다)고 )?${DIARY}(에|로|에다) ${WRITE_VERB}$`,
  ),
  taskCommand: compileKorean(
    `${TASK}( 목록)?( [에로])?( 좀)? ${ADD_VERB}`,
    `^${TASK}( (추가|등록))?:|^새 ${TASK}`,
  ),
  imageCommand: compileKorean(`그려${REQUEST}|${PICTURE} (만들어${REQUEST}|생성${DO_REQUEST})`),
  remindCommand: compileKorean(
    // "약 먹으라고 알려줘", "월세 내는 거 알려줘", "회의 전에 알려줘"
    `${QUOTATION} ${ADVERBS}(${TELL_VERB}${REQUEST}|알[림람](?!${GAP}${PAST}))|라고 해${REQUEST}`,
    `(는 (거|것|걸)[을를]?|[일날] 에) ${ADVERBS}알려${REQUEST}`,
    `(전에|이따|나중에|${LEAD})${GAP}${TELL_VERB}${REQUEST}`,
    `(리마인드|상기)${DO_REQUEST}|기억(하게 해|나게 해|시켜)${REQUEST}`,
    `(잊지|까먹지|잊어버리지) 않(게|도록)(?!${GAP}${PAST})`,
    // "알람 맞춰줘", "10분 타이머"
    `${TIMED_ALERT}${GAP}(${ADD_VERB}|${MAKE_VERB}|(울려|켜|울리게 해)${REQUEST}|필요해요?$)`,
    `${TIMED_ALERT}( 좀| 하나)? (해${REQUEST}|부탁)|${PLAN} 리마인더$|^${AMOUNT} 타이머$`,
    // Waking up
    `(깨워|일어나게 해)${REQUEST}|^${TIME} (기상|일어나야 ${MUST})$`,
  ),
  notifyCommand: compileKorean(
    `알림${GAP}(${ADD_VERB}|${MAKE_VERB}|(보내|울려|띄워|켜)${REQUEST})`,
    `알림[을이]?( 좀| 하나)? (해${REQUEST}|줘|주세요|부탁|필요|받고)`,
    `(때|되면) 알려${REQUEST}`,
  ),
  tellCommand: compileKorean(
    // Not after what a question asks for: "3시 회의 장소 알려줘"
    `(?<!(${EVENT}|${DETAIL}|시간|\\s들|[는인]지)[을를]?( 좀)? )${TELL_VERB}${REQUEST}`,
    `(${ALARM}|${REMINDER})$`,
  ),
  addCommand: compileKorean(
    ADD_VERB,
    `^(새 |급한 )?(${TASK}|${EVENT})( (추가|등록)( 해 줘)?[:,.\\s]|:)|^새(로운)? ${EVENT}$`,
    `(스케줄 해|${PLAN} 초대를? 보내)${REQUEST}`,
  ),
  makeCommand: compileKorean(MAKE_VERB, `(추가|등록)하고 ${GAP}(이름|제목)|기억해${REQUEST}`),
  calendarCommand: compileKorean(CALENDAR, EVENT, `잡아${REQUEST}|잡고$`),
};
