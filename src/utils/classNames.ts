import { extendTailwindMerge } from 'tailwind-merge';

/** Joins Tailwind classes; of two that conflict, the later wins. */
export const mergeClasses = extendTailwindMerge({
  // In this theme `font-bold` names a family, so it must replace `font-regular`.
  override: { classGroups: { 'font-weight': [] } },
});
