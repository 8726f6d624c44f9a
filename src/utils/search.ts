/** Folds letter case, apostrophe style and whitespace. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[’ʼ‘`´]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
