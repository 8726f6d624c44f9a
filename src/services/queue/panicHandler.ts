import { createPanic } from '@/http/generated/api';
import { invalidateResources } from '@/http/queryClient';

import type { QueueHandler } from './types';

export const panicHandler: QueueHandler<'panic'> = {
  getChannel: () => 'panic',

  async sendItem({ clientId, payload }) {
    await createPanic({ clientId, pressedAt: payload.pressedAt });
    await invalidateResources(['alarm', 'incidents', 'home']);
  },
};
