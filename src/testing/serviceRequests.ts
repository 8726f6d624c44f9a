import type { MessageResponse, RequestDetailResponse } from '@/http/generated/api.schemas';

export const REQUEST: RequestDetailResponse = {
  id: 'request-1',
  number: 148,
  houseId: 'house-12',
  houseNumber: '12',
  userId: 'owner',
  userName: 'Olena Koval',
  category: 'electrical',
  title: 'Street light is out',
  description: 'Street light is out',
  status: 'new',
  assigneeId: null,
  assigneeName: null,
  unreadCount: 0,
  isLongUnanswered: false,
  closesAt: null,
  createdAt: '2027-05-10T07:00:00Z',
  updatedAt: '2027-05-10T07:00:00Z',
  attachments: [],
  timeline: [{ status: 'new', createdAt: '2027-05-10T07:00:00Z' }],
  allowedStatuses: ['closed'],
};

export const MESSAGE: MessageResponse = {
  id: 'message-1',
  clientId: 'client-1',
  requestId: REQUEST.id,
  authorId: 'manager',
  authorName: 'Iryna',
  authorRole: 'manager',
  text: 'The electrician comes at 15:00.',
  attachments: [],
  createdAt: '2027-05-10T08:00:00Z',
};
