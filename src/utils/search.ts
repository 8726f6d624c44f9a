/** True if `text` has every word of `searchText`, however either is punctuated: `wifi`, `Wi-Fi`. */
export function matchesSearch(text: string, searchText: string): boolean {
  const removePunctuation = (value: string) =>
    normalizeSearchText(value).replace(/[-‐‑–—'".,:;!?()/«»“”]/g, '');
  const searchableText = removePunctuation(text);
  return removePunctuation(searchText)
    .split(' ')
    .every((word) => searchableText.includes(word));
}

/** Folds letter case, apostrophe style and whitespace. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[’ʼ‘`´]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
