import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useEditableTown } from '@/hooks/towns/useTown';

import { TownFormScreen } from './TownFormScreen';

export function TownScreen() {
  const { t } = useTranslation();
  const query = useEditableTown();
  return (
    <QueryScreen title={t('households.manage.town.title')} query={query}>
      {(town) => <TownFormScreen town={town} />}
    </QueryScreen>
  );
}
