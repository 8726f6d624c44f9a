import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { callPhone } from '@/services/phone';

/** Renders nothing without a `phone`. */
export function CallButton({ phone, className }: { phone: string | null; className?: string }) {
  const { t } = useTranslation();
  return phone ? (
    <IconButton
      icon={Phone}
      label={t('common.call')}
      onPress={() => callPhone(phone)}
      className={className}
    />
  ) : null;
}
