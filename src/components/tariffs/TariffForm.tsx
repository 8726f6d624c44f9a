import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getBillName, UTILITY_TILES } from '@/components/bills/billAppearance';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { PickerField } from '@/components/ui/fields/PickerField';
import { TextField } from '@/components/ui/fields/TextField';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { shiftPeriod } from '@/domain/bills/billRules';
import { hasNightRate, useTariffForm } from '@/hooks/tariffs/useTariffs';
import { useCalendar } from '@/hooks/useCalendar';
import { useResetHiddenField } from '@/hooks/useResetHiddenField';
import {
  MeterUtility,
  TariffBasis,
  type TariffResponse,
  Utility,
} from '@/http/generated/api.schemas';

import { ExemptHousesField } from './ExemptHousesField';

const MONTHS_EACH_WAY = 12;

interface TariffFormProps {
  /** The tariff to edit, or the one that a new rate follows. */
  tariff?: TariffResponse;
  isEdit?: boolean;
}

export function TariffForm({ tariff, isEdit = false }: TariffFormProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const form = useTariffForm(tariff, isEdit);
  const { control } = form;
  const [utility, basis, validFrom] = useWatch({
    control,
    name: ['utility', 'basis', 'validFrom'],
  });
  const isTwoZone = hasNightRate({ utility, basis });
  const hasMeters = utility in MeterUtility;
  useResetHiddenField(form, 'nightRate', isTwoZone);
  useResetHiddenField(form, 'basis', hasMeters || basis !== 'meter');
  const nearPeriods = Array.from({ length: 2 * MONTHS_EACH_WAY + 1 }, (_item, index) =>
    shiftPeriod(calendar, MONTHS_EACH_WAY - index),
  );

  return (
    <FormScreen
      form={form}
      title={t(isEdit ? 'billing.tariffs.edit' : 'billing.tariffs.create')}
      submitLabel={t('common.save')}
    >
      {tariff ? (
        <RowGroup>
          <Row {...UTILITY_TILES[tariff.utility]} title={getBillName(tariff)} />
        </RowGroup>
      ) : (
        <ChoiceField
          control={control}
          name="utility"
          label={t('bills.fields.utility')}
          options={Object.values(Utility).map((value) => ({
            value,
            label: t(`bills.utilities.${value}`),
          }))}
        />
      )}
      {!tariff && utility === 'other' && (
        <TextField
          control={control}
          name="label"
          label={t('billing.tariffs.label')}
          placeholder={t('billing.tariffs.labelPlaceholder')}
        />
      )}
      <ChoiceField
        control={control}
        name="basis"
        label={t('billing.tariffs.basis')}
        options={Object.values(TariffBasis)
          .filter((value) => hasMeters || value !== 'meter')
          .map((value) => ({ value, label: t(`billing.tariffs.bases.${value}`) }))}
      />
      <TextField
        control={control}
        name="rate"
        label={t('billing.tariffs.rate')}
        hint={t(`billing.tariffs.rateHints.${basis}`)}
        inputMode="decimal"
        placeholder="0,00"
      />
      {isTwoZone && (
        <TextField
          control={control}
          name="nightRate"
          label={t('billing.tariffs.nightRate')}
          hint={t('billing.tariffs.nightRateHint')}
          inputMode="decimal"
        />
      )}
      <PickerField
        control={control}
        name="validFrom"
        label={t('billing.tariffs.validFrom')}
        hint={t('billing.tariffs.publishedHint')}
        options={[...new Set([...nearPeriods, validFrom])].map((value) => ({
          value,
          label: calendar.formatMonth(value),
        }))}
      />
      <ExemptHousesField control={control} />
    </FormScreen>
  );
}
