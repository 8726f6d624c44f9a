import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { formatPlate } from '@/components/passes/passAppearance';
import { Button } from '@/components/ui/actions/Button';
import { Row } from '@/components/ui/lists/Row';
import type { Visitor } from '@/domain/passes/gateRecords';
import { usePassText } from '@/hooks/passes/usePassText';
import { useCalendar } from '@/hooks/useCalendar';
import { joinMeta } from '@/utils/text';

interface VisitorRowProps {
  visitor: Visitor;
  onExit: (visitor: Visitor) => void;
}

export function VisitorRow({ visitor, onExit }: VisitorRowProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { getGuestName } = usePassText();
  const { houseNumber, plate, enteredAt } = visitor;
  const summary = joinMeta(
    houseNumber && t('common.house', { number: houseNumber }),
    formatPlate(plate),
  );
  return (
    <Row
      title={getGuestName(visitor)}
      titleLines={2}
      meta={[summary, calendar.formatDateTime(enteredAt)].filter(Boolean).join('\n')}
      trailing={
        <Button
          label={t('gate.exit.action')}
          icon={LogOut}
          variant="secondary"
          onPress={() => onExit(visitor)}
          className="max-w-[45%] px-3.5"
        />
      }
    />
  );
}
