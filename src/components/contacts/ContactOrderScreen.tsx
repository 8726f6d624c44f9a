import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ReorderScreen } from '@/components/ui/screens/ReorderScreen';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { useContacts } from '@/hooks/contacts/useContacts';
import { updateContactOrder } from '@/http/generated/api';

export function ContactOrderScreen() {
  const { t } = useTranslation();
  const query = useContacts();
  return (
    <QueryScreen title={t('contacts.reorder')} query={query} skeleton={<RowsSkeleton />}>
      {(contacts) => (
        <ReorderScreen
          title={t('contacts.reorder')}
          entries={contacts.map(({ id, name }) => ({ id, label: name }))}
          resource="contacts"
          saveOrder={updateContactOrder}
        />
      )}
    </QueryScreen>
  );
}
