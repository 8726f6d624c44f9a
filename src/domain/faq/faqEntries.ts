import type { FaqItemResponse } from '@/http/generated/api.schemas';
import type { Language } from '@/stores/usePreferencesStore';
import { matchesSearch } from '@/utils/search';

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

/** Returns the `items` that have every word of `searchText`, in any of their languages. */
export function searchFaqItems(items: FaqItemResponse[], searchText: string): FaqItemResponse[] {
  return items.filter(({ question, answer }) =>
    matchesSearch([...Object.values(question), ...Object.values(answer)].join(' '), searchText),
  );
}
