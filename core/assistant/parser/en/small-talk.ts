import { compileEnglish } from '../patterns';
import type { Vocabulary } from '../vocabulary';

const ACKNOWLEDGEMENT = '^((ok|okay|great|perfect|cool|lovely|many|thanks),? )?';
const THANKS = '(thanks|thank you|thx|cheers)';
const GREETING = '(hey|hi|hiya|hello|yo|howdy|(good )?morning|good (afternoon|evening))';

const NAME_PATTERN = compileEnglish(
  "^(what('?s| is)|tell me|say) (your|my) name$",
  '^(who are you|what are you( called)?|what (do|should) i call you|introduce yourself)$',
);
const HELP_PATTERN = compileEnglish(
  '^what (else )?(can|do) you (do|help( me)? with)$',
  '^(help( me)?|what can i (say|ask)( you)?|how can you help( me)?|how does this work)$',
);
const THANKS_PATTERN = compileEnglish(
  `${ACKNOWLEDGEMENT}${THANKS}( (so|very) much| a lot| again)?(,? that's all)?$`,
  '^(thanks|thank you) for (that|your help|the help)$|^(i )?appreciate it$',
);
const FAREWELL_PATTERN = compileEnglish(
  `${ACKNOWLEDGEMENT}((good ?)?(bye|night)|that's all)( bye| for now)?$`,
  `${ACKNOWLEDGEMENT}(see you|talk to you|talk)( later| soon| tomorrow)?$`,
);
const GREETING_PATTERN = compileEnglish(
  `^${GREETING}(,? (there|again|doran))?$`,
  "^(how are you( doing)?( today)?|how's it going|what'?s up)$",
);

export const smallTalk: Vocabulary['smallTalk'] = [
  ['name', NAME_PATTERN],
  ['help', HELP_PATTERN],
  ['thanks', THANKS_PATTERN],
  ['acknowledgement', compileEnglish('^(ok(ay)?|great|perfect|cool|got it|sounds good)$')],
  ['farewell', FAREWELL_PATTERN],
  ['greeting', GREETING_PATTERN],
];
