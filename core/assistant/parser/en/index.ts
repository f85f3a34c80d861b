import type { Vocabulary } from '../vocabulary';
import { commandSignals } from './commands';
import { diary } from './diary';
import { fields } from './fields';
import { questionSignals } from './questions';
import { references } from './references';
import { speech } from './speech';
import { statementSignals } from './statements';

export const englishVocabulary: Vocabulary = {
  language: 'en',
  speech,
  signals: { ...commandSignals, ...questionSignals, ...statementSignals },
  fields,
  references,
  diary,
};
