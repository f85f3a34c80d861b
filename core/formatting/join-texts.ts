/** Joins the texts that are not blank with single spaces. */
export function joinTexts(...texts: string[]): string {
  return texts
    .map((text) => text.trim())
    .filter(Boolean)
    .join(' ');
}
