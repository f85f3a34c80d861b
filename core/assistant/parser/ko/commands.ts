import { AMOUNT, compileKorean, GAP, LEAD, PLACEHOLDER, TIME } from '../patterns';
import type { CommandSignals } from '../vocabulary';
import {
  ADD_VERB,
  ALARM,
  CALENDAR,
  DIARY,
  DO_REQUEST,
  EVENT,
  LIST,
  MAKE_VERB,
  PLAN,
  RECORD,
  REMINDER,
  REQUEST,
  REQUEST_ENDING,
  TASK,
  WORD_END,
} from './words';

const WRITE = `(써|적어|남겨|넣어|(기록|저장|추가|작성)해)${REQUEST_ENDING}`;
const CHANGE = `((바꿔|고쳐)${REQUEST}|바꾸[고자]$|(변경|수정|조정)${DO_REQUEST})`;
const PRONOUN = '(그거|그걸|그건|이거|방금 거|아까 거)';

export const commandSignals: CommandSignals = {
  diaryCommand: compileKorean(
    `^(?<=^)${DIARY}(에|를|에다)? (${WRITE}|쓸게|쓸래)${WORD_END}|^${DIARY}(?=[:,])`,
    `(?<=^${TIME} )${DIARY}((에|를)? (${WRITE}|쓸게|쓸래)${WORD_END}|(?=[:,]))`,
    `(이?라고 |(?<=다)고 )?${DIARY}(에|로|에다) ${WRITE}$`,
  ),
  taskCommand: compileKorean(
    `${TASK}( 목록)?( (에|로))?( 좀)? ${ADD_VERB}|^${TASK}( (추가|등록))?:|^새 ${TASK}`,
  ),
  imageCommand: compileKorean(
    `그려${REQUEST}|^그려 줘`,
    `(그림|이미지|일러스트|사진|배경 화면|로고)[을를]?( 하나| 한 장|으?로)?( 좀)? (만들어${REQUEST}|생성${DO_REQUEST})`,
  ),
  deleteCommand: compileKorean(
    `(삭제|취소|제거|캔슬)( 처리)?${DO_REQUEST}|(지워|없애|빼)${REQUEST}|(지우|없애)(고|자|기|세요|고 싶어요?)$|지울래$`,
    `(${ALARM}|${REMINDER})${GAP}((꺼|멈춰)${REQUEST}|끄기$|(해제|중지|정지|종료|비활성화)${DO_REQUEST})`,
    `(${CALENDAR}|${EVENT}|${LIST})${GAP}((비워|치워|날려)${REQUEST}|(초기화|깨끗이|깨끗하게|클리어|리셋)${DO_REQUEST})`,
    `(${RECORD}${GAP}|^${PRONOUN} )필요 없[가-힣]{1,3}$|^(${TIME} )?(\\S+\\s)?${PLAN}[이가은는]? 취소(됐어요?|됐대|야)$`,
    `(깨우|알려 주|울리)지 (마|말아 줘|않게 해${REQUEST})$|${ALARM} 그만|없던 (걸|일)로`,
  ),
  deleteWord: compileKorean(`(삭제|취소|제거|지[워우울]|없애)(?!${GAP}(지 [마말]|됐|된))`),
  completeCommand: compileKorean(
    `(완료|끝낸 걸|한 걸|끝난 걸|완료한 걸|것으)로?( (처리|표시|체크))${DO_REQUEST}`,
    `완료로?${DO_REQUEST}|완료로 ${CHANGE}|(${TASK}|${PRONOUN}|기)[을를]? 체크${DO_REQUEST}`,
    `^(${PRONOUN} )?(다 했|끝냈|끝났|완료했)[어다]요?$|^${PRONOUN} 했어요?$`,
  ),
  updateCommand: compileKorean(
    `(옮겨|미뤄|당겨|늦춰)${REQUEST}|(옮기|미루|당기|늦추)[고자]$|(연기|연장)${DO_REQUEST}(?<!연장(하기)?)`,
    `(${PLACEHOLDER}|${RECORD}|${PLAN}|${PRONOUN}|이름|제목|장소|시간|날짜|순위|중요도)${GAP}${CHANGE}`,
    `(순위|중요도)${GAP}((올려|높여|낮춰|내려|(으로|게) 해)${REQUEST}|설정${DO_REQUEST}|으로$)`,
    `(급한|중요한|긴급) (걸|거|일|것으|으)로 (해${REQUEST}|표시${DO_REQUEST}|${CHANGE})`,
    `^(아니\\S?,? )${TIME}( 으?로)?$|^(${PRONOUN} )?${PLACEHOLDER}( 으?로)?( 해${REQUEST}| 하자| 할게)`,
    `^장소[는를]? ${GAP}(으?로( 해${REQUEST})?|이?야)$|${AMOUNT}${GAP}(늘려|줄여)${REQUEST}`,
    `^(${PRONOUN} |알림[은을]? )?${LEAD} (미리 )?(알려|알림|해)`,
    `${PLAN}${GAP}${TIME}( 으?로)? (바뀌었|변경됐|미뤄졌|옮겨졌|당겨졌|연기됐)[가-힣]{1,3}$`,
    `^${PRONOUN} ${TIME} (일이야|일이었어|였어|이?야)$`,
    `^(미안|아니)\\S?,? ${TIME}( 이?야)?$|(기한|마감|날짜|시간)[은을]? ${TIME} 해${REQUEST}`,
    `^((안 )?(급해|중요해)요? )?${PRONOUN}( (안 )?(급해|중요해)요?)?$(?<!^${PRONOUN})`,
  ),
  remindCommand: compileKorean(
    `(라고|다고(?<![^나저](한테|에게)\\s${GAP})|자고|야 [한된]다고|하게|않게|도록) (${TIME} )?(나한테 |꼭 |좀 |다시 |미리 )*(알려|말해|얘기해|알림|알람|(?<=라고 )해${REQUEST})`,
    `(리마인드|상기)${DO_REQUEST}|깨워${REQUEST}|(잊지|까먹지|잊어버리지) 않(게|도록)`,
    `(${ALARM}|리마인더)${GAP}(${ADD_VERB}|${MAKE_VERB}|(울려|켜|울리게 해)${REQUEST}|필요해요?$)`,
    `(${ALARM}|리마인더)( 좀| 하나)? (해${REQUEST}|부탁)|(전에|${LEAD})${GAP}(알려|말해)${REQUEST}`,
    `^${TIME} (기상|일어나야 [가-힣]{1,3})$|기억(하게 해|나게 해|시켜)${REQUEST}`,
    `(는 (거|것|걸)[을를]?|[일날] 에)( 꼭| 좀| ${TIME})? 알려${REQUEST}|${PLAN} 리마인더$`,
    `^${AMOUNT} 타이머$`,
  ),
  notifyCommand: compileKorean(
    `알림${GAP}(${ADD_VERB}|${MAKE_VERB}|(보내|울려|띄워|켜)${REQUEST})`,
    `알림[을이]?( 좀| 하나)? (해${REQUEST}|줘|주세요|부탁|필요|받고)`,
    `(때|되면) 알려${REQUEST}`,
  ),
  tellCommand: compileKorean(
    `(?<!(${EVENT}|장소|위치|시간|내용|[는인]지)[을를]?( 좀)? )(알려|말해|얘기해)${REQUEST}`,
    `(${ALARM}|${REMINDER})$`,
  ),
  addCommand: compileKorean(
    ADD_VERB,
    `^(새 |급한 )?(${TASK}|${EVENT})( (추가|등록)( 해 줘)?[:,.\\s]|:)`,
    `^새(로운)? (${EVENT}|${TASK})$|스케줄 해${REQUEST}`,
    `${PLAN} 초대[를]? 보내${REQUEST}`,
  ),
  makeCommand: compileKorean(MAKE_VERB, `(추가|등록)하고 ${GAP}(이름|제목)|기억해${REQUEST}`),
  calendarCommand: compileKorean(CALENDAR, EVENT, `잡아${REQUEST}|잡고$`),
  foreignCommand: compileKorean(
    `(줘|줘요|줄래요?|주라|주겠니|[세셔]요|시오|바랍니다|[합읍갑봅십]시다|해라|하렴|[아어해]\\s봐|해봐|지 마라?|지 말[자아것]|줄 수 있[가-힣]+)$`,
    `(\\s|^)(틀어|켜|꺼|열어|닫아|불러|찾아|올려|내려|줄여|높여|낮춰|보내|멈춰|시켜|바꿔|돌려)(봐|라)?$`,
    `(재생|검색|주문|실행|(?<!${PLAN}${GAP})시작|정지|중지|음소거|추천|설명|계산|번역|작동|전송|설정)해?$`,
    '(조심|자제|주의|삼가|피|대비)(해야|하[자기])|[가-힣]{2}(?<!야|곤|복|울|상|운|안|답|듯|사|요|급|작)해$',
    `(게임|청소|검색|재생|주문)( 하기)?$(?<!${TIME}${GAP})|보기$(?<!${TIME}${GAP}|장 보기)`,
    `(때|때에?는|[으려하]면|[하으]니|니까)\\s${GAP}야 (해|돼|합니다|한다)요?$(?<!${TIME}${GAP})`,
    `(는 (게|것이|편이)) (\\S+\\s)?(좋|낫|나아)|조용히$|(한테|에게)${GAP}다고 (해|전해)$`,
    `(?<![나저])[은는]\\s${GAP}야 (합니다|한다)$|때는 ${GAP}야지$`,
  ),
};
