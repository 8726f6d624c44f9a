import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import type { AccountRef } from '@/domain/bills/billRules';
import { useCalendar } from '@/hooks/useCalendar';

import { openInvoice } from './accountRoutes';

/** Stands beside a month's section label, whose height its negative margins keep. */
export function InvoiceLink({ period, account }: { period: string; account?: AccountRef }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return (
    <Touchable
      aria-label={`${t('invoices.title')}: ${calendar.formatMonth(period)}`}
      className="-mb-3.5 -mt-1.5 min-h-11 flex-row items-center gap-0.5 pl-3"
      onPress={() => openInvoice(period, account)}
    >
      <Text variant="meta" className="font-medium">
        {t('invoices.title')}
      </Text>
      <Icon icon={ChevronRight} size={16} color="muted" />
    </Touchable>
  );
}
