import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { Avatar } from '@/components/ui/content/Avatar';
import { Row } from '@/components/ui/lists/Row';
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
