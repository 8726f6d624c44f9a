import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useBorrow } from '@/hooks/sharing/useBorrows';
import { useRouteId } from '@/hooks/useRouteId';

import { BorrowDetail } from './BorrowDetail';

export function BorrowScreen() {
  const { t } = useTranslation();
  const query = useBorrow(useRouteId());
  return (
    <QueryScreen title={t('sharing.borrow.title')} query={query}>
      {(borrow) => <BorrowDetail borrow={borrow} />}
    </QueryScreen>
  );
}
