import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditTrail } from '@/components/audit/AuditTrail';
import { AmountHeading } from '@/components/bills/AmountHeading';
import { Button } from '@/components/ui/actions/Button';
import { Card } from '@/components/ui/content/Card';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useBillBatch, useUndoBillBatch } from '@/hooks/billing/useBillBatches';
import { useCalendar } from '@/hooks/useCalendar';
import { useRouteId } from '@/hooks/useRouteId';
import { showConfirmation } from '@/stores/useDialogStore';
import { groupDigits } from '@/utils/money';

import { BATCH_TILES } from './batchAppearance';
import { BatchDueDateSheet } from './BatchDueDateSheet';

const COUNT_NAMES = ['newBillCount', 'correctionCount', 'creditCount'] as const;

export function BillBatchScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const batchId = useRouteId();
  const query = useBillBatch(batchId);
  const undo = useUndoBillBatch(batchId);
  const [isChangingDueDate, setIsChangingDueDate] = useState(false);

  function confirmUndo(): void {
    showConfirmation({
      title: t('billing.batch.undoTitle'),
      message: t('billing.batch.undoMessage'),
      confirmLabel: t('billing.batch.undoConfirm'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: undo.mutate,
    });
  }

  return (
    <QueryScreen title={t('billing.batch.listTitle')} query={query}>
      {(batch) => (
        <StackScreen title={t(`billing.batch.sources.${batch.source}`)}>
          <ScrollContent onRefresh={query.refetch}>
            <Card className="p-0">
              <AmountHeading
                tile={BATCH_TILES[batch.source]}
                title={calendar.formatMonth(batch.period)}
                amount={batch.amount}
                status={
                  batch.undoneAt
                    ? { label: t('billing.batch.undone'), tone: 'neutral' }
                    : { label: t('billing.batch.active'), tone: 'success' }
                }
              />
            </Card>
            <RowGroup>
              {COUNT_NAMES.filter((name) => batch[name] > 0).map((name) => (
                <DetailRow
                  key={name}
                  label={t(`billing.batch.${name}`)}
                  value={groupDigits(batch[name])}
                />
              ))}
              <DetailRow
                label={t('bills.fields.dueDate')}
                value={calendar.formatDate(batch.dueDate)}
              />
              {!!batch.fileName && (
                <DetailRow label={t('billing.batch.file')} value={batch.fileName} />
              )}
              <DetailRow label={t('billing.batch.author')} value={batch.createdByName} />
              <DetailRow
                label={t('billing.batch.createdAt')}
                value={calendar.formatDateTime(batch.createdAt)}
              />
            </RowGroup>
            {!batch.undoneAt && batch.newBillCount > 0 && (
              <Button
                label={t('billing.batch.changeDueDate')}
                variant="secondary"
                requiresNetwork
                onPress={() => setIsChangingDueDate(true)}
              />
            )}
            {!batch.undoneAt && (
              <Button
                label={t('billing.batch.undo')}
                variant="secondary"
                isLoading={undo.isPending}
                requiresNetwork
                onPress={confirmUndo}
              />
            )}
            <AuditTrail recordId={batch.id} />
          </ScrollContent>
          {isChangingDueDate && (
            <BatchDueDateSheet batch={batch} onClose={() => setIsChangingDueDate(false)} />
          )}
        </StackScreen>
      )}
    </QueryScreen>
  );
}
