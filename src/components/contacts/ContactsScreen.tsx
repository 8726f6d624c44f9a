import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BookUser from 'lucide-react-native/icons/book-user';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import Shield from 'lucide-react-native/icons/shield';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { PagedList } from '@/components/ui/lists/PagedList';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useContacts } from '@/hooks/contacts/useContacts';
import { useTown } from '@/hooks/towns/useTown';
import { useIsManager } from '@/hooks/useSession';
import type { TownContactResponse } from '@/http/generated/api.schemas';
import { callPhone } from '@/services/phone';

import { ContactItem } from './ContactItem';
import { ContactSheet } from './ContactSheet';

export function ContactsScreen() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const contacts = useContacts();
  const { officePhone, guardPhone } = useTown().data ?? {};
  const [sheet, setSheet] = useState<{ contact?: TownContactResponse }>();
  const createAction = {
    label: t('contacts.create'),
    icon: Plus,
    requiresNetwork: true,
    onPress: () => setSheet({}),
  };

  return (
    <StackScreen
      title={t('contacts.title')}
      offlineMessage={contacts.data && t('contacts.offline')}
      action={isManager && <IconButton {...createAction} />}
    >
      <PagedList
        query={contacts}
        getSectionLabel={() => t('contacts.useful')}
        renderItem={(contact) => (
          <ContactItem contact={contact} onEdit={() => setSheet({ contact })} />
        )}
        header={
          <RowGroup>
            {!!guardPhone && (
              <Row
                icon={Shield}
                tone="info"
                title={t('more.callGuard')}
                meta={guardPhone}
                trailing={null}
                onPress={() => callPhone(guardPhone)}
              />
            )}
            {!!officePhone && (
              <Row
                icon={Building}
                tone="info"
                title={t('more.callOffice')}
                meta={officePhone}
                trailing={null}
                onPress={() => callPhone(officePhone)}
              />
            )}
          </RowGroup>
        }
        empty={
          <EmptyState
            icon={BookUser}
            title={t('contacts.empty.title')}
            message={t('contacts.empty.message')}
            action={isManager && createAction}
          />
        }
        footer={
          <RowGroup>
            {isManager && (contacts.data?.length ?? 0) > 1 && (
              <Row
                icon={ArrowDownUp}
                title={t('contacts.reorder')}
                onPress={() => router.push('/contacts/order')}
              />
            )}
          </RowGroup>
        }
      />
      {sheet && <ContactSheet contact={sheet.contact} onClose={() => setSheet(undefined)} />}
    </StackScreen>
  );
}
