import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/content/Badge';
import type { CompanyStatus } from '@/http/generated/api.schemas';

/** Whether the security company has an incident. It renders nothing for one that is not sent. */
export function CompanyBadge({ status }: { status: CompanyStatus | null | undefined }) {
  const { t } = useTranslation();
  return (
    !!status && (
      <Badge
        tone={status === 'delivered' ? 'success' : 'warning'}
        label={t(`alarms.company.${status}`)}
      />
    )
  );
}
