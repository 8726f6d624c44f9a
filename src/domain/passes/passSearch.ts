import type { PassResponse } from '@/http/generated/api.schemas';
import { normalizeSearchText } from '@/utils/search';

const CYRILLIC_HOMOGLYPHS = 'АВЕІКМНОРСТХУ';
const LATIN_HOMOGLYPHS = 'ABEIKMHOPCTXY';
const HOMOGLYPH_PATTERN = new RegExp(`[${CYRILLIC_HOMOGLYPHS}]`, 'g');

interface SearchRecord {
  pass: PassResponse;
  /** The guest's name and the house's address, whose words match in any order. */
  phrase: string;
  houseNumber: string;
  plate: string;
}

export interface PassIndex {
  records: SearchRecord[];
  passesByToken: Map<string, PassResponse>;
}

/** Folds letter case, alphabet and separators in a code, plate or house number. Keeps `/`. */
function normalizeIdentifier(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s.–—-]/g, '')
    .replace(HOMOGLYPH_PATTERN, (letter) =>
      LATIN_HOMOGLYPHS.charAt(CYRILLIC_HOMOGLYPHS.indexOf(letter)),
    );
}

/** Returns the six digits in `text`, or undefined if it is not a whole pass code. */
export function parsePassCode(text: string): string | undefined {
  return /^\d{6}$/.exec(normalizeIdentifier(text))?.[0];
}

/** Normalizes each pass once, so that a keystroke only compares strings. */
export function buildPassIndex(passes: PassResponse[]): PassIndex {
  return {
    records: passes.map((pass) => ({
      pass,
      phrase: normalizeSearchText(`${pass.guestName} ${pass.houseNumber}`),
      houseNumber: normalizeIdentifier(pass.houseNumber.replace(/, .*/, '')),
      plate: normalizeIdentifier(pass.plate ?? ''),
    })),
    passesByToken: new Map(passes.map((pass) => [pass.token, pass])),
  };
}

/** Returns the passes that match `text`, those with exactly that code or house number first. */
export function searchPasses(index: PassIndex, text: string): PassResponse[] {
  const identifier = normalizeIdentifier(text);
  if (!identifier) {
    return [];
  }
  const words = normalizeSearchText(text)
    .split(/[ ,]+/)
    // A number matches only at the start of a word, so that `2` does not find house 12.
    .map((word) => word.replace(/^(?=\d)/, ' '));
  const exactMatches: PassResponse[] = [];
  const partialMatches: PassResponse[] = [];
  for (const { pass, phrase, houseNumber, plate } of index.records) {
    if (pass.code === identifier || houseNumber === identifier) {
      exactMatches.push(pass);
    } else if (
      pass.code.startsWith(identifier) ||
      houseNumber.startsWith(identifier) ||
      plate.includes(identifier) ||
      words.every((word) => phrase.includes(word))
    ) {
      partialMatches.push(pass);
    }
  }
  return exactMatches.concat(partialMatches);
}
