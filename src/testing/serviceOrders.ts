import type { ServiceItemResponse, ServiceOrderResponse } from '@/http/generated/api.schemas';

export const SERVICE: ServiceItemResponse = {
  id: 'service-1',
  category: 'Garden',
  name: 'Lawn mowing',
  icon: 'lawn',
  price: 18_000,
  unit: 'per hour',
  active: true,
};

export const ORDER: ServiceOrderResponse = {
  id: 'order-1',
  serviceId: SERVICE.id,
  serviceName: SERVICE.name,
  serviceIcon: SERVICE.icon,
  price: SERVICE.price,
  unit: SERVICE.unit,
  quantity: 1,
  total: SERVICE.price,
  proposedTotal: null,
  isPaidOnSpot: false,
  billId: null,
  assigneeId: null,
  assigneeName: null,
  dueAt: '2027-05-11T11:00:00Z',
  houseId: 'house-12',
  houseNumber: '12',
  userId: 'owner',
  userName: 'Olena Koval',
  userPhone: null,
  slotStart: '2027-05-11T07:00:00Z',
  comment: '',
  status: 'new',
  reason: null,
  createdAt: '2027-05-10T07:00:00Z',
};
