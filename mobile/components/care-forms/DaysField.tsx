import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useValidationMessage } from '../../hooks/useValidationMessage';
import { suggestMedicineOptions } from '../../services/care/suggestions';
import { Field, TextField } from '../ui';
import { useCareFormContext } from './CareFormContext';
import { OptionChips } from './OptionChips';
import type { MedicineFieldProps } from './service-field-props';

const DEFAULT_DAY_COUNTS = ['5', '7', '3'];

export function DaysField({ control, index }: MedicineFieldProps): ReactElement {
  const { t } = useTranslation('careForms');
  const { history } = useCareFormContext();
  const name = `medicines.${index}.days` as const;
  const {
    field: { value: days, onChange },
    fieldState,
  } = useController({ control, name });
  const medicineName = useWatch({ control, name: `medicines.${index}.name` });
  const error = useValidationMessage(fieldState.error);

  const recordedDayCounts = suggestMedicineOptions(history, 'days', medicineName);
  const options = [...new Set([...recordedDayCounts, ...DEFAULT_DAY_COUNTS])]
    .slice(0, DEFAULT_DAY_COUNTS.length)
    .sort((first, second) => Number(first) - Number(second));

  return (
    <Field label={t('medicine.days')} error={error}>
      <View
        role="group"
        aria-label={t('medicine.days')}
        className="flex-row flex-wrap items-center gap-1.5"
      >
        <OptionChips options={options} value={days} onChoose={onChange} />
        <TextField
          label={t('medicine.days')}
          hideLabel
          placeholder={t('medicine.daysPlaceholder')}
          inputMode="numeric"
          selectTextOnFocus
          value={days}
          error={error}
          hideError
          onChangeText={onChange}
          className="min-w-20 flex-1"
        />
      </View>
    </Field>
  );
}
