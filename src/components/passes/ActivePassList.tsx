import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/lists/PagedList';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useActivePasses } from '@/hooks/passes/usePasses';
import { useUser } from '@/hooks/useSession';

import { PassRow } from './PassRow';
import { QuickPassButtons } from './QuickPassButtons';
import { RecentGuests } from './RecentGuests';

export function ActivePassList() {
  const { t } = useTranslation();
  const isGuard = useUser().role === 'guard';
  return (
    <PagedList
      query={useActivePasses()}
      header={
        !isGuard && (
          <>
            <QuickPassButtons />
            <RowGroup>
              <Row icon={Car} title={t('cars.title')} onPress={() => router.push('/cars')} />
            </RowGroup>
          </>
        )
      }
      footer={!isGuard && <RecentGuests onCreated={({ id }) => router.push(`/passes/${id}`)} />}
      renderItem={(pass) => <PassRow pass={pass} />}
      empty={
        <EmptyState
          icon={QrCode}
          title={t('passes.empty.activeTitle')}
          message={isGuard ? t('passes.empty.guardMessage') : t('passes.empty.activeMessage')}
          action={
            !isGuard && {
              label: t('passes.form.submit'),
              icon: Plus,
              requiresNetwork: true,
              onPress: () => router.push('/passes/new'),
            }
          }
        />
      }
    />
  );
}
