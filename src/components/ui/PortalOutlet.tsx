import { Fragment } from 'react';

import { usePortalStore } from '@/stores/usePortalStore';

export function PortalOutlet() {
  const portals = usePortalStore((state) => state.portals);
  return Object.entries(portals).map(([id, content]) => <Fragment key={id}>{content}</Fragment>);
}
