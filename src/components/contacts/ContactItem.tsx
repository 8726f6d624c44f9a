import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuButton } from '@/components/ui/actions/MenuButton';
import { Row } from '@/components/ui/lists/Row';
import { useDeleteContact } from '@/hooks/contacts/useContacts';
import { useIsManager } from '@/hooks/useSession';
import type { TownContactResponse } from '@/http/generated/api.schemas';
import { callPhone } from '@/services/phone';
import { showConfirmation } from '@/stores/useDialogStore';

interface ContactItemProps {
  contact: TownContactResponse;
  onEdit: () => void;
}

/** A tap calls the contact. A manager also gets its menu. */
export function ContactItem({ contact, onEdit }: ContactItemProps) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const deleteContact = useDeleteContact();
  const { id, name, phone, note } = contact;

  function confirmDeletion(): void {
    showConfirmation({
      title: t('contacts.delete.title', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => deleteContact.mutate(id),
    });
  }

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Row
          icon={Phone}
          tone="success"
          title={name}
          meta={[phone, note].filter(Boolean).join('\n')}
          trailing={null}
          onPress={() => callPhone(phone)}
        />
      </View>
      {isManager && (
        <View className="pr-2">
          <MenuButton
            title={name}
            label={t('contacts.actions', { name })}
            variant="plain"
            isLoading={deleteContact.isPending}
            items={[
              { label: t('common.edit'), icon: Pencil, onPress: onEdit },
              {
                label: t('common.delete'),
                icon: Trash,
                isDestructive: true,
                onPress: confirmDeletion,
              },
            ]}
          />
        </View>
      )}
    </View>
  );
}
