import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipBar } from '@/components/ui/actions/ChipBar';
import { DayPicker } from '@/components/ui/fields/DayPicker';
import type { Period } from '@/hooks/gate/useEntrySearch';
import { useCalendar } from '@/hooks/useCalendar';

const PRESETS = ['all', 'today', 'week', 'custom'] as const;
type Preset = (typeof PRESETS)[number];

interface PeriodFilterProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodFilter({ period, onChange }: PeriodFilterProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [preset, setPreset] = useState<Preset>('all');
  const today = calendar.getDay();

  function selectPreset(newPreset: Preset): void {
    const from = newPreset === 'today' ? today : calendar.addDays(today, -6);
    setPreset(newPreset);
    onChange(newPreset === 'all' ? {} : { from, to: today });
  }

  return (
    <>
      <ChipBar
        value={preset}
        onChange={selectPreset}
        options={PRESETS.map((value) => ({ value, label: t(`gate.log.periods.${value}`) }))}
      />
      {preset === 'custom' && (
        <View className="flex-row gap-2">
          <View className="flex-1">
            <DayPicker
              label={t('gate.log.from')}
              day={period.from ?? null}
              maxDay={period.to}
              onChange={(from) => onChange({ ...period, from })}
            />
          </View>
          <View className="flex-1">
            <DayPicker
              label={t('gate.log.to')}
              day={period.to ?? null}
              minDay={period.from}
              maxDay={today}
              onChange={(to) => onChange({ ...period, to })}
            />
          </View>
        </View>
      )}
    </>
  );
}
