import { router } from 'expo-router';
import Cctv from 'lucide-react-native/icons/cctv';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { StatCard } from '@/components/ui/content/StatCard';
import { TileRow } from '@/components/ui/content/TileRow';
import { useSecurityOverview } from '@/hooks/alarms/useAlarm';
import { useCameraAvailability } from '@/hooks/cameras/useCameras';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsManager } from '@/hooks/useSession';
import { useIsOffline } from '@/stores/useConnectionStore';
import { capitalizeText } from '@/utils/dates';

const UNKNOWN_VALUE = '—';

export function SecurityTiles() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isManager = useIsManager();
  const isOffline = useIsOffline();
  const overview = useSecurityOverview().data;
  const passes = overview?.passes;
  const availabilityQuery = useCameraAvailability();
  const cameras = isOffline || availabilityQuery.isError ? undefined : availabilityQuery.data;
  const zoneNames = cameras?.zones.map((zone) => t(`cameras.zones.${zone}`)).join(', ');
  const hasCameras = (overview ?? availabilityQuery.data)?.cameraCount !== 0;

  function describeCameras(): string {
    if (!hasCameras) {
      return t('alarms.tiles.noCameras');
    }
    if (cameras?.onlineCount === 0) {
      return t('alarms.tiles.noSignal');
    }
    return cameras ? t('cameras.online', { number: cameras.onlineCount }) : UNKNOWN_VALUE;
  }

  return (
    <TileRow>
      {!isManager && (
        <StatCard
          icon={QrCode}
          label={t('alarms.tiles.passes')}
          value={
            passes ? t('alarms.tiles.activePasses', { count: passes.activeCount }) : UNKNOWN_VALUE
          }
          note={
            passes?.lastEntryAt
              ? t('alarms.tiles.lastEntry', { time: calendar.formatAge(passes.lastEntryAt) })
              : t('alarms.tiles.invite')
          }
          onPress={() => router.push('/passes')}
        />
      )}
      {(hasCameras || isManager) && (
        <StatCard
          icon={Cctv}
          label={t('cameras.title')}
          value={describeCameras()}
          note={zoneNames && capitalizeText(zoneNames.toLowerCase())}
          onPress={() => router.push('/cameras')}
        />
      )}
    </TileRow>
  );
}
