import { getPassState, type PassState } from '@/domain/passes/passValidity';
import { useCalendar } from '@/hooks/useCalendar';
import { useServerNow } from '@/hooks/useServerNow';
import type { PassResponse } from '@/http/generated/api.schemas';

/** The state of `pass` by the server's clock and the town's timezone, checked every `intervalMs`. */
export function usePassState(pass: PassResponse, intervalMs?: number): PassState {
  return getPassState(pass, useServerNow(intervalMs), useCalendar());
}
