import { normalizeSearchText } from '@/utils/search';

// The Latin letter O also stands for the digit 0, which a guard cannot tell from it on a plate.
const HOMOGLYPHS = 'АВЕІКМНОРСТХУO';
const REPLACEMENTS = 'ABEIKMH0PCTXY0';
const HOMOGLYPH_PATTERN = new RegExp(`[${HOMOGLYPHS}]`, 'g');

/** A pass, a car, a visitor or a house. */
export interface Searchable {
  /** The number, followed by a comma and the street if there is one. */
  houseNumber: string | null;
  guestName?: string;
  plate?: string | null;
  code?: string;
}

export type SearchIndex<Item> = {
  item: Item;
  /** The guest's name and the house's address. */
  words: string;
  houseNumber: string;
  plate: string;
}[];

/** Folds letter case, alphabet and separators in a code, plate or house number. Keeps `/`. */
function normalizeIdentifier(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s.–—-]/g, '')
    .replace(HOMOGLYPH_PATTERN, (letter) => REPLACEMENTS.charAt(HOMOGLYPHS.indexOf(letter)));
}

/** Returns the six digits in `text`, or undefined if it is not a whole pass code. */
export function parsePassCode(text: string): string | undefined {
  return /^\d{6}$/.exec(text.replace(/[\s.–—-]/g, ''))?.[0];
}

/** Normalizes each item once, so that a keystroke only compares strings. */
export function buildSearchIndex<Item extends Searchable>(items: Item[]): SearchIndex<Item> {
  return items.map((item) => {
    const [number = '', street] = (item.houseNumber ?? '').split(', ');
    return {
      item,
      words: normalizeSearchText(`${item.guestName ?? ''} ${street ? item.houseNumber : ''}`),
      houseNumber: normalizeIdentifier(number),
      plate: normalizeIdentifier(item.plate ?? ''),
    };
  });
}

/** Returns the items that match `text`, those with exactly that code or house number first. */
export function searchIndex<Item extends Searchable>(
  index: SearchIndex<Item>,
  text: string,
): Item[] {
  const identifier = normalizeIdentifier(text);
  if (!identifier) {
    return [];
  }
  const typedWords = normalizeSearchText(text).split(' ');
  const exactMatches: Item[] = [];
  const partialMatches: Item[] = [];
  for (const { item, words, houseNumber, plate } of index) {
    if (item.code === identifier || houseNumber === identifier) {
      exactMatches.push(item);
    } else if (
      item.code?.startsWith(identifier) ||
      houseNumber.startsWith(identifier) ||
      plate.includes(identifier) ||
      typedWords.every((word) => words.includes(word))
    ) {
      partialMatches.push(item);
    }
  }
  return exactMatches.concat(partialMatches);
}
