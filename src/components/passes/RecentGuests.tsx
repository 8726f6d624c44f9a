import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/content/Icon';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { Spinner } from '@/components/ui/states/Spinner';
import { listRecentGuests, repeatPeriod } from '@/domain/passes/passRepetition';
import { useInstantPass } from '@/hooks/passes/useInstantPass';
import { useActivePasses, usePastPasses } from '@/hooks/passes/usePasses';
import { useCalendar } from '@/hooks/useCalendar';
import type { PassResponse } from '@/http/generated/api.schemas';
import { getServerTime } from '@/stores/useServerClockStore';
import { joinMeta } from '@/utils/text';

import { formatPlate, getGuestIcon } from './passAppearance';

/** One tap issues a pass like the guest's last one. */
export function RecentGuests({ onCreated }: { onCreated: (pass: PassResponse) => void }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const guests = listRecentGuests(usePastPasses().data ?? [], useActivePasses().data ?? []);
  const { mutate, isPending, variables } = useInstantPass(onCreated);

  function inviteAgain(pass: PassResponse): void {
    const { type, guestName, plate, schedule } = pass;
    mutate({ type, guestName, plate, schedule, ...repeatPeriod(pass, calendar, getServerTime()) });
  }

  return (
    <RowGroup label={t('passes.recentGuests')}>
      {guests.map((pass) => (
        <Row
          key={pass.id}
          icon={getGuestIcon(pass)}
          title={pass.guestName}
          titleLines={2}
          meta={joinMeta(t(`passes.types.${pass.type}`), formatPlate(pass.plate))}
          trailing={
            isPending && variables.guestName === pass.guestName ? (
              <Spinner />
            ) : (
              <Icon icon={Repeat} />
            )
          }
          requiresNetwork
          onPress={isPending ? undefined : () => inviteAgain(pass)}
        />
      ))}
    </RowGroup>
  );
}
