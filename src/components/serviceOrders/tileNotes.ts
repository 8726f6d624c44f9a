import type { TFunction } from 'i18next';

import type { ColorToken } from '@/constants/theme';
import type { ServicesOverviewResponse } from '@/http/generated/api.schemas';
import type { TownCalendar } from '@/utils/dates';

interface TileNote {
  text: string;
  color?: ColorToken;
}

type TileNotes = Record<'bills' | 'requests' | 'sharing' | 'orders', TileNote>;

type CountKey =
  | 'overdue'
  | 'unpaid'
  | 'pending'
  | 'toReview'
  | 'unread'
  | 'unanswered'
  | 'new'
  | 'open'
  | 'late'
  | 'lateWork'
  | 'proposals'
  | 'toApprove';

/** Returns undefined for a zero `count`, so that `??` selects the most urgent note of a tile. */
function describeCount(
  t: TFunction,
  key: CountKey,
  count = 0,
  color?: ColorToken,
): TileNote | undefined {
  return count > 0 ? { text: t(`serviceOrders.notes.${key}`, { count }), color } : undefined;
}

function describeAvailability(t: TFunction, { sharing }: ServicesOverviewResponse): TileNote {
  const { availableCount, itemCount } = sharing;
  return {
    text:
      itemCount > 0
        ? t('serviceOrders.notes.available', { availableCount, itemCount })
        : t('serviceOrders.notes.noItems'),
  };
}

export function getHouseholdNotes(
  t: TFunction,
  calendar: TownCalendar,
  overview: ServicesOverviewResponse,
): TileNotes {
  const { bills, requests, orders } = overview;
  return {
    bills: describeCount(t, 'overdue', bills?.overdueCount, 'danger') ??
      describeCount(t, 'unpaid', bills ? bills.dueCount - bills.pendingCount : 0) ??
      describeCount(t, 'pending', bills?.pendingCount) ?? {
        text: t(bills?.dueAmount ? 'ledger.overview.earlierDebt' : 'serviceOrders.notes.paid'),
      },
    requests: describeCount(t, 'unread', requests.unreadReplyCount, 'accent') ??
      describeCount(t, 'open', requests.openCount) ?? { text: t('serviceOrders.notes.noneOpen') },
    sharing: describeAvailability(t, overview),
    orders:
      describeCount(t, 'proposals', orders.proposalCount, 'accent') ??
      (orders.nextSlotStart
        ? { text: calendar.formatDateTime(orders.nextSlotStart) }
        : (describeCount(t, 'open', orders.openCount) ?? {
            text: t('serviceOrders.notes.noneOpen'),
          })),
  };
}

export function getManagerNotes(t: TFunction, overview: ServicesOverviewResponse): TileNotes {
  const { paymentReviewCount, requests, sharing, orders } = overview;
  const noneOpen = { text: t('serviceOrders.notes.noneOpen') };
  return {
    bills: describeCount(t, 'toReview', paymentReviewCount, 'accent') ?? {
      text: t('serviceOrders.notes.billing'),
    },
    requests:
      describeCount(t, 'lateWork', requests.lateCount, 'danger') ??
      describeCount(t, 'unanswered', requests.longUnansweredCount, 'danger') ??
      describeCount(t, 'new', requests.newCount, 'accent') ??
      describeCount(t, 'open', requests.openCount) ??
      noneOpen,
    sharing:
      describeCount(t, 'late', sharing.lateCount, 'danger') ??
      describeCount(t, 'toApprove', sharing.requestedCount, 'accent') ??
      describeAvailability(t, overview),
    orders:
      describeCount(t, 'lateWork', orders.lateCount, 'danger') ??
      describeCount(t, 'new', orders.newCount, 'accent') ??
      describeCount(t, 'open', orders.openCount) ??
      noneOpen,
  };
}
