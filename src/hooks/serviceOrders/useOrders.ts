import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MAX_PAGE_SIZE } from '@/constants/limits';
import { describePrice } from '@/domain/serviceOrders/prices';
import { getDefaultSlot } from '@/domain/serviceOrders/slots';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { hasErrorCode } from '@/http/errors';
import {
  acceptOrderTotal,
  assignServiceOrder,
  createServiceOrder,
  getServiceItem,
  getServiceOrder,
  listServiceOrders,
  proposeOrderTotal,
  setServiceOrderStatus,
} from '@/http/generated/api';
import type {
  ListServiceOrdersParams,
  ServiceItemResponse,
  ServiceOrderResponse,
  ServiceOrderStatus,
} from '@/http/generated/api.schemas';
import {
  createServiceOrderBody,
  proposeOrderTotalBody,
  setServiceOrderStatusBody,
} from '@/http/generated/validation';
import { cacheDetail, getInitialItemOptions } from '@/http/queryClient';
import { showErrorToast } from '@/services/i18n';
import { showConfirmation } from '@/stores/useDialogStore';

const FILTER_PARAMS = {
  open: { isOpen: true },
  new: { status: 'new' },
  past: { isOpen: false },
  assigned: { isOpen: true, limit: MAX_PAGE_SIZE },
} satisfies Record<string, ListServiceOrdersParams>;

export type OrderFilter = keyof typeof FILTER_PARAMS;

export function isOrderOpen({ status }: ServiceOrderResponse): boolean {
  return status === 'new' || status === 'confirmed';
}

export function useOrders(filter: OrderFilter) {
  return usePagedQuery({
    queryKey: ['orders', 'list', filter],
    fetchPage: (page) => listServiceOrders({ ...page, ...FILTER_PARAMS[filter] }),
    isPersisted: filter === 'assigned',
  });
}

export function useOrder(orderId: string) {
  return useScreenQuery({
    queryKey: ['orders', 'detail', orderId],
    queryFn: () => getServiceOrder(orderId),
    ...getInitialItemOptions<ServiceOrderResponse>('orders', orderId),
  });
}

/** Orders at `expectedPrice`, the price on screen, and asks if the catalogue has another by then. */
export function useOrderForm({ id: serviceId, price }: ServiceItemResponse) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const form = useApiForm({
    schema: createServiceOrderBody.omit({ serviceId: true }),
    defaultValues: {
      slotStart: getDefaultSlot(calendar),
      quantity: 1,
      comment: '',
      expectedPrice: price,
    },
    submit: (values) => createServiceOrder({ ...values, serviceId }),
    invalidates: ['orders', 'serviceItems', 'home'],
    successMessage: t('serviceOrders.form.placed'),
    onSuccess: (order) => {
      cacheDetail('orders', order);
      router.replace(`/orders/${order.id}`);
    },
    handleError: (error) => {
      const isPriceChange = hasErrorCode(error, 'price_changed');
      if (isPriceChange) {
        getServiceItem(serviceId).then((item) => confirmNewPrice(item.price), showErrorToast);
      }
      return isPriceChange;
    },
  });

  function confirmNewPrice(newPrice: number | null): void {
    const [before, after] = [form.getValues('expectedPrice'), newPrice].map((kopecks) =>
      describePrice(t, kopecks),
    );
    form.setValue('expectedPrice', newPrice);
    showConfirmation({
      title: t('serviceOrders.priceChange.title'),
      message: t('serviceOrders.priceChange.message', { before, after }),
      confirmLabel: t('serviceOrders.priceChange.confirm'),
      requiresNetwork: true,
      onConfirm: form.submitForm,
    });
  }

  return form;
}

function useOrderMutation<Value>(mutationFn: (value: Value) => Promise<ServiceOrderResponse>) {
  return useApiMutation({
    mutationFn,
    invalidates: ['orders', 'home', 'audit'],
    onSuccess: (order) => cacheDetail('orders', order),
  });
}

export function useSetOrderStatus(orderId: string) {
  return useOrderMutation((status: ServiceOrderStatus) =>
    setServiceOrderStatus(orderId, { status }),
  );
}

export function useCompleteOrder(orderId: string) {
  return useOrderMutation((payment: { isPaidOnSpot: boolean }) =>
    setServiceOrderStatus(orderId, { status: 'done', ...payment }),
  );
}

export function useAssignOrder(orderId: string) {
  return useOrderMutation((assigneeId: string | null) =>
    assignServiceOrder(orderId, { assigneeId }),
  );
}

export function useAcceptOrderTotal(orderId: string) {
  return useOrderMutation((total: number) => acceptOrderTotal(orderId, { total }));
}

export function useProposalForm(order: ServiceOrderResponse, onSuccess: () => void) {
  return useApiForm({
    schema: proposeOrderTotalBody,
    defaultValues: { total: order.proposedTotal ?? order.total },
    submit: (values) => proposeOrderTotal(order.id, proposeOrderTotalBody.parse(values)),
    invalidates: ['orders', 'home'],
    onSuccess,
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
