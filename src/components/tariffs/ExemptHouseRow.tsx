import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { Row } from '@/components/ui/lists/Row';
import { useHouse } from '@/hooks/households/useHouses';

export function ExemptHouseRow({ houseId, onRemove }: { houseId: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const number = useHouse(houseId).data?.address ?? '…';
  return (
    <Row
      title={t('common.house', { number })}
      trailing={
        <IconButton
          icon={X}
          variant="plain"
          label={t('billing.tariffs.removeExemption', { number })}
          onPress={onRemove}
        />
      }
    />
  );
}
