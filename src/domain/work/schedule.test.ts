import { ORDER } from '@/testing/serviceOrders';
import { REQUEST } from '@/testing/serviceRequests';

import { buildSchedule } from './schedule';

const NOW = Date.parse('2027-05-10T09:00:00Z');

test('late work is first, paused work last, and the rest in order of time', () => {
  const requests = [
    { ...REQUEST, id: 'paused', dueAt: '2027-05-09T07:00:00Z', pausedAt: '2027-05-08T07:00:00Z' },
    { ...REQUEST, id: 'later', dueAt: '2027-05-13T07:00:00Z' },
    { ...REQUEST, id: 'late', dueAt: '2027-05-10T07:00:00Z' },
  ];

  const schedule = buildSchedule(requests, [ORDER], NOW);

  expect(schedule.map(({ id }) => id)).toEqual(['late', ORDER.id, 'later', 'paused']);
});
