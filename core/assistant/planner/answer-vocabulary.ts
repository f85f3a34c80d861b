import { splitWords } from '../../records/search-tokens';

// Answers are short, so one table serves both languages and either is understood in any setting.
function buildWordSet(english: string, korean: string): Set<string> {
  return new Set(splitWords(`${english} ${korean}`));
}

export const YES_WORDS = buildWordSet(
  'yes yeah yep yup sure ok okay right correct confirm ahead',
  '네 넵 예 응 그래 그래요 좋아 좋아요 맞아 맞아요 그렇게 확인',
);

/** These confirm only a deletion. */
export const DELETE_WORDS = buildWordSet(
  'delete remove',
  '삭제 삭제해 삭제해줘 삭제해주세요 지워 지워줘 지워주세요',
);

export const NO_WORDS = buildWordSet('no nope', '아니 아니요 아니오 아뇨 아니야 아냐');

/** Alone, these drop the question. With a "yes" or a record's name, they ask for a deletion. */
export const CANCEL_WORDS = buildWordSet('cancel', '취소 취소해 취소해줘 취소해주세요 취소할게');

export const DISMISS_WORDS = buildWordSet(
  "not don't never mind nevermind forget stop keep leave skip neither none undo scratch",
  '됐어 됐어요 그만 괜찮아 괜찮아요 놔둬 하지 지우지 삭제하지 취소하지 하지마 마 마세요',
);

export const ALL_WORDS = buildWordSet('all both', '둘 둘다 다 전부 모두');

/** Indexed by option. */
export const ORDINAL_WORDS = [
  buildWordSet('first former earlier sooner', '첫 첫째 첫번째 처음 앞 앞에 앞의'),
  buildWordSet('second latter', '두 둘째 두번째'),
  buildWordSet('third', '세 셋째 세번째'),
  buildWordSet('fourth', '넷째 네번째'),
  buildWordSet('fifth', '다섯 다섯째 다섯번째'),
];

export const LAST_WORDS = buildWordSet('last later', '마지막 뒤 뒤에 뒤의');

/** Words that may surround an answer without changing it. */
export const FILLER_WORDS = buildWordSet(
  `um uh oh well actually just maybe please thanks thank you i mean meant think let's do go make say
  how about with works is would be fine good the a one it that them of at on in for to then`,
  '음 어 아 그냥 그럼 그 그거 거 것 걸로 거요 거야 번째 요 이요 야 이야 로 으로 에 해 해줘 해주세요 줘 주세요 하자 할게 할게요 할래 잡아 잡아줘 알려 알려줘 부탁해 부탁해요',
);
