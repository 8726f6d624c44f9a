import { createPanic, reportFalseAlarm } from '@/http/generated/api';

import { cacheActiveIncident, PANIC_CHANNEL } from './panicHandler';
import type { QueueHandler } from './types';

/** Flags a panic that was unsent when the user marked it. The panic itself is sent regardless. */
export const falseAlarmHandler: QueueHandler<'falseAlarm'> = {
  getChannel: () => PANIC_CHANNEL,

  async sendItem({ payload: { panicClientId, panic } }) {
    // The panic precedes this item in its channel, so this request only replays its incident.
    const incident = await createPanic({ clientId: panicClientId, ...panic });
    await cacheActiveIncident(await reportFalseAlarm(incident.id));
  },
};
