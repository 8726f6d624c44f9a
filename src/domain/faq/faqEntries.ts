import type { FaqItemResponse } from '@/http/generated/api.schemas';
import type { Language } from '@/stores/usePreferencesStore';
import { normalizeSearchText } from '@/utils/search';

/** An FAQ item in one language. */
export interface FaqEntry {
  id: string;
  question: string;
  answer: string;
  hasAllTranslations: boolean;
}

/** Falls back to the other language if `item` has no translation in `language`. */
export function localizeFaqItem(item: FaqItemResponse, language: Language): FaqEntry {
  const { id, question, answer } = item;
  const fallbackLanguage = language === 'uk' ? 'en' : 'uk';
  return {
    id,
    question: question[language] ?? question[fallbackLanguage] ?? '',
    answer: answer[language] ?? answer[fallbackLanguage] ?? '',
    hasAllTranslations: !!question.uk && !!question.en,
  };
}

/** Returns the `entries` whose question and answer together contain every word of `searchText`. */
export function searchFaqEntries(entries: FaqEntry[], searchText: string): FaqEntry[] {
  if (!searchText.trim()) {
    return entries;
  }
  const words = normalizeSearchText(searchText).split(' ');
  return entries.filter(({ question, answer }) => {
    const text = normalizeSearchText(`${question} ${answer}`);
    return words.every((word) => text.includes(word));
  });
}
