import type { Vocabulary } from '../vocabulary';

import { additionSignals } from './additions';
import { diary } from './diary';
import { editSignals, undoCommand } from './edits';
import { fields } from './fields';
import { foreignSignals } from './foreign';
import { keywords } from './keywords';
import { questionSignals } from './questions';
import { references } from './references';
import { smallTalk } from './small-talk';
import { speech } from './speech';
import { statementSignals } from './statements';
import { titles } from './titles';

export const englishVocabulary: Vocabulary = {
  language: 'en',
  speech,
  smallTalk,
  undoCommand,
  signals: {
    ...additionSignals,
    ...editSignals,
    ...questionSignals,
    ...statementSignals,
    ...foreignSignals,
  },
  fields,
  titles,
  references,
  keywords,
  diary,
};
