import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/states/Notice';
import type { SecurityEventResponse } from '@/http/generated/api.schemas';

export function DuressNotice({ incident }: { incident: SecurityEventResponse }) {
  const { t } = useTranslation();
  return (
    incident.kind === 'duress' &&
    !incident.resolved && <Notice icon={PhoneOff} tone="warning" message={t('alarms.duress')} />
  );
}
