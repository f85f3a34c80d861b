import type { Intent, IntentOf } from '../intent';

import type { Clause, IntentKind } from './clause';
import { extractEvent, extractReminder, extractTask } from './extract-creation';
import { extractDiaryEntry, extractDiaryText } from './extract-diary-entry';
import { extractQuery, extractTarget } from './extract-reference';
import { extractUpdate } from './extract-update';
import { unmaskTimes } from './mask-times';
import { removeAffixes } from './patterns';

function extractCompletion(clause: Clause): IntentOf<'complete'> {
  return {
    kind: 'complete',
    target: extractTarget(clause.text, clause),
    diaryText: clause.hasSignal('completeCommand') ? null : extractDiaryText(clause),
  };
}

function extractDeletion(clause: Clause): IntentOf<'delete'> {
  return { kind: 'delete', target: extractTarget(clause.text, clause) };
}

function extractImage({ text, vocabulary, timesByPlaceholder }: Clause): IntentOf<'image'> {
  const prompt = removeAffixes(text, vocabulary.titles.imagePromptAffix);
  return { kind: 'image', prompt: unmaskTimes(prompt, timesByPlaceholder) };
}

const EXTRACTORS: Record<IntentKind, (clause: Clause) => Intent> = {
  createEvent: extractEvent,
  createReminder: extractReminder,
  createTask: extractTask,
  createDiaryEntry: extractDiaryEntry,
  update: extractUpdate,
  complete: extractCompletion,
  delete: extractDeletion,
  query: extractQuery,
  image: extractImage,
};

export function extractFields(kind: IntentKind, clause: Clause): Intent {
  return EXTRACTORS[kind](clause);
}
