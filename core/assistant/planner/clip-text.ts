import { MAX_TITLE_LENGTH } from '../../limits';

const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** Trims `text` and cuts it to `maxLength` UTF-16 units without splitting a character. */
export function clipText(
  text: string | null | undefined,
  maxLength: number = MAX_TITLE_LENGTH,
): string {
  return (text ?? '')
    .trim()
    .slice(0, maxLength)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, '')
    .trimEnd();
}
