import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Card } from '@/components/ui/content/Card';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import type { IncidentStatus, SecurityEventType } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { EmergencyCallButtons } from './EmergencyCallButtons';
import { EVENT_APPEARANCE } from './eventAppearance';

const STEPS = ['queued', 'open', 'acknowledged'] as const;

interface IncidentProgressCardProps {
  type: SecurityEventType;
  at: string;
  step: 'queued' | Exclude<IncidentStatus, 'resolved'>;
  /** Replaces the default explanation of `step`. */
  note?: string;
  onPress?: () => void;
  children?: ReactNode;
}

/** Shows a household the status of an incident, with the call buttons. */
export function IncidentProgressCard({
  type,
  at,
  step,
  note,
  onPress,
  children,
}: IncidentProgressCardProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const header = (
    <View className="min-h-11 flex-row items-center gap-3">
      <Icon icon={EVENT_APPEARANCE[type].icon} size={28} color="danger" />
      <View className="flex-1">
        <Text variant="meta" color="danger" className="font-medium">
          {joinMeta(t(`alarms.types.${type}`), calendar.formatDateTime(at))}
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
      <EmergencyCallButtons />
      {children}
    </Card>
  );
}
