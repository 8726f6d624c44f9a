import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/states/Notice';
import type { IgnoredColumn } from '@/http/generated/api.schemas';
import { formatDecimal } from '@/utils/decimals';

export function IgnoredColumnsNotice({ columns }: { columns: IgnoredColumn[] }) {
  const { t } = useTranslation();
  if (columns.length === 0) {
    return null;
  }
  const lines = columns.map(({ heading, total }) =>
    t('spreadsheets.ignoredColumn', { heading, total: formatDecimal(total, 3) }),
  );
  return (
    <Notice
      icon={EyeOff}
      tone="warning"
      title={t('spreadsheets.ignoredColumns')}
      message={lines.join('\n')}
    />
  );
}
