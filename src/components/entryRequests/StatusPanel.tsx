import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { TONE_COLORS } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import type { EntryRequestResponse } from '@/http/generated/api.schemas';

import { getOutcome, STATUS_APPEARANCE } from './statusAppearance';

interface StatusPanelProps {
  request: EntryRequestResponse;
  elapsedTime: string;
}

export function StatusPanel({ request, elapsedTime }: StatusPanelProps) {
  const status = getOutcome(request);
  const { t } = useTranslation();
  const palette = usePalette();
  const { icon, tone } = STATUS_APPEARANCE[status];
  const { text: color, tint } = TONE_COLORS[tone];
  return (
    <View
      className="items-center gap-2 rounded-3xl px-4 py-8"
      style={{ backgroundColor: palette[tint] }}
    >
      <View className="mb-1 size-[72px] items-center justify-center rounded-full bg-surface">
        <Icon icon={icon} size={34} color={color} strokeWidth={2.2} />
      </View>
      <Text
        aria-live="polite"
        variant="heading"
        color={color}
        className="text-center text-[24px] leading-[30px]"
      >
        {t(`entryRequests.statuses.${status}`)}
      </Text>
      {status === 'pending' && (
        <Text variant="hero" color={color} style={{ fontVariant: ['tabular-nums'] }}>
          {elapsedTime}
        </Text>
      )}
      <Text color={color} className="max-w-full text-center">
        {t(`entryRequests.statusNotes.${status}`, {
          name: request.decidedByName || t('common.roles.resident'),
        })}
      </Text>
    </View>
  );
}
