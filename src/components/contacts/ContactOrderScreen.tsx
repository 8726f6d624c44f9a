import { useTranslation } from 'react-i18next';
import { updateContactOrder } from '@/http/generated/api';
import { useContacts } from '@/hooks/contacts/useContacts';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ReorderScreen } from '@/components/ui/screens/ReorderScreen';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';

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
