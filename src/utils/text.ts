/** Joins the non-empty `parts` of a meta line: `House 12 · Today`. */
export function joinMeta(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Counts code points, as the server's limits do. `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
