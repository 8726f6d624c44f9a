import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import type { SecurityEventResponse } from '@/http/generated/api.schemas';
import { callPhone } from '@/services/phone';
import { showMenu } from '@/stores/useDialogStore';
import { joinMeta } from '@/utils/text';

export function CallHouseholdButton({ incident }: { incident: SecurityEventResponse }) {
  const { t } = useTranslation();
  const label = t('alarms.call.house', { number: incident.houseNumber });
  const items = incident.contacts.map(({ name, phone }) => ({
    label: joinMeta(name, phone),
    icon: Phone,
    onPress: () => callPhone(phone),
  }));
  const [firstItem] = items;
  if (!firstItem) {
    return null;
  }
  return (
    <IconButton
      icon={Phone}
      label={label}
      onPress={items.length === 1 ? firstItem.onPress : () => showMenu(label, items)}
      className="size-[52px] rounded-xl border border-border bg-surface"
    />
  );
}
