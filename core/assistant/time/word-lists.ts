const SEPARATOR = /,\s*/;

/** Splits a comma-separated list, which may span several lines. */
export function splitWords(list: string): string[] {
  return list.split(SEPARATOR);
}

/** Maps each word of a comma-separated list to its position, counting from `firstValue`. */
export function numberWords(list: string, firstValue = 1): Record<string, number> {
  return Object.fromEntries(splitWords(list).map((word, index) => [word, firstValue + index]));
}
