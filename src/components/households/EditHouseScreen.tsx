import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useHouse } from '@/hooks/households/useHouses';
import { useRouteId } from '@/hooks/useRouteId';

import { HouseFormScreen } from './HouseFormScreen';

export function EditHouseScreen() {
  const { t } = useTranslation();
  const query = useHouse(useRouteId());
  return (
    <QueryScreen title={t('households.houseForm.editTitle')} query={query}>
      {(house) => <HouseFormScreen house={house} />}
    </QueryScreen>
  );
}
