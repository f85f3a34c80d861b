import { compileEnglish } from '../patterns';
import type { KeywordVocabulary } from '../vocabulary';

import { COLLECTION, DELETE_VERB, DIARY, LIST, MOVE_VERB, QUESTION_WORD, RECORD } from './words';

export const keywords: KeywordVocabulary = {
  stopWord: compileEnglish(
    // A new time too vague to use: "move the call to after lunch"
    'to (after|before|another) \\w+$',
    // Generic nouns and fields
    `(to do|to-do|shopping|grocery) ${LIST}|${RECORD}|${COLLECTION}|${DIARY}|entry|entries`,
    'items?|things?|stuff|plans?|meetings|details?|info(rmation)?|(?<!one on )ones?(?! on one)',
    "time('?s)?|date|days?|week|locations?|((high|medium|low|top)[- ])?priority|urgent|important",
    // The command
    `^(${DELETE_VERB}|${MOVE_VERB}|mark|check|tick|cross|take|turn|drop|bring|pull|read|open|find)`,
    '^(empty|clean|reset|stop|disable|dismiss|silence|scratch|strike|search|look|give)',
    '^(display|view|repeat|recite|provide|confirm|describe|summari[sz]e|recap|speak|let|run)',
    '^(trash|ditch|dump|skip|forget|disregard|kill|nuke|abort|throw away|flag|raise|lower|snooze|close)',
    'done|completed?|finish(ed)?|bought|deleted?|removed?|cancel(l?ed)?|moved|postponed',
    'rescheduled|know|hear|tell|show|say|said|make|set|put|add|write|wrote|remember|remind',
    // Function words
    `${QUESTION_WORD}|whether|if|many|much|more|most|long|often|and|or|so|like|not|no|nope|'s`,
    "i|i'(m|ve|d|ll)|me|my|mine|we|us|our|you|your|it|it's|its|them|that|that's|this|these|those",
    'an?|the|any|anything|anyone|some|something|all|every|everything|else|other|same|there|here',
    "am|is|are|was|were|be|been|do|does|did|doing|don't|have|has|had|got|get",
    "will|won't|would|can|can't|could|should|must|needs?|want(ed)?|supposed",
    'to|of|in|into|on|at|for|from|with|about|by|as|off|out|up|back|over|until|till|after|before',
    'please|actually|sorry|oops|meant|wait|instead|just|still|already|anymore|again|ever|yet',
    // Time, state and verbs too general to find a record
    'next|last|first|upcoming|current(ly)?|now|recent(ly)?|lately|ago|since|pending|due|overdue',
    'later|earlier|sooner|forward|longer|shorter|coming|planned|scheduled|booked|lined|left',
    'mention(ed)?|free|busy|available|spare|moods?|feel|felt|feeling',
    'go|going|went|gone|see|saw|happen(ed|ing|s)?|look(s|ing)?|starts?',
    '(?<=(am i|are we) )(meeting|seeing|having)|(?<=(i|we|last) )(meet|met|visit|eat|ate)',
  ),
  // Search stems words, which leaves only irregular verbs to map.
  rewrites: [
    [compileEnglish('paid'), 'pay'],
    [compileEnglish('sent'), 'send'],
    [compileEnglish('took'), 'take'],
    [compileEnglish('fed'), 'feed'],
  ],
};
