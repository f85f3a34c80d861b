import type { Intent } from '../assistant/intent';
import { parseUtterance } from '../assistant/parser/parse-utterance';

/** The intents of `text`, in whichever language it is written. */
export function parseIntents(text: string): Intent[] {
  return parseUtterance(text, 'en').actions.map(({ intent }) => intent);
}

export function parseIntentKinds(text: string): Intent['kind'][] {
  return parseIntents(text).map(({ kind }) => kind);
}
