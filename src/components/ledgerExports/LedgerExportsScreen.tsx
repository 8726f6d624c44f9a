import { router, useLocalSearchParams } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthStepper } from '@/components/ui/actions/MonthStepper';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { shiftPeriod } from '@/domain/bills/billRules';
import type { ExportRequest } from '@/hooks/files/useShareExport';
import { useCalendar } from '@/hooks/useCalendar';

import { ExportRow } from './ExportRow';

export function LedgerExportsScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const routePeriod = useLocalSearchParams<{ period?: string }>().period;
  const [period, setPeriod] = useState(routePeriod ?? shiftPeriod(calendar, -1));
  const exports = {
    invoices: { path: '/invoices/pdf', params: { period }, format: 'pdf' },
    paperInvoices: { path: '/invoices/pdf', params: { period, isWithoutApp: true }, format: 'pdf' },
    turnover: { path: '/exports/turnover', params: { period }, format: 'xlsx' },
    payments: { path: '/exports/payments', params: { period }, format: 'xlsx' },
    balances: { path: '/exports/balances', format: 'xlsx' },
  } satisfies Record<string, Omit<ExportRequest, 'name'>>;

  function renderExport(key: keyof typeof exports) {
    const title = t(`ledger.exports.${key}.title`);
    const name = `${title} ${key === 'balances' ? calendar.getDay() : period}`;
    return (
      <ExportRow
        title={title}
        meta={t(`ledger.exports.${key}.hint`)}
        request={{ ...exports[key], name }}
      />
    );
  }

  return (
    <StackScreen title={t('ledger.exports.title')}>
      <ScrollContent>
        <MonthStepper month={period} onChange={setPeriod} />
        <RowGroup>
          {renderExport('invoices')}
          {renderExport('paperInvoices')}
          {renderExport('turnover')}
          {renderExport('payments')}
        </RowGroup>
        <RowGroup label={t('ledger.exports.balanceSection')}>
          {renderExport('balances')}
          <Row
            icon={FileInput}
            title={t('openingBalances.title')}
            meta={t('openingBalances.hint')}
            onPress={() => router.push('/opening-balances')}
          />
        </RowGroup>
      </ScrollContent>
    </StackScreen>
  );
}
