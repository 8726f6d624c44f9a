import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import type { AuditEntryResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

/** By the first word of an action such as `house.updated`. Any other entry is about money. */
const ICONS: Record<string, LucideIcon> = {
  house: House,
  invite: Ticket,
  member: Users,
  meter: Gauge,
  reading: Gauge,
  town: MapPin,
};
/** The sentence omits these values, so that an account deletion can erase them. */
const PERSONAL_FIELDS = ['contactName', 'contactPhone'];

function describePersonalChanges({ before, after }: AuditEntryResponse): string[] {
  return PERSONAL_FIELDS.filter((name) => name in before && name in after).map((name) =>
    before[name] ? `${before[name]} → ${after[name] ?? '—'}` : String(after[name]),
  );
}

export function AuditEntryRow({ entry, time }: { entry: AuditEntryResponse; time: string }) {
  const { t } = useTranslation();
  const subject = entry.action.replace(/\..*/, '');
  return (
    <View className="flex-row gap-3 px-4 py-3">
      <IconTile icon={ICONS[subject] ?? ReceiptText} />
      <View className="flex-1 gap-0.5">
        <Text>{entry.text}</Text>
        {describePersonalChanges(entry).map((change) => (
          <Text key={change} variant="meta">
            {change}
          </Text>
        ))}
        <Text variant="meta" color="muted">
          {joinMeta(entry.actorName ?? t('audit.system'), time)}
        </Text>
      </View>
    </View>
  );
}
