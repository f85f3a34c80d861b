/** Returns null for invalid JSON, because a `SyntaxError` would carry part of `text` into the logs. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
