import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/content/Badge';
import { Card } from '@/components/ui/content/Card';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { Notice } from '@/components/ui/states/Notice';
import { isActiveStatus } from '@/domain/outages/outageStatus';
import { useTown } from '@/hooks/towns/useTown';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import { useIsManager } from '@/hooks/useSession';
import type { OutageResponse } from '@/http/generated/api.schemas';
import { callPhone } from '@/services/phone';

import { describeOutage } from './describeOutage';
import { OutageActions } from './OutageActions';

interface OutageDetailProps {
  outage: OutageResponse;
  onRefresh: () => Promise<unknown>;
}

export function OutageDetail({ outage, onRefresh }: OutageDetailProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const now = useNow();
  const isManager = useIsManager();
  const officePhone = useTown().data?.officePhone;
  const { status, statusLabel, icon, tone, name, schedule, streets } = describeOutage(
    t,
    calendar,
    outage,
    now,
  );

  return (
    <StackScreen
      title={t('outages.title')}
      footer={
        isManager &&
        isActiveStatus(status) && <OutageActions outageId={outage.id} status={status} />
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <Card className="items-center gap-3 py-6">
          <IconTile icon={icon} tone={tone} isLarge />
          <View className="gap-1">
            <Text role="heading" variant="heading" className="text-center">
              {name}
            </Text>
            <Text color="muted" className="text-center">
              {schedule}
            </Text>
          </View>
          <Badge label={statusLabel} tone={tone} />
        </Card>
        {!outage.affectsCaller && (
          <Notice icon={MapPin} tone="success" message={t('outages.otherStreets')} />
        )}
        {!!outage.description && (
          <Card>
            <Text selectable className="text-[16px] leading-[24px]">
              {outage.description}
            </Text>
          </Card>
        )}
        <RowGroup>
          <DetailRow label={t('outages.where')} value={streets || t('outages.wholeTown')} />
          <DetailRow label={t('outages.start')} value={calendar.formatDateTime(outage.startsAt)} />
          <DetailRow
            label={t('outages.expectedEnd')}
            value={
              outage.expectedEndAt
                ? calendar.formatDateTime(outage.expectedEndAt)
                : t('outages.unknown')
            }
          />
          {!!outage.endedAt && (
            <DetailRow label={statusLabel} value={calendar.formatDateTime(outage.endedAt)} />
          )}
        </RowGroup>
        <RowGroup>
          {!isManager && !!officePhone && (
            <Row
              icon={Phone}
              title={t('more.callOffice')}
              meta={officePhone}
              onPress={() => callPhone(officePhone)}
            />
          )}
        </RowGroup>
      </ScrollContent>
    </StackScreen>
  );
}
