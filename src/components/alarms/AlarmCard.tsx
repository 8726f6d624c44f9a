import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Notice } from '@/components/ui/states/Notice';
import { TONE_COLORS } from '@/constants/theme';
import { useAlarmCommand, useAlarmState } from '@/hooks/alarms/useAlarm';
import { useFreshness } from '@/hooks/alarms/useFreshness';
import { useCalendar } from '@/hooks/useCalendar';
import { usePalette } from '@/hooks/useTheme';
import { useIsOffline } from '@/stores/useConnectionStore';

import { type AlarmDescription, describeAlarmState } from './describeAlarmState';
import { ModeButton } from './ModeButton';

const MODES = ['armed', 'night', 'disarmed'] as const;

export function AlarmCard() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const palette = usePalette();
  const isOffline = useIsOffline();
  const query = useAlarmState();
  const freshness = useFreshness(query);
  const { sendCommand, pendingMode, isBusy, failureMessage } = useAlarmCommand(query.data);
  const { icon, tone, title, note, confirmedMode }: AlarmDescription = pendingMode
    ? {
        icon: Shield,
        tone: 'neutral',
        title: t('alarms.hub.sending'),
        note: t('alarms.hub.sendingNote'),
      }
    : describeAlarmState(query.data, freshness, calendar);
  const { text, tint } = TONE_COLORS[tone];

  return (
    <Card className="gap-4">
      <View aria-live="polite" className="items-center">
        <View className="mb-2 rounded-full border border-border p-1.5">
          <View
            className="size-[88px] items-center justify-center rounded-full"
            style={{ backgroundColor: palette[tint] }}
          >
            <Icon icon={icon} size={42} color={text} />
          </View>
        </View>
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text variant="meta" color="muted" className="text-center">
          {note}
        </Text>
      </View>
      {!!failureMessage && (
        <View role="alert" aria-live="assertive">
          <Notice icon={CircleAlert} tone="danger" message={failureMessage} />
        </View>
      )}
      {query.data?.canCommand === false && (
        <Text variant="meta" color="muted" className="text-center">
          {t('alarms.hub.reportsOnly')}
        </Text>
      )}
      {query.data?.canCommand !== false && (
        <View className="flex-row flex-wrap gap-2">
          {MODES.map((mode) => (
            <ModeButton
              key={mode}
              mode={mode}
              isCurrent={mode === confirmedMode}
              isSending={mode === pendingMode}
              isDisabled={isOffline || isBusy}
              onPress={() => sendCommand(mode)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
