import { getMembershipOptions } from '@/http/client';
import { createPassEntry } from '@/http/generated/api';
import { queryClient } from '@/http/queryClient';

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
    // Invalidates only the entry log: refetching the passes after each entry would slow the queue.
    await queryClient.invalidateQueries({ queryKey: ['passes', 'entries'] });
  },
};
