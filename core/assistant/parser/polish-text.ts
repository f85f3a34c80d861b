import type { Language } from '../../records/fields';

import { getVocabulary } from './get-vocabulary';
import { normalizeText } from './normalize-text';
import { capitalizeText, collapseWhitespace } from './patterns';
import type { DiaryVocabulary } from './vocabulary';

const LINE_BREAK_PATTERN = /\n+/;
const SENTENCE_END_PATTERN = /(?<=[.!?])(?<!\b(?:[ap]\.m|e\.g|i\.e|etc|vs|Mrs?|Ms|Dr)\.|\.\.) /;
const UNCLOSED_SENTENCE_PATTERN = /([\p{L}\p{N}]),?$/u;
const STRAY_PUNCTUATION_PATTERN = /^[,.:; ]+| (?=[,.!?](?: |$))|,(?=[,.])/g;
const MIN_PARAGRAPH_SENTENCE_COUNT = 2;
const MAX_PARAGRAPH_SENTENCE_COUNT = 5;

function cleanLine(line: string, { cleanups, properNoun }: DiaryVocabulary): string {
  const cleanedLine = cleanups.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    collapseWhitespace(line),
  );
  const spacedLine = collapseWhitespace(cleanedLine).replace(STRAY_PUNCTUATION_PATTERN, '');
  return properNoun ? spacedLine.replace(properNoun, capitalizeText) : spacedLine;
}

/** Sentence breaks are inferred only when the speaker's own punctuation marks none. */
function splitSentences(line: string, { sentenceBoundary }: DiaryVocabulary): string[] {
  const boundary = SENTENCE_END_PATTERN.test(line) ? SENTENCE_END_PATTERN : sentenceBoundary;
  return line.split(boundary).filter((sentence) => sentence !== '');
}

function groupParagraphs(sentences: string[], { paragraphOpener }: DiaryVocabulary): string[][] {
  const paragraphs: string[][] = [];
  for (const sentence of sentences) {
    const paragraph = paragraphs.at(-1);
    const maxSentenceCount = paragraphOpener.test(sentence)
      ? MIN_PARAGRAPH_SENTENCE_COUNT
      : MAX_PARAGRAPH_SENTENCE_COUNT;
    if (paragraph && paragraph.length < maxSentenceCount) paragraph.push(sentence);
    else paragraphs.push([sentence]);
  }
  return paragraphs;
}

function punctuateSentence(sentence: string): string {
  return capitalizeText(sentence).replace(UNCLOSED_SENTENCE_PATTERN, '$1.');
}

/** Removes fillers and stutters, and adds capitals, punctuation and paragraphs. It adds no word. */
export function polishText(text: string, language: Language): string {
  const vocabulary = getVocabulary(text, language);
  const { diary } = vocabulary;
  return normalizeText(text, vocabulary)
    .split(LINE_BREAK_PATTERN)
    .flatMap((line) => groupParagraphs(splitSentences(cleanLine(line, diary), diary), diary))
    .map((sentences) => sentences.map(punctuateSentence).join(' '))
    .join('\n\n');
}
