import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { TONE_COLORS } from '@/constants/theme';
import { useRecentEntryRequests } from '@/hooks/entryRequests/useEntryRequests';
import { usePassText } from '@/hooks/passes/usePassText';
import { joinMeta } from '@/utils/text';

import { getOutcome, STATUS_APPEARANCE } from './statusAppearance';

export function RecentEntryRequests() {
  const { t } = useTranslation();
  const { getGuestName } = usePassText();
  const requests = useRecentEntryRequests();
  return (
    <RowGroup label={t('entryRequests.recent')}>
      {requests.map((request) => (
        <Row
          key={request.id}
          {...STATUS_APPEARANCE[getOutcome(request)]}
          title={getGuestName(request)}
          meta={joinMeta(
            t('common.house', { number: request.houseNumber }),
            t(`entryRequests.statuses.${getOutcome(request)}`),
          )}
          metaColor={TONE_COLORS[STATUS_APPEARANCE[getOutcome(request)].tone].text}
          onPress={() => router.push(`/entry-requests/${request.id}`)}
        />
      ))}
    </RowGroup>
  );
}
