import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** Returns the trimmed `inputText` once typing pauses. Clearing the input takes effect at once. */
export function useSearchTerm(inputText: string): string {
  const typedTerm = inputText.trim();
  const [appliedTerm, setAppliedTerm] = useState(typedTerm);
  if (appliedTerm && !typedTerm) {
    setAppliedTerm('');
  }

  useEffect(() => {
    const pauseTimer = setTimeout(setAppliedTerm, TYPING_PAUSE_MS, typedTerm);
    return () => clearTimeout(pauseTimer);
  }, [typedTerm]);

  return appliedTerm;
}
