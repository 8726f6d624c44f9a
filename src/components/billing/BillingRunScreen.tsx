import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BillDateFields } from '@/components/bills/BillDateFields';
import { OverwriteSwitch } from '@/components/spreadsheets/OverwriteSwitch';
import { Button } from '@/components/ui/actions/Button';
import { IconButton } from '@/components/ui/actions/IconButton';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryView } from '@/components/ui/states/QueryView';
import { useBillingRun } from '@/hooks/billing/useBillingRun';
import { useCalendar } from '@/hooks/useCalendar';

import { BatchComparison } from './BatchComparison';
import { BatchSummary } from './BatchSummary';
import { RunProblemList } from './RunProblemList';

export function BillingRunScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { fields, previewQuery, publication, setDates, setOverwrite } = useBillingRun();
  const [isChangingDates, setIsChangingDates] = useState(false);
  const { errorCount = 0, newBillCount = 0, correctionCount = 0 } = previewQuery.data ?? {};
  const count = newBillCount + correctionCount;
  const readyLabel =
    count > 0 ? t('billing.import.publish', { count }) : t('spreadsheets.noChanges');
  const hasNoTariffs = previewQuery.data?.problems[0]?.code === 'no_tariffs';
  const openTariffs = () => router.push('/tariffs');

  return (
    <StackScreen
      title={t('billing.run.title')}
      action={<IconButton icon={Tags} label={t('billing.tariffs.title')} onPress={openTariffs} />}
      footer={
        !hasNoTariffs && (
          <Button
            label={errorCount > 0 ? t('spreadsheets.fixErrors', { count: errorCount }) : readyLabel}
            isDisabled={errorCount > 0 || count === 0 || previewQuery.isFetching}
            isLoading={publication.isPending || previewQuery.isFetching}
            requiresNetwork
            onPress={() => publication.mutate()}
          />
        )
      }
    >
      <ScrollContent onRefresh={previewQuery.refetch}>
        <RowGroup>
          <Row
            icon={CalendarDays}
            tone="success"
            title={calendar.formatMonth(fields.period)}
            meta={t('billing.batch.due', { date: calendar.formatDate(fields.dueDate) })}
            value={t('spreadsheets.change')}
            onPress={() => setIsChangingDates(true)}
          />
        </RowGroup>
        <QueryView query={previewQuery}>
          {(preview) =>
            hasNoTariffs ? (
              <EmptyState
                icon={Tags}
                title={t('billing.run.noTariffsTitle')}
                message={t('billing.run.noTariffsMessage')}
                action={{ label: t('billing.run.openTariffs'), onPress: openTariffs }}
              />
            ) : (
              <>
                <BatchSummary preview={preview} />
                <RunProblemList preview={preview} severity="error" />
                <BatchComparison preview={preview} />
                <RunProblemList preview={preview} severity="notice" />
                <OverwriteSwitch
                  title={t('billing.run.overwrite')}
                  meta={t('billing.preview.conflicts', { billCount: preview.conflictCount })}
                  conflictCount={preview.conflictCount}
                  isOn={fields.overwrite}
                  onChange={setOverwrite}
                />
              </>
            )
          }
        </QueryView>
      </ScrollContent>
      {isChangingDates && (
        <Sheet title={t('billing.run.dates')} onClose={() => setIsChangingDates(false)}>
          <BillDateFields dates={fields} onChange={setDates} />
          <Button label={t('common.done')} onPress={() => setIsChangingDates(false)} />
        </Sheet>
      )}
    </StackScreen>
  );
}
