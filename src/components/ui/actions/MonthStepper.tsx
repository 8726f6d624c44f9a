import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { MONTH_FORMAT } from '@/utils/dates';

import { IconButton } from './IconButton';

interface MonthStepperProps {
  month: string;
  minMonth?: string;
  maxMonth?: string;
  /** Adds arrows that move by a year, or to `minMonth` or `maxMonth` if that is nearer. */
  hasYearArrows?: boolean;
  onChange: (month: string) => void;
}

/** Shows a `YYYY-MM` month between two arrows, each labelled with the month that it opens. */
export function MonthStepper({
  month,
  minMonth,
  maxMonth,
  hasYearArrows,
  onChange,
}: MonthStepperProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();

  function addMonths(monthCount: number): string {
    return calendar.getMoment(month).add(monthCount, 'months').format(MONTH_FORMAT);
  }

  function clampMonth(newMonth: string): string {
    if (minMonth && newMonth < minMonth) {
      return minMonth;
    }
    return maxMonth && newMonth > maxMonth ? maxMonth : newMonth;
  }

  function getArrowProps(monthCount: number) {
    const limit = monthCount < 0 ? minMonth : maxMonth;
    return {
      variant: 'plain' as const,
      isDisabled: !!limit && (monthCount < 0 ? month <= limit : month >= limit),
      onPress: () => onChange(clampMonth(addMonths(monthCount))),
    };
  }

  return (
    <View className="flex-row items-center">
      {hasYearArrows && (
        <IconButton icon={ChevronsLeft} label={t('common.previousYear')} {...getArrowProps(-12)} />
      )}
      <IconButton
        icon={ChevronLeft}
        label={calendar.formatMonth(addMonths(-1))}
        {...getArrowProps(-1)}
      />
      <Text variant="header" aria-live="polite" className="flex-1 text-center">
        {calendar.formatMonth(month)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={calendar.formatMonth(addMonths(1))}
        {...getArrowProps(1)}
      />
      {hasYearArrows && (
        <IconButton icon={ChevronsRight} label={t('common.nextYear')} {...getArrowProps(12)} />
      )}
    </View>
  );
}
