import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { groupSlotsByDayPart } from '@/domain/bookings/slots';
import { useCalendar } from '@/hooks/useCalendar';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { SlotResponse } from '@/http/generated/api.schemas';

import { SlotButton } from './SlotButton';

interface SlotGridProps {
  slots: SlotResponse[];
  selectedSlot: SlotResponse | undefined;
  onSelect: (slot: SlotResponse) => void;
}

export function SlotGrid({ slots, selectedSlot, onSelect }: SlotGridProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const hasLargeText = useHasLargeText();

  if (slots.length === 0) {
    return (
      <EmptyState
        icon={CalendarClock}
        title={t('bookings.noSlots.title')}
        message={t('bookings.noSlots.message')}
      />
    );
  }
  return groupSlotsByDayPart(calendar, slots).map((group) => (
    <View key={group.name} className="gap-2">
      <SectionLabel label={t(`bookings.dayParts.${group.name}`)} />
      <View className="-mx-1 flex-row flex-wrap">
        {group.slots.map((slot) => (
          <View key={slot.start} className={hasLargeText ? 'w-1/2 p-1' : 'w-1/4 p-1'}>
            <SlotButton
              slot={slot}
              isSelected={slot.start === selectedSlot?.start}
              onPress={() => onSelect(slot)}
            />
          </View>
        ))}
      </View>
    </View>
  ));
}
