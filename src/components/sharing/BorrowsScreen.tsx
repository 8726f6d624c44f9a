import { router, useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipBar } from '@/components/ui/actions/ChipBar';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useBorrows } from '@/hooks/sharing/useBorrows';
import { useIsManager } from '@/hooks/useSession';
import type { BorrowFilter } from '@/http/generated/api.schemas';

import { BorrowCard } from './BorrowCard';
import { ItemsSkeleton } from './ItemsSkeleton';

const MANAGER_FILTERS = ['requested', 'approved', 'late', 'closed'] as const;
const RESIDENT_FILTERS = ['open', 'closed'] as const;

export function BorrowsScreen() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filters = isManager ? MANAGER_FILTERS : RESIDENT_FILTERS;
  const [filter, setFilter] = useState<BorrowFilter>(
    filters.find((candidate) => candidate === params.filter) ?? filters[0],
  );
  const borrows = useBorrows(filter);

  return (
    <StackScreen title={t(isManager ? 'sharing.borrows.queue' : 'sharing.borrows.mine')}>
      <PagedList
        query={borrows}
        layout="cards"
        renderItem={(borrow) => <BorrowCard borrow={borrow} />}
        skeleton={<ItemsSkeleton />}
        header={
          <ChipBar
            value={filter}
            onChange={setFilter}
            options={filters.map((value) => ({ value, label: t(`sharing.filters.${value}`) }))}
          />
        }
        empty={
          <EmptyState
            icon={ClipboardList}
            title={t(`sharing.noBorrows.${filter}.title`)}
            message={t(`sharing.noBorrows.${filter}.message`)}
            action={
              filter === 'open' && {
                label: t('sharing.borrows.browse'),
                onPress: () => router.dismissTo('/sharing'),
              }
            }
          />
        }
      />
    </StackScreen>
  );
}
