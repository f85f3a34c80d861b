import type { Chrono } from 'chrono-node/en';

import type { Language } from '../../records/fields';

import { REFERENCE_DATE } from './chrono/built-in-results';
import { createChrono } from './chrono/create-chrono';
import { getSurroundings, isTimePart } from './chrono/time-part';
import { EN_GRAMMAR } from './en/grammar';
import { KO_GRAMMAR } from './ko/grammar';
import { mergeTimeExpressions } from './merge-time-expressions';
import { createNormalizer, type NormalizedText } from './normalize-time-text';
import type { TimeExpression, TimePhrase } from './time-expression';
import type { TimeGrammar } from './time-grammar';

interface Extractor {
  grammar: TimeGrammar;
  normalize: (text: string) => NormalizedText;
  chrono: Chrono;
}

function createExtractor(grammar: TimeGrammar): Extractor {
  return { grammar, normalize: createNormalizer(grammar.rewrites), chrono: createChrono(grammar) };
}

const EXTRACTORS: Record<Language, Extractor> = {
  en: createExtractor(EN_GRAMMAR),
  ko: createExtractor(KO_GRAMMAR),
};

/** Finds the time phrases of `sourceText`, in order. Their spans never overlap. */
export function extractTimes(sourceText: string, language: Language): TimePhrase[] {
  const { grammar, normalize, chrono } = EXTRACTORS[language];
  const { text, toSourceIndex } = normalize(sourceText);
  const parts = chrono
    .parse(text, REFERENCE_DATE)
    .filter(isTimePart)
    .filter((part) => !part.isTentative);

  return parts.map((part, index) => {
    const { before, after } = getSurroundings(text, part.index, part.endIndex);
    const startIndex = part.index - grammar.findPreposition(before, part.text).length;
    const endIndex = part.endIndex + (grammar.suffix.exec(after)?.[0].length ?? 0);
    return {
      startIndex: toSourceIndex(Math.max(startIndex, parts[index - 1]?.endIndex ?? 0)),
      endIndex: toSourceIndex(Math.min(endIndex, parts[index + 1]?.index ?? text.length)),
      expression: part.expression,
    };
  });
}

/** Reads the answer to a question about a time, where a bare "3", "PM" or "저녁" is a time too. */
export function extractTimeAnswer(sourceText: string, language: Language): TimeExpression | null {
  const { normalize, chrono } = EXTRACTORS[language];
  const parts = chrono.parse(normalize(sourceText).text, REFERENCE_DATE).filter(isTimePart);
  if (parts.length === 0) return null;
  return parts.map((part) => part.expression).reduce(mergeTimeExpressions);
}
