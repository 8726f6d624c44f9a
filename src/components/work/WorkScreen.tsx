import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';

export function WorkScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.work')}>
      <ScrollContent>
        <EmptyState icon={Wrench} title={t('work.emptyTitle')} message={t('work.emptyMessage')} />
      </ScrollContent>
    </TabScreen>
  );
}
