import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { MonthStepper } from '@/components/ui/actions/MonthStepper';
import { Card } from '@/components/ui/content/Card';
import { ProgressBar } from '@/components/ui/content/ProgressBar';
import { Text } from '@/components/ui/content/Text';
import { useShareExport } from '@/hooks/files/useShareExport';
import type { MeterReportResponse } from '@/http/generated/api.schemas';

interface MeterReportCardProps {
  report: MeterReportResponse | undefined;
  period: string;
  currentPeriod: string;
  onChangePeriod: (period: string) => void;
}

export function MeterReportCard({
  report,
  period,
  currentPeriod,
  onChangePeriod,
}: MeterReportCardProps) {
  const { t } = useTranslation();
  const exportReadings = useShareExport();
  const total = report?.houseCount ?? 0;
  const submitted = total - (report?.missingHouseCount ?? 0);
  return (
    <Card className="p-1">
      <MonthStepper month={period} maxMonth={currentPeriod} onChange={onChangePeriod} />
      <View className="gap-3 p-3 pt-1">
        <View>
          <Text variant="meta" color="muted">
            {t('meters.report.submitted')}
          </Text>
          <Text variant="title">
            {total > 0 ? t('meters.report.progress', { submitted, total }) : '—'}
          </Text>
        </View>
        <ProgressBar fraction={total > 0 ? submitted / total : 0} color="success" />
        <Button
          label={t('meters.report.export')}
          icon={FileSpreadsheet}
          isDisabled={total === 0}
          isLoading={exportReadings.isPending}
          requiresNetwork
          onPress={() =>
            exportReadings.mutate({
              path: '/meter-report/export',
              params: { period },
              name: `meter-readings-${period}`,
              format: 'xlsx',
            })
          }
          className="mt-1"
        />
      </View>
    </Card>
  );
}
