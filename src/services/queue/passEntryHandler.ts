import { getMembershipOptions } from '@/http/client';
import { createPassEntry } from '@/http/generated/api';
import { invalidateResources } from '@/http/queryClient';

import type { QueueHandler } from './types';

export const passEntryHandler: QueueHandler<'passEntry'> = {
  getChannel: () => 'gate',

  async sendItem({ clientId, membershipId, payload }) {
    await createPassEntry(
      payload.passId,
      {
        clientId,
        enteredAt: payload.enteredAt,
        isOffline: true,
      },
      getMembershipOptions(membershipId),
    );
    await invalidateResources(['passEntries']);
  },
};
