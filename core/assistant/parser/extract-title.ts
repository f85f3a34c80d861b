import { removePlaceholders } from './mask-times';
import { applyFirstRewrite, capitalizeText, removeAffixes, removeMatches } from './patterns';
import type { TitleVocabulary, Vocabulary } from './vocabulary';

function removeTimes(maskedText: string, titles: TitleVocabulary): string {
  return removePlaceholders(removeMatches(maskedText, titles.timeConnector));
}

function removeCommand(maskedText: string, titles: TitleVocabulary): string {
  return removeAffixes(removeTimes(removeMatches(maskedText, titles.noise), titles), titles.affix);
}

/** What remains of `maskedText` without command words, time phrases and dangling particles. */
export function extractTitle(maskedText: string, { titles }: Vocabulary): string {
  const quotedTitle = titles.quotedTitle.exec(maskedText)?.groups?.title;
  const title = quotedTitle ? removeTimes(quotedTitle, titles) : removeCommand(maskedText, titles);
  return capitalizeText(applyFirstRewrite(title, titles.rewrites));
}
