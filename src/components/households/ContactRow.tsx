import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { callPhone } from '@/services/phone';

interface ContactRowProps {
  name: string;
  houseNumber: string | null;
  /** Adds a call button. */
  phone: string | null;
}

export function ContactRow({ name, houseNumber, phone }: ContactRowProps) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      meta={houseNumber && t('common.house', { number: houseNumber })}
      trailing={
        !!phone && (
          <IconButton icon={Phone} label={t('common.call')} onPress={() => callPhone(phone)} />
        )
      }
    />
  );
}
