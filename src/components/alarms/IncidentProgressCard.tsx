import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Card } from '@/components/ui/content/Card';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import type { CompanyStatus, IncidentStatus } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { CompanyBadge } from './CompanyBadge';
import { EmergencyCallButtons } from './EmergencyCallButtons';
import {
  type EventDetails,
  formatEventName,
  formatZone,
  getEventAppearance,
} from './eventAppearance';

const STEPS = ['queued', 'open', 'acknowledged'] as const;

interface IncidentProgressCardProps extends EventDetails {
  companyStatus?: CompanyStatus | null;
  at: string;
  step: 'queued' | Exclude<IncidentStatus, 'resolved'>;
  /** Replaces the default explanation of `step`. */
  note?: string;
  onPress?: () => void;
  children?: ReactNode;
}

/** Shows a household the status of an incident, with the call buttons. */
export function IncidentProgressCard({
  companyStatus,
  at,
  step,
  note,
  onPress,
  children,
  ...event
}: IncidentProgressCardProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const header = (
    <View className="min-h-11 flex-row items-center gap-3">
      <Icon icon={getEventAppearance(event).icon} size={28} color="danger" />
      <View className="flex-1">
        <Text variant="meta" color="danger" className="font-medium">
          {joinMeta(formatEventName(event), formatZone(event), calendar.formatDateTime(at))}
        </Text>
        <Text variant="heading" color="danger" aria-live="assertive">
          {t(`alarms.progress.${step}`)}
        </Text>
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color="danger" />}
    </View>
  );

  return (
    <Card className="gap-3 border-danger bg-danger-tint">
      {onPress ? <Touchable onPress={() => onPress()}>{header}</Touchable> : header}
      <View aria-hidden className="flex-row gap-1.5">
        {STEPS.map((name, index) => (
          <View
            key={name}
            className={`h-1.5 flex-1 rounded-full bg-danger ${index <= STEPS.indexOf(step) ? 'opacity-100' : 'opacity-20'}`}
          />
        ))}
      </View>
      <Text>{note ?? t(`alarms.progressNotes.${step}`)}</Text>
      {!!companyStatus && (
        <View className="flex-row">
          <CompanyBadge status={companyStatus} />
        </View>
      )}
      <EmergencyCallButtons />
      {children}
    </Card>
  );
}
