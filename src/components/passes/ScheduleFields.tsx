import Moon from 'lucide-react-native/icons/moon';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Text } from '@/components/ui/content/Text';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { PickerField } from '@/components/ui/fields/PickerField';
import { Notice } from '@/components/ui/states/Notice';
import type { PassFormValues } from '@/hooks/passes/usePassForm';
import { usePassText } from '@/hooks/passes/usePassText';
import { mergeClasses } from '@/utils/classNames';
import { listTimes } from '@/utils/dates';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const TIME_OPTIONS = listTimes(30).map((time) => ({ value: time, label: time }));

export function ScheduleFields({ control }: { control: Control<PassFormValues> }) {
  const { t } = useTranslation();
  const { formatWeekday } = usePassText();
  const [hours, { startTime, endTime }] = useWatch({ control, name: ['hours', 'schedule'] });
  const {
    field: { value: weekdays, onChange },
  } = useController({ control, name: 'schedule.weekdays' });

  /** The last chosen day stays, because a pass needs one. */
  function toggleWeekday(weekday: number): void {
    const otherDays = weekdays.filter((day) => day !== weekday);
    onChange(
      weekdays.includes(weekday) && otherDays.length > 0 ? otherDays : [...otherDays, weekday],
    );
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="hours"
        label={t('passes.schedule.label')}
        options={[
          { value: 'always', label: t('passes.schedule.always') },
          { value: 'weekly', label: t('passes.schedule.weekly') },
        ]}
      />
      {hours === 'weekly' && (
        <>
          <View className="flex-row gap-1">
            {WEEKDAYS.map((weekday) => {
              const isChosen = weekdays.includes(weekday);
              return (
                <Touchable
                  key={weekday}
                  role="checkbox"
                  aria-checked={isChosen}
                  onPress={() => toggleWeekday(weekday)}
                  className={mergeClasses(
                    'min-h-12 flex-1 items-center justify-center rounded-xl',
                    isChosen ? 'bg-foreground' : 'bg-inset',
                  )}
                >
                  <Text
                    variant="label"
                    color={isChosen ? 'background' : 'foreground'}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                  >
                    {formatWeekday(weekday)}
                  </Text>
                </Touchable>
              );
            })}
          </View>
          <View className="flex-row gap-2">
            {(['startTime', 'endTime'] as const).map((name) => (
              <View key={name} className="flex-1">
                <PickerField
                  control={control}
                  name={`schedule.${name}`}
                  label={t(`passes.schedule.${name}`)}
                  options={TIME_OPTIONS}
                />
              </View>
            ))}
          </View>
          {endTime <= startTime && (
            <Notice icon={Moon} message={t('passes.schedule.overnight', { time: endTime })} />
          )}
        </>
      )}
    </>
  );
}
