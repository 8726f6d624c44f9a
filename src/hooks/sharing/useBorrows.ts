import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  getDefaultBorrowInterval,
  isBorrowTooLong,
  MAX_BORROW_HOURS,
} from '@/domain/sharing/intervals';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { createBorrow, getBorrow, listBorrows, setBorrowStatus } from '@/http/generated/api';
import type { BorrowFilter, BorrowResponse, BorrowStatus } from '@/http/generated/api.schemas';
import { createBorrowBody, setBorrowStatusBody } from '@/http/generated/validation';
import { cacheDetail, getInitialItemOptions } from '@/http/queryClient';
import { showToast } from '@/stores/useToastStore';

/** Returns the instant at which an approved `borrow` starts, and after that becomes late. */
function getBorrowExpiry(borrow: BorrowResponse): string | undefined {
  if (borrow.status !== 'approved' || borrow.isLate) {
    return undefined;
  }
  return borrow.canCancel && !borrow.awaitsReturn ? borrow.start : borrow.end;
}

export function useBorrows(filter: BorrowFilter) {
  return usePagedQuery({
    queryKey: ['sharing', 'list', 'borrows', filter],
    fetchPage: (page) => listBorrows({ ...page, filter }),
    getExpiry: getBorrowExpiry,
  });
}

export function useBorrow(borrowId: string) {
  return useScreenQuery({
    queryKey: ['sharing', 'detail', borrowId],
    queryFn: () => getBorrow(borrowId),
    listExpiries: (borrow) => [getBorrowExpiry(borrow)],
    ...getInitialItemOptions<BorrowResponse>('sharing', borrowId),
  });
}

export function useBorrowForm(itemId: string, day: string | undefined) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return useApiForm({
    schema: createBorrowBody
      .omit({ itemId: true })
      .refine((interval) => !isBorrowTooLong(interval), {
        path: ['end'],
        message: t('sharing.form.tooLong', { hours: MAX_BORROW_HOURS }),
      }),
    defaultValues: { ...getDefaultBorrowInterval(calendar, day ?? calendar.getDay()), comment: '' },
    submit: (values) => createBorrow({ ...values, itemId }),
    invalidates: ['sharing'],
    successMessage: t('sharing.form.sent'),
    onSuccess: (borrow) => {
      cacheDetail('sharing', borrow);
      router.replace(`/borrows/${borrow.id}`);
    },
  });
}

export function useSetBorrowStatus(borrowId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (status: BorrowStatus) => setBorrowStatus(borrowId, { status }),
    invalidates: ['sharing', 'home'],
    onSuccess: (borrow) => {
      cacheDetail('sharing', borrow);
      showToast(t(`sharing.statuses.${borrow.status}`));
    },
  });
}

/** A manager's change to `status`, with an optional reason for the borrower. */
export function useBorrowReasonForm(borrowId: string, status: BorrowStatus, onSuccess: () => void) {
  const { t } = useTranslation();
  return useApiForm({
    schema: setBorrowStatusBody.pick({ reason: true }),
    defaultValues: { reason: '' },
    submit: ({ reason }) => setBorrowStatus(borrowId, { status, reason }),
    invalidates: ['sharing', 'home'],
    successMessage: t(`sharing.statuses.${status}`),
    onSuccess: (borrow) => {
      cacheDetail('sharing', borrow);
      onSuccess();
    },
  });
}
