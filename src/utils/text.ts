/** Joins the non-empty `parts` of a meta line: `House 12 · Today`. */
export function joinMeta(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
