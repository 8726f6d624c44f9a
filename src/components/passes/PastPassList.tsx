import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/lists/PagedList';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { usePastPasses } from '@/hooks/passes/usePasses';

import { PassRow } from './PassRow';

export function PastPassList() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePastPasses()}
      renderItem={(pass) => <PassRow pass={pass} />}
      empty={
        <EmptyState
          icon={History}
          title={t('passes.empty.pastTitle')}
          message={t('passes.empty.pastMessage')}
        />
      }
    />
  );
}
