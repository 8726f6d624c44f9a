import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePortalStore } from '@/stores/usePortalStore';

import { DialogSheet } from './DialogSheet';
import { PortalOutlet } from './PortalOutlet';
import { ToastHost } from './ToastHost';

/** Stacks sheets, dialogs and toasts above `children`. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const isCovered = usePortalStore((state) => Object.keys(state.portals).length > 0);
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
        {children}
      </View>
      <PortalOutlet />
      <DialogSheet />
      <ToastHost />
    </>
  );
}
