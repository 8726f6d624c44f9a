import ArrowRight from 'lucide-react-native/icons/arrow-right';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';

import type {
  BalanceHolder,
  HouseDetailResponse,
  HouseTransfer,
  InviteCreate,
} from '@/http/generated/api.schemas';
import { i18n } from '@/services/i18n';
import { requestChoice } from '@/stores/useDialogStore';
import { formatMoney } from '@/utils/money';

export type HouseholdChoice = Pick<InviteCreate, 'isSameHousehold' | 'balanceHolder'>;

/** Asks who keeps a balance other than zero. Returns undefined if the question is dismissed. */
export async function requestBalanceHolder({
  balance,
}: Partial<HouseDetailResponse>): Promise<HouseTransfer | undefined> {
  if (!balance) {
    return {};
  }
  const title = i18n.t(balance > 0 ? 'households.sale.debtTitle' : 'households.sale.creditTitle', {
    amount: formatMoney(Math.abs(balance)),
  });
  const balanceHolder = await requestChoice<BalanceHolder>(title, [
    {
      label: i18n.t('households.sale.seller'),
      icon: UserRound,
      value: 'seller',
      requiresNetwork: true,
    },
    {
      label: i18n.t('households.sale.buyer'),
      icon: ArrowRight,
      value: 'buyer',
      requiresNetwork: true,
    },
  ]);
  return balanceHolder && { balanceHolder };
}

/** Asks who is invited to a vacated `house`. Returns undefined if a question is dismissed. */
export async function requestHouseholdChoice(
  house?: Partial<HouseDetailResponse>,
): Promise<HouseholdChoice | undefined> {
  if (!house?.isVacated) {
    return {};
  }
  const isSameHousehold = await requestChoice(i18n.t('households.sale.householdTitle'), [
    { label: i18n.t('households.sale.sameHousehold'), icon: House, value: true },
    { label: i18n.t('households.sale.newHousehold'), icon: KeyRound, value: false },
  ]);
  if (isSameHousehold === undefined) {
    return undefined;
  }
  const transfer = isSameHousehold ? {} : await requestBalanceHolder(house);
  return transfer && { isSameHousehold, ...transfer };
}
