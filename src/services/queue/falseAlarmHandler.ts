import { getMembershipOptions } from '@/http/client';
import { createPanic, reportFalseAlarm } from '@/http/generated/api';

import { cacheActiveIncident, PANIC_CHANNEL } from './panicHandler';
import type { QueueHandler } from './types';

/** Flags a panic that was unsent when the user marked it. The panic itself is sent regardless. */
export const falseAlarmHandler: QueueHandler<'falseAlarm'> = {
  getChannel: () => PANIC_CHANNEL,

  async sendItem({ membershipId, payload: { panicClientId, panic } }) {
    const options = getMembershipOptions(membershipId);
    // The panic precedes this item in its channel, so this request only replays its incident.
    const incident = await createPanic({ clientId: panicClientId, ...panic }, options);
    await cacheActiveIncident(membershipId, await reportFalseAlarm(incident.id, options));
  },
};
