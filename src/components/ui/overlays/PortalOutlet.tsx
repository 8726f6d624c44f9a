import { View } from 'react-native';

import { usePortalStore } from '@/stores/usePortalStore';

/** Stacks the portals in mounting order, and exposes only the last one to screen readers. */
export function PortalOutlet() {
  const portals = Object.entries(usePortalStore((state) => state.portals));
  return portals.map(([id, content], index) => (
    <View
      key={id}
      aria-hidden={index < portals.length - 1}
      collapsable={false}
      pointerEvents="box-none"
      className="absolute inset-0"
    >
      {content}
    </View>
  ));
}
