import { MAX_MEDICINES_PER_SERVICE } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { suggestMedicineNames } from '../../services/care/suggestions';
import { Button, Field } from '../ui';
import { useCareFormContext } from './CareFormContext';
import { MedicineCard } from './MedicineCard';
import type { ServiceFieldProps } from './service-field-props';
import { SuggestionChips } from './SuggestionChips';

interface AddMedicineProps extends ServiceFieldProps {
  onAdd: (name: string) => void;
}

function AddMedicine({ control, onAdd }: AddMedicineProps): ReactElement {
  const { t } = useTranslation('careForms');
  const { history } = useCareFormContext();
  const [diagnosis, medicines] = useWatch({ control, name: ['diagnosisText', 'medicines'] });
  const excludedNames = medicines.map(({ name }) => name);
  return (
    <View className="-mb-2 gap-1">
      <SuggestionChips
        icon="plus"
        fieldLabel={t('service.medicines')}
        suggestions={suggestMedicineNames(history, { diagnosis, typedText: '', excludedNames })}
        onChoose={onAdd}
      />
      <Button
        variant="link"
        icon="plus-circle"
        label={t('medicine.add')}
        onPress={() => onAdd('')}
        className="self-start"
      />
    </View>
  );
}

export function MedicineList({ control }: ServiceFieldProps): ReactElement {
  const { t } = useTranslation(['careForms', 'common']);
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'medicines' });

  function addMedicine(name: string): void {
    append({ name, dose: '', days: '' }, { shouldFocus: name === '' });
  }

  return (
    <Field label={t('common:optionalLabel', { label: t('service.medicines') })}>
      <View className="gap-3">
        {rows.map((row, index) => (
          <MedicineCard
            key={row.id}
            control={control}
            index={index}
            onRemove={() => remove(index)}
          />
        ))}
        {rows.length < MAX_MEDICINES_PER_SERVICE && (
          <AddMedicine control={control} onAdd={addMedicine} />
        )}
      </View>
    </Field>
  );
}
