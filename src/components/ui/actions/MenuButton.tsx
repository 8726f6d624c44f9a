import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';

import { type MenuItem, showMenu } from '@/stores/useDialogStore';

import { IconButton } from './IconButton';

export interface MenuButtonProps {
  title: string;
  /** A `false` entry is skipped. */
  items: (MenuItem | false)[];
  label?: string;
  variant?: 'secondary' | 'plain';
  isLoading: boolean;
}

/** Opens the actions on a record. The button and every item are disabled while offline. */
export function MenuButton({ title, items, label, ...buttonProps }: MenuButtonProps) {
  const { t } = useTranslation();
  const onlineItems = items.map((item) => item && { ...item, requiresNetwork: true });
  return (
    <IconButton
      {...buttonProps}
      icon={Ellipsis}
      label={label ?? t('common.actions')}
      requiresNetwork
      onPress={() => showMenu(title, onlineItems)}
    />
  );
}
