import { removePlaceholders } from './mask-times';
import { applyFirstRewrite, capitalizeText, removeAffixes, removeMatches } from './patterns';
import type { Vocabulary } from './vocabulary';

/** What remains of `maskedText` without command words, time phrases and dangling particles. */
export function extractTitle(maskedText: string, { fields }: Vocabulary): string {
  const explicitTitle = fields.explicitTitle.exec(maskedText)?.groups?.title;
  const content = removePlaceholders(removeMatches(explicitTitle ?? maskedText, fields.titleNoise));
  const title = removeAffixes(content, fields.titleAffix);
  return capitalizeText(applyFirstRewrite(title, fields.titleRewrites));
}
