import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Returns the trimmed `inputText` once typing pauses. Clearing the input takes effect at once. */
export function useSearchTerm(inputText: string, delayMs = DEBOUNCE_DELAY_MS): string {
  const typedTerm = inputText.trim();
  const [appliedTerm, setAppliedTerm] = useState(typedTerm);
  if (appliedTerm && !typedTerm) {
    setAppliedTerm('');
  }

  useEffect(() => {
    const debounceTimer = setTimeout(setAppliedTerm, delayMs, typedTerm);
    return () => clearTimeout(debounceTimer);
  }, [typedTerm, delayMs]);

  return appliedTerm;
}
