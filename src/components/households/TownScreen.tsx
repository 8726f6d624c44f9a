import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/QueryScreen';
import { useTown } from '@/hooks/towns/useTown';

import { TownFormScreen } from './TownFormScreen';

export function TownScreen() {
  const { t } = useTranslation();
  const query = useTown();
  return (
    <QueryScreen title={t('households.manage.town.title')} query={query}>
      {(town) => <TownFormScreen town={town} />}
    </QueryScreen>
  );
}
