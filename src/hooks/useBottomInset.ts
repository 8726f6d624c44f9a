import { createContext, use } from 'react';

/** The space that scrolling content leaves at its end, for the tab bar or the home indicator. */
export const BottomInsetContext = createContext(0);

export function useBottomInset(): number {
  return use(BottomInsetContext);
}
