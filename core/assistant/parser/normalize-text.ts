import type { Vocabulary } from './vocabulary';

const APOSTROPHE_PATTERN = /[‘’ʼ]/g;
const INVISIBLE_CHARACTER_PATTERN = /[^\S\n]|[\u200B\uE000-\uF8FF]/g;
const REGEXP_SYNTAX_PATTERN = /[\\^$.*+?()[\]{}|]/g;

const GREETING = '(?:hey|hi|hello|ok|okay|헤이|안녕)';
const WORD_BEFORE_NAME = '(?:,|thanks|thank you|morning|night|bye|고마워|안녕|잘 ?자|줘)';

function replaceWithSpaces(match: string): string {
  return ' '.repeat(match.length);
}

/** Matches the name where it addresses the assistant, and not in "lunch with Mina". */
function compileVocativePattern(assistantName: string): RegExp {
  const name = assistantName.replace(REGEXP_SYNTAX_PATTERN, '\\$&');
  const opening = `(?<=^\\s{0,9}(?:${GREETING},? )?)${name}[아야]?(?:[,!.\\s]|$)`;
  const closing = `(?<=${WORD_BEFORE_NAME} )${name}[아야]?(?=[.!?]?$)`;
  return new RegExp(`${opening}|${closing}`, 'gi');
}

/**
 * Blanks out hesitations and the assistant's name, and unifies apostrophes and spaces.
 * Every character keeps its index, so spans in the result are spans in `text`.
 */
export function normalizeText(
  text: string,
  vocabulary: Vocabulary,
  assistantName?: string,
): string {
  const normalizedText = text
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(INVISIBLE_CHARACTER_PATTERN, ' ')
    .replace(vocabulary.speech.filler, replaceWithSpaces);
  if (!assistantName) return normalizedText;
  return normalizedText.replace(compileVocativePattern(assistantName), replaceWithSpaces);
}
