import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { Spinner } from '@/components/ui/states/Spinner';
import { showConfirmation } from '@/stores/useDialogStore';

const ICONS = { transfer: KeyRound, archive: Archive, delete: Trash };

interface HouseActionRowProps {
  action: keyof typeof ICONS;
  address: string;
  mutation: { isPending: boolean; mutate: () => void };
}

/** Runs `mutation` after a confirmation that names the house. */
export function HouseActionRow({ action, address, mutation }: HouseActionRowProps) {
  const { t } = useTranslation();
  const isDestructive = action !== 'archive';

  function confirmAction(): void {
    showConfirmation({
      title: t(`households.${action}.title`, { number: address }),
      message: t(`households.${action}.message`),
      confirmLabel: t(`households.${action}.confirm`),
      isDestructive,
      requiresNetwork: true,
      onConfirm: () => mutation.mutate(),
    });
  }

  return (
    <Row
      icon={ICONS[action]}
      tone={isDestructive ? 'danger' : 'neutral'}
      title={t(`households.${action}.label`)}
      meta={t(`households.${action}.hint`)}
      trailing={mutation.isPending ? <Spinner /> : undefined}
      onPress={mutation.isPending ? undefined : confirmAction}
    />
  );
}
