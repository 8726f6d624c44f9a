import type { ReactNode } from 'react';
import { create } from 'zustand';

/** The content of each mounted Portal by its id, in mounting order. */
export const usePortalStore = create<{ portals: Record<string, ReactNode> }>(() => ({
  portals: {},
}));

export function setPortal(id: string, content: ReactNode): void {
  usePortalStore.setState(({ portals }) => ({ portals: { ...portals, [id]: content } }));
}

export function removePortal(id: string): void {
  usePortalStore.setState(({ portals }) => ({
    portals: Object.fromEntries(Object.entries(portals).filter(([portalId]) => portalId !== id)),
  }));
}
