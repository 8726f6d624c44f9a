import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { Notice } from '@/components/ui/states/Notice';
import type { EntryRequestContact } from '@/http/generated/api.schemas';
import { callPhone } from '@/services/phone';

export function HouseholdContacts({ contacts }: { contacts: EntryRequestContact[] }) {
  const { t } = useTranslation();
  if (contacts.length === 0) {
    return <Notice icon={PhoneOff} message={t('entryRequests.noContacts')} />;
  }
  return (
    <RowGroup>
      {contacts.map(({ displayName, phone }, index) => (
        <Row
          key={index}
          icon={Phone}
          tone="success"
          title={t('entryRequests.call', { name: displayName })}
          meta={phone}
          onPress={() => callPhone(phone)}
        />
      ))}
    </RowGroup>
  );
}
