import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getDefaultSlot } from '@/domain/serviceOrders/slots';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  createServiceOrder,
  getServiceOrder,
  listServiceOrders,
  setServiceOrderStatus,
} from '@/http/generated/api';
import type {
  ListServiceOrdersParams,
  ServiceOrderResponse,
  ServiceOrderStatus,
} from '@/http/generated/api.schemas';
import { createServiceOrderBody, setServiceOrderStatusBody } from '@/http/generated/validation';
import { cacheDetail, getInitialItemOptions } from '@/http/queryClient';

const FILTER_PARAMS = {
  open: { isOpen: true },
  new: { status: 'new' },
  past: { isOpen: false },
} satisfies Record<string, ListServiceOrdersParams>;

export type OrderFilter = keyof typeof FILTER_PARAMS;

export function isOrderOpen({ status }: ServiceOrderResponse): boolean {
  return status === 'new' || status === 'confirmed';
}

export function useOrders(filter: OrderFilter) {
  return usePagedQuery({
    queryKey: ['orders', 'list', filter],
    fetchPage: (page) => listServiceOrders({ ...page, ...FILTER_PARAMS[filter] }),
  });
}

export function useOrder(orderId: string) {
  return useScreenQuery({
    queryKey: ['orders', 'detail', orderId],
    queryFn: () => getServiceOrder(orderId),
    ...getInitialItemOptions<ServiceOrderResponse>('orders', orderId),
  });
}

export function useOrderForm(serviceId: string) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return useApiForm({
    schema: createServiceOrderBody.omit({ serviceId: true }),
    defaultValues: { slotStart: getDefaultSlot(calendar), comment: '' },
    submit: (values) => createServiceOrder({ ...values, serviceId }),
    invalidates: ['orders', 'serviceItems', 'home'],
    successMessage: t('serviceOrders.form.placed'),
    onSuccess: (order) => {
      cacheDetail('orders', order);
      router.replace(`/orders/${order.id}`);
    },
  });
}

export function useSetOrderStatus(orderId: string) {
  return useApiMutation({
    mutationFn: (status: ServiceOrderStatus) => setServiceOrderStatus(orderId, { status }),
    invalidates: ['orders', 'home'],
    onSuccess: (order) => cacheDetail('orders', order),
  });
}

/** A manager's cancellation, with an optional reason for the household. */
export function useCancelOrderForm(orderId: string, onSuccess: () => void) {
  return useApiForm({
    schema: setServiceOrderStatusBody.pick({ reason: true }),
    defaultValues: { reason: '' },
    submit: ({ reason }) => setServiceOrderStatus(orderId, { status: 'cancelled', reason }),
    invalidates: ['orders', 'home'],
    onSuccess: (order) => {
      cacheDetail('orders', order);
      onSuccess();
    },
  });
}
