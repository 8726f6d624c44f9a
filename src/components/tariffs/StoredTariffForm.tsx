import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useTariff } from '@/hooks/tariffs/useTariffs';

import { TariffForm } from './TariffForm';

export function StoredTariffForm({ tariffId, isEdit }: { tariffId: string; isEdit: boolean }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('billing.tariffs.one')} query={useTariff(tariffId)}>
      {(tariff) => <TariffForm tariff={tariff} isEdit={isEdit} />}
    </QueryScreen>
  );
}
