import type { ReactNode } from 'react';

import { useAppVersionStore } from '@/stores/useAppVersionStore';

import { UpdateScreen } from './UpdateScreen';

const EXEMPT_ROUTE_PREFIXES = ['(stack)/incidents/'];

/** Replaces a route's screen while this app is older than the server's MINIMUM_APP_VERSION. */
export function UpdateGate({ routeName, children }: { routeName: string; children: ReactNode }) {
  const isUpdateRequired = useAppVersionStore((state) => state.isUpdateRequired);
  const isExempt = EXEMPT_ROUTE_PREFIXES.some((prefix) => routeName.startsWith(prefix));
  return isUpdateRequired && !isExempt ? <UpdateScreen /> : children;
}
