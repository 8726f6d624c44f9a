import type { Tone } from '@/constants/theme';
import { formatRate } from '@/domain/bills/arithmetic';
import type { TariffResponse, TariffStatus } from '@/http/generated/api.schemas';
import { i18n } from '@/services/i18n';

export const TARIFF_STATUS_TONES: Record<TariffStatus, Tone> = {
  upcoming: 'info',
  current: 'success',
  superseded: 'neutral',
};

/** `4,32 ₴ per kWh` */
export function describeRate(
  { utility, basis }: Pick<TariffResponse, 'utility' | 'basis'>,
  rate: string,
): string {
  if (Number(rate) === 0) {
    return i18n.t('billing.tariffs.free');
  }
  const unit = i18n.t(`billing.units.${utility === 'power' ? 'kwh' : 'm3'}`);
  return i18n.t(`billing.tariffs.rates.${basis}`, { rate: formatRate(rate), unit });
}
