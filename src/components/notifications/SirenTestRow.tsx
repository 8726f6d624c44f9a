import { router } from 'expo-router';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';

export function SirenTestRow() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon={Volume2}
        title={t('notifications.sirenTest.title')}
        meta={t('notifications.sirenTest.hint')}
        metaLines={3}
        onPress={() => router.push('/siren-test')}
      />
    </RowGroup>
  );
}
