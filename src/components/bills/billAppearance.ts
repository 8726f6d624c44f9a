import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Zap from 'lucide-react-native/icons/zap';

import type { Tone } from '@/constants/theme';
import type {
  BillResponse,
  BillStatus,
  PaymentStatus,
  StatementEntry,
  Utility,
} from '@/http/generated/api.schemas';
import { i18n } from '@/services/i18n';

export const UTILITY_TILES: Record<Utility, { icon: LucideIcon; tone: Tone }> = {
  water: { icon: Droplets, tone: 'info' },
  power: { icon: Zap, tone: 'warning' },
  gas: { icon: Flame, tone: 'danger' },
  waste: { icon: Trash2, tone: 'success' },
  maintenance: { icon: House, tone: 'neutral' },
  other: { icon: ReceiptText, tone: 'neutral' },
};

export const BILL_STATUS_TONES: Record<BillStatus, Tone> = {
  unpaid: 'neutral',
  overdue: 'danger',
  pending: 'info',
  paid: 'success',
  void: 'neutral',
};

export const PAYMENT_STATUS_TONES: Record<PaymentStatus, Tone> = {
  pending: 'info',
  expired: 'neutral',
  succeeded: 'success',
  failed: 'danger',
  cancelled: 'neutral',
  undone: 'neutral',
};

export function getBillName({ utility, label }: Pick<BillResponse, 'utility' | 'label'>): string {
  return label ?? i18n.t(`bills.utilities.${utility}`);
}

/** Names a payment by its `method`, or an adjustment by its `reason`. */
export function getCreditName({
  method,
  reason,
}: Pick<StatementEntry, 'method' | 'reason'>): string {
  return method
    ? i18n.t(`bills.paymentNames.${method}`)
    : i18n.t(`bills.reasons.${reason ?? 'other'}`);
}

/** Returns a signed `balance` as an unsigned amount, with the label that gives its direction. */
export function describeBalance(balance: number): { label: string; amount: number } {
  return {
    label: i18n.t(balance < 0 ? 'bills.overpayment' : 'bills.toPay'),
    amount: Math.abs(balance),
  };
}
