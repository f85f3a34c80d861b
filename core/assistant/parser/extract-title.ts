import { removePlaceholders } from './mask-times';
import { applyFirstRewrite, capitalizeText, removeAffixes, removeMatches } from './patterns';
import type { FieldVocabulary, Vocabulary } from './vocabulary';

function removeTimes(maskedText: string, fields: FieldVocabulary): string {
  return removePlaceholders(removeMatches(maskedText, fields.timeConnector));
}

function removeCommand(maskedText: string, fields: FieldVocabulary): string {
  const content = removeTimes(removeMatches(maskedText, fields.titleNoise), fields);
  return removeAffixes(content, fields.titleAffix);
}

/** What remains of `maskedText` without command words, time phrases and dangling particles. */
export function extractTitle(maskedText: string, { fields }: Vocabulary): string {
  const quotedTitle = fields.quotedTitle.exec(maskedText)?.groups?.title;
  const title = quotedTitle ? removeTimes(quotedTitle, fields) : removeCommand(maskedText, fields);
  return capitalizeText(applyFirstRewrite(title, fields.titleRewrites));
}
