import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { Spinner } from '@/components/ui/states/Spinner';
import { useTransferHouse } from '@/hooks/households/useHouses';
import type { HouseResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';

export function TransferRow({ house }: { house: HouseResponse }) {
  const { t } = useTranslation();
  const transfer = useTransferHouse(house.id);

  function confirmTransfer(): void {
    showConfirmation({
      title: t('households.transfer.title', { number: house.number }),
      message: t('households.transfer.message'),
      confirmLabel: t('households.transfer.confirm'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => transfer.mutate(),
    });
  }

  return (
    <Row
      icon={KeyRound}
      tone="danger"
      title={t('households.transfer.label')}
      meta={t('households.transfer.hint')}
      trailing={transfer.isPending ? <Spinner /> : undefined}
      onPress={transfer.isPending ? undefined : confirmTransfer}
    />
  );
}
