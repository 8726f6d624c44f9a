import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { MONTH_FORMAT } from '@/utils/dates';

import { IconButton } from './IconButton';

interface MonthStepperProps {
  month: string;
  minMonth?: string;
  maxMonth?: string;
  onChange: (month: string) => void;
}

/** Shows a `YYYY-MM` month between two arrows, each labelled with the month that it opens. */
export function MonthStepper({ month, minMonth, maxMonth, onChange }: MonthStepperProps) {
  const calendar = useCalendar();
  const previousMonth = calendar.getMoment(month).subtract(1, 'month').format(MONTH_FORMAT);
  const nextMonth = calendar.getMoment(month).add(1, 'month').format(MONTH_FORMAT);
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        label={calendar.formatMonth(previousMonth)}
        variant="plain"
        isDisabled={!!minMonth && month <= minMonth}
        onPress={() => onChange(previousMonth)}
      />
      <Text variant="header" aria-live="polite" className="flex-1 text-center">
        {calendar.formatMonth(month)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={calendar.formatMonth(nextMonth)}
        variant="plain"
        isDisabled={!!maxMonth && month >= maxMonth}
        onPress={() => onChange(nextMonth)}
      />
    </View>
  );
}
