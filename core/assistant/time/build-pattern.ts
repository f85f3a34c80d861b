type PatternPart = RegExp | readonly string[] | Readonly<Record<string, unknown>>;

function toSource(part: PatternPart): string {
  if (part instanceof RegExp) return `(?:${part.source})`;
  const words: string[] = Array.isArray(part) ? [...part] : Object.keys(part);
  return `(?:${words.sort((first, second) => second.length - first.length).join('|')})`;
}

/**
 * Template tag that composes a regular expression. An embedded word list or table matches any one
 * of its words or keys, longest first.
 */
export function buildPattern(strings: TemplateStringsArray, ...parts: PatternPart[]): RegExp {
  return new RegExp(String.raw(strings, ...parts.map(toSource)));
}
