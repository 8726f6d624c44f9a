import type { RequestStatus } from '@/http/generated/api.schemas';
import { REQUEST } from '@/testing/serviceRequests';

import { listProgressSteps } from './timeline';

test.each<[RequestStatus[], RequestStatus[]]>([
  [['new'], ['new']],
  [
    ['new', 'waiting_resident'],
    ['new', 'in_progress'],
  ],
  [
    ['new', 'resolved'],
    ['new', 'in_progress', 'resolved'],
  ],
  [
    ['new', 'resolved', 'in_progress'],
    ['new', 'in_progress'],
  ],
  [
    ['new', 'resolved', 'closed'],
    ['new', 'in_progress', 'resolved'],
  ],
  [
    ['new', 'closed'],
    ['new', 'closed'],
  ],
  [
    ['new', 'resolved', 'in_progress', 'closed'],
    ['new', 'in_progress', 'closed'],
  ],
])('the timeline %j reaches the steps %j', (statuses, expectedSteps) => {
  const timeline = statuses.map((status) => ({ status, createdAt: REQUEST.createdAt }));

  const steps = listProgressSteps({ ...REQUEST, timeline, status: statuses.at(-1) ?? 'new' });

  expect(steps.filter((step) => step.isReached).map((step) => step.status)).toEqual(expectedSteps);
});
