import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Line } from 'react-native-svg';

import { Badge } from '@/components/ui/content/Badge';
import { Card } from '@/components/ui/content/Card';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { Divider } from '@/components/ui/content/Divider';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { PALETTES } from '@/constants/theme';
import { isUsable, type PassState } from '@/domain/passes/passValidity';
import { formatPassCode, usePassText } from '@/hooks/passes/usePassText';
import { useTown } from '@/hooks/towns/useTown';
import { useUser } from '@/hooks/useSession';
import { usePalette } from '@/hooks/useTheme';
import type { PassResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { LicensePlate } from './LicensePlate';
import { STATE_APPEARANCE } from './passAppearance';

const QR_SIZE = 192;

/** The pass as the guest receives it. The QR code is dark on light in both themes. */
export function PassTicket({ pass, state }: { pass: PassResponse; state: PassState }) {
  const { t } = useTranslation();
  const { townName } = useUser();
  const town = useTown().data;
  const palette = usePalette();
  const { describeState, formatEnd, formatInstant, formatSchedule, getGuestName } = usePassText();
  const { icon, tone } = STATE_APPEARANCE[state];

  return (
    <Card className="rounded-3xl p-0">
      <View className="items-center gap-2.5 px-4 py-5">
        <Badge
          tone={tone}
          label={joinMeta(
            t(`passes.states.${state}`),
            t(`passes.types.${pass.type}`).toLowerCase(),
          )}
        />
        <Text
          variant="heading"
          numberOfLines={2}
          className="max-w-full text-center text-[24px] leading-[30px]"
        >
          {getGuestName(pass)}
        </Text>
        {isUsable(state) ? (
          <>
            <View
              accessible
              role="img"
              aria-label={t('passes.qrCode')}
              className="rounded-2xl p-4"
              style={{ backgroundColor: PALETTES.light.surface }}
            >
              <QRCode
                value={pass.token}
                size={QR_SIZE}
                color={PALETTES.light.foreground}
                backgroundColor={PALETTES.light.surface}
              />
            </View>
            <Text
              selectable
              variant="title"
              maxFontSizeMultiplier={1.3}
              className="text-[36px] leading-[42px] tracking-[3px]"
            >
              {formatPassCode(pass.code)}
            </Text>
          </>
        ) : (
          <View className="items-center gap-3 pt-2">
            <IconTile icon={icon} tone={tone} isLarge />
            <Text color="muted" className="text-center">
              {describeState(pass, state)}
            </Text>
          </View>
        )}
      </View>
      <Svg width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={palette.border}
          strokeWidth={2}
          strokeDasharray="6 5"
        />
      </Svg>
      <DetailRow label={t('passes.house')} value={`${pass.houseNumber}, ${townName}`} />
      <Divider />
      {!!pass.plate && (
        <>
          <DetailRow label={t('passes.car')} value={<LicensePlate plate={pass.plate} />} />
          <Divider />
        </>
      )}
      {state === 'not_yet_valid' && (
        <>
          <DetailRow label={t('passes.validFrom')} value={formatInstant(pass.validFrom)} />
          <Divider />
        </>
      )}
      <DetailRow
        label={t('passes.validTo')}
        value={pass.validTo ? formatEnd(pass.validTo) : t('passes.noEnd')}
      />
      {!!pass.schedule && (
        <>
          <Divider />
          <DetailRow label={t('passes.schedule.label')} value={formatSchedule(pass.schedule)} />
        </>
      )}
      {isUsable(state) && !!town && !!(town.address ?? town.directions) && (
        <View className="gap-0.5 bg-inset px-4 py-3.5">
          {!!town.address && <Text variant="label">{town.address}</Text>}
          {!!town.directions && <Text variant="meta">{town.directions}</Text>}
        </View>
      )}
    </Card>
  );
}
