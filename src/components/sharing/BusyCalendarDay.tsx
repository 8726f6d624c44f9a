import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { mergeClasses } from '@/utils/classNames';
import { joinMeta } from '@/utils/text';

interface BusyCalendarDayProps {
  day: string;
  isBusy: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function BusyCalendarDay({ day, isBusy, isSelected, onPress }: BusyCalendarDayProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isPast = day < calendar.getDay();
  const unselectedColor = isBusy ? 'warning' : 'foreground';
  return (
    <Touchable
      role="radio"
      aria-label={joinMeta(calendar.formatDay(day), isBusy && t('sharing.calendar.busy'))}
      aria-checked={isSelected}
      disabled={isPast}
      onPress={onPress}
      className="min-h-11 p-0.5"
    >
      <View
        className={mergeClasses(
          'grow items-center justify-center rounded-xl',
          isBusy && 'bg-warning-tint',
          isSelected && 'bg-foreground',
          isPast && 'opacity-35',
        )}
      >
        <Text color={isSelected ? 'background' : unselectedColor} className="font-medium">
          {calendar.getMoment(day).date()}
        </Text>
        {isBusy && (
          <View
            className={mergeClasses(
              'absolute bottom-1 size-1 rounded-full',
              isSelected ? 'bg-background' : 'bg-warning',
            )}
          />
        )}
      </View>
    </Touchable>
  );
}
