import { useEffect, useRef, useState } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';

const BUFFERING_TIMEOUT_MS = 3000;
const STALL_TIMEOUT_MS = 15_000;

/**
 * Derives the status from the playback position, because expo-video can report `loading` for ever
 * and reports nothing for a frozen stream. Remount the caller to start again.
 */
export function usePlayback() {
  const [status, setStatus] = useState<'connecting' | 'live' | 'failed'>('connecting');
  const [advanceCount, setAdvanceCount] = useState(0);
  const positionRef = useRef<number>(undefined);
  const hasFailed = status === 'failed';
  const isAppActive = useIsAppActive();

  useEffect(() => {
    // The player pauses in the background, and timers that expire there fire on resume.
    if (hasFailed || !isAppActive) {
      return undefined;
    }
    const bufferingTimer = setTimeout(() => setStatus('connecting'), BUFFERING_TIMEOUT_MS);
    const stallTimer = setTimeout(() => setStatus('failed'), STALL_TIMEOUT_MS);
    return () => {
      clearTimeout(bufferingTimer);
      clearTimeout(stallTimer);
    };
  }, [advanceCount, hasFailed, isAppActive]);

  function handleProgress(position: number): void {
    // A sliding live window can move the position backwards, so any change counts.
    if (positionRef.current !== undefined && position !== positionRef.current) {
      setStatus('live');
      setAdvanceCount((count) => count + 1);
    }
    positionRef.current = position;
  }

  return { status, handleProgress, handleError: () => setStatus('failed') };
}
