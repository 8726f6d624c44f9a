import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { PagedList } from '@/components/ui/lists/PagedList';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useSharedItems } from '@/hooks/sharing/useSharedItems';
import { useIsManager } from '@/hooks/useSession';

import { ItemCard } from './ItemCard';
import { ItemsSkeleton } from './ItemsSkeleton';

export function SharingScreen() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const items = useSharedItems();
  const createAction = {
    label: t('sharing.item.create'),
    icon: Plus,
    requiresNetwork: true,
    onPress: () => router.push('/sharing/new'),
  };

  return (
    <StackScreen title={t('sharing.title')} action={isManager && <IconButton {...createAction} />}>
      <PagedList
        query={items}
        layout="cards"
        renderItem={(item) => <ItemCard item={item} />}
        skeleton={<ItemsSkeleton />}
        header={
          <RowGroup>
            <Row
              icon={ClipboardList}
              title={t(isManager ? 'sharing.borrows.queue' : 'sharing.borrows.mine')}
              meta={t(isManager ? 'sharing.borrows.queueHint' : 'sharing.borrows.mineHint')}
              onPress={() => router.push('/borrows')}
            />
          </RowGroup>
        }
        empty={
          <EmptyState
            icon={CarFront}
            title={t('sharing.empty.title')}
            message={t('sharing.empty.message')}
            action={isManager && createAction}
          />
        }
      />
    </StackScreen>
  );
}
