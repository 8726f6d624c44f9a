import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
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
