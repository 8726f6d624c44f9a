import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import type { MeterSubmissionResponse } from '@/http/generated/api.schemas';

export function SubmissionRow({ submission }: { submission: MeterSubmissionResponse }) {
  const { t } = useTranslation();
  const utilities = [...new Set(submission.missingUtilities)]
    .map((utility) => t(`meters.utilities.${utility}`).toLowerCase())
    .join(', ');
  return (
    <Row
      icon={utilities ? House : CircleCheck}
      tone={utilities ? 'warning' : 'success'}
      title={t('common.house', { number: submission.houseNumber })}
      meta={
        utilities ? t('meters.report.missingUtilities', { utilities }) : t('meters.report.complete')
      }
      onPress={() => router.push(`/meters?houseId=${submission.houseId}`)}
    />
  );
}
