import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { AuditTrail } from '@/components/audit/AuditTrail';
import { getBillName, UTILITY_TILES } from '@/components/bills/billAppearance';
import { Button } from '@/components/ui/actions/Button';
import { MenuButton } from '@/components/ui/actions/MenuButton';
import { Badge } from '@/components/ui/content/Badge';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useDeleteTariff, useTariff } from '@/hooks/tariffs/useTariffs';
import { useCalendar } from '@/hooks/useCalendar';
import { useRouteId } from '@/hooks/useRouteId';
import { useIsOffice } from '@/hooks/useSession';
import { showConfirmation } from '@/stores/useDialogStore';

import { describeRate, TARIFF_STATUS_TONES } from './tariffAppearance';

export function TariffScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isOffice = useIsOffice();
  const tariffId = useRouteId();
  const query = useTariff(tariffId);
  const deletion = useDeleteTariff(tariffId);
  const title = t('billing.tariffs.one');

  function confirmDeletion(): void {
    showConfirmation({
      title: t('billing.tariffs.deleteTitle'),
      message: t('billing.tariffs.publishedHint'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: deletion.mutate,
    });
  }

  const menuItems = [
    {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => router.push(`/tariffs/${tariffId}/edit`),
    },
    { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <QueryScreen title={title} query={query}>
      {(tariff) => (
        <StackScreen
          title={title}
          action={
            isOffice && (
              <MenuButton title={title} isLoading={deletion.isPending} items={menuItems} />
            )
          }
          footer={
            isOffice && (
              <Button
                label={t('billing.tariffs.newRate')}
                requiresNetwork
                onPress={() => router.replace({ pathname: '/tariffs/new', params: { tariffId } })}
              />
            )
          }
        >
          <ScrollContent onRefresh={query.refetch}>
            <RowGroup>
              <Row
                {...UTILITY_TILES[tariff.utility]}
                title={getBillName(tariff)}
                trailing={
                  <Badge
                    label={t(`billing.tariffs.statuses.${tariff.status}`)}
                    tone={TARIFF_STATUS_TONES[tariff.status]}
                  />
                }
              />
              <DetailRow
                label={t('billing.tariffs.price')}
                value={describeRate(tariff, tariff.rate)}
              />
              {tariff.nightRate !== null && (
                <DetailRow
                  label={t('meters.zones.night')}
                  value={describeRate(tariff, tariff.nightRate)}
                />
              )}
              <DetailRow
                label={t('billing.tariffs.validFrom')}
                value={calendar.formatMonth(tariff.validFrom)}
              />
            </RowGroup>
            <RowGroup label={t('billing.tariffs.exemptHouses')}>
              {tariff.exemptHouses.map(({ id, address }) => (
                <Row key={id} title={t('common.house', { number: address })} />
              ))}
            </RowGroup>
            <AuditTrail recordId={tariff.id} />
          </ScrollContent>
        </StackScreen>
      )}
    </QueryScreen>
  );
}
