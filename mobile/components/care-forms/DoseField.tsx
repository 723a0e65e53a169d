import { toAsciiDigits } from '@shanko/domain';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useValidationMessage } from '../../hooks/useValidationMessage';
import { suggestMedicineOptions } from '../../services/care/suggestions';
import { Chip, Field, TextField } from '../ui';
import { useCareFormContext } from './CareFormContext';
import { OptionChips } from './OptionChips';
import type { MedicineFieldProps } from './service-field-props';

// Morning + noon + night, as prescriptions are written in Bangladesh.
const DOSE_PATTERNS = ['1+0+1', '1+1+1', '0+0+1'];

export function DoseField({ control, index }: MedicineFieldProps): ReactElement {
  const { t } = useTranslation('careForms');
  const { history } = useCareFormContext();
  const name = `medicines.${index}.dose` as const;
  const {
    field: { value: dose, onChange },
    fieldState,
  } = useController({ control, name });
  const medicineName = useWatch({ control, name: `medicines.${index}.name` });
  const error = useValidationMessage(fieldState.error);
  const [isOtherChosen, setIsOtherChosen] = useState(false);

  const options = [...DOSE_PATTERNS, ...suggestMedicineOptions(history, 'dose', medicineName)];
  const isFreeText = isOtherChosen || (dose !== '' && !options.includes(toAsciiDigits(dose)));

  function chooseOption(option: string): void {
    setIsOtherChosen(false);
    onChange(option);
  }

  return (
    <Field
      label={t('medicine.dose')}
      error={error && !isFreeText ? t('medicine.chooseDose') : error}
    >
      <View role="group" aria-label={t('medicine.dose')} className="flex-row flex-wrap gap-1.5">
        <OptionChips options={options} value={isFreeText ? '' : dose} onChoose={chooseOption} />
        <Chip
          label={t('medicine.otherDose')}
          selected={isFreeText}
          onPress={() => setIsOtherChosen(true)}
        />
      </View>
      {isFreeText && (
        <TextField
          label={t('medicine.dose')}
          hideLabel
          placeholder={t('medicine.dosePlaceholder')}
          value={dose}
          error={error}
          hideError
          autoFocus={isOtherChosen}
          onFocus={() => setIsOtherChosen(true)}
          onChangeText={onChange}
        />
      )}
    </Field>
  );
}
