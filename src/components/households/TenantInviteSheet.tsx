import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Text } from '@/components/ui/content/Text';
import { DayGrid } from '@/components/ui/fields/DayGrid';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCalendar } from '@/hooks/useCalendar';

interface TenantInviteSheetProps {
  onSubmit: (endDate: string) => void;
  onClose: () => void;
}

export function TenantInviteSheet({ onSubmit, onClose }: TenantInviteSheetProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [endDate, setEndDate] = useState<string | null>(null);
  return (
    <Sheet title={t('accounts.tenant.title')} requiresNetwork onClose={onClose}>
      <Text color="muted">{t('accounts.tenant.message')}</Text>
      <DayGrid day={endDate} minDay={calendar.getDay()} onChange={setEndDate} />
      <Button
        label={
          endDate
            ? t('accounts.tenant.submit', { date: calendar.formatDate(endDate) })
            : t('accounts.tenant.chooseDay')
        }
        isDisabled={!endDate}
        requiresNetwork
        onPress={() => endDate && onSubmit(endDate)}
      />
    </Sheet>
  );
}
