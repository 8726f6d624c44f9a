import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { shiftPeriod } from '@/hooks/bills/billRules';
import { useCalendar } from '@/hooks/useCalendar';

interface PeriodStepperProps {
  period: string;
  onChange: (period: string) => void;
}

export function PeriodStepper({ period, onChange }: PeriodStepperProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return (
    <View className="flex-row items-center">
      <Text aria-live="polite" variant="heading" className="flex-1">
        {calendar.formatMonth(period)}
      </Text>
      <IconButton
        icon={ChevronLeft}
        label={t('bills.town.previousMonth')}
        variant="plain"
        onPress={() => onChange(shiftPeriod(calendar, -1, period))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('bills.town.nextMonth')}
        variant="plain"
        onPress={() => onChange(shiftPeriod(calendar, 1, period))}
      />
    </View>
  );
}
