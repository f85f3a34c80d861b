type OptionalText = string | false | null | undefined;

/** Joins the non-empty parts of a visible line. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts of an accessibility label. */
export function joinLabels(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
