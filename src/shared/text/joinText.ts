type OptionalText = string | null | undefined | false;

/** Joins the non-empty parts of a displayed line with middle dots. */
export function joinWithDots(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts of a list or an accessible name with commas. */
export function joinWithCommas(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
