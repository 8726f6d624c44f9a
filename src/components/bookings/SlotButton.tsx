import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Text } from '@/components/ui/content/Text';
import type { ColorToken } from '@/constants/theme';
import { getSlotState, type SlotState } from '@/domain/bookings/slots';
import { useCalendar } from '@/hooks/useCalendar';
import type { SlotResponse } from '@/http/generated/api.schemas';
import { mergeClasses } from '@/utils/classNames';

const STYLES: Record<SlotState | 'selected', { className: string; color: ColorToken }> = {
  free: { className: 'border-border bg-surface', color: 'foreground' },
  selected: { className: 'border-foreground bg-foreground', color: 'background' },
  taken: { className: 'border-inset bg-inset', color: 'muted' },
  mine: { className: 'border-success-tint bg-success-tint', color: 'success' },
  maintenance: { className: 'border-warning-tint bg-warning-tint', color: 'warning' },
};

interface SlotButtonProps {
  slot: SlotResponse;
  isSelected: boolean;
  onPress: () => void;
}

export function SlotButton({ slot, isSelected, onPress }: SlotButtonProps) {
  const { t } = useTranslation();
  const time = useCalendar().formatTime(slot.start);
  const state = getSlotState(slot);
  const stateLabel = state === 'free' ? undefined : t(`bookings.slotStates.${state}`);
  const { className, color } = STYLES[isSelected ? 'selected' : state];

  return (
    <Touchable
      role="radio"
      aria-label={stateLabel ? `${time}, ${stateLabel}` : time}
      aria-checked={isSelected}
      disabled={state !== 'free'}
      onPress={onPress}
      className={mergeClasses(
        'min-h-[52px] grow items-center justify-center rounded-xl border py-1',
        className,
      )}
    >
      <Text variant={state === 'taken' ? 'body' : 'label'} color={color}>
        {time}
      </Text>
      {!!stateLabel && (
        <Text color={color} className="text-[12px] leading-[16px]">
          {stateLabel}
        </Text>
      )}
    </Touchable>
  );
}
