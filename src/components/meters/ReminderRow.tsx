import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { useMeterSettings } from '@/hooks/meters/useMeterReport';

import { ReminderSheet } from './ReminderSheet';

export function ReminderRow() {
  const { t } = useTranslation();
  const settings = useMeterSettings().data;
  const [isOpen, setIsOpen] = useState(false);
  const day = settings?.reminderDay;
  return (
    <>
      <RowGroup>
        <Row
          icon={Bell}
          title={t('meters.reminder.title')}
          meta={settings && (day ? t('meters.reminder.onDay', { day }) : t('meters.reminder.off'))}
          onPress={settings && (() => setIsOpen(true))}
        />
      </RowGroup>
      {isOpen && settings && <ReminderSheet settings={settings} onClose={() => setIsOpen(false)} />}
    </>
  );
}
