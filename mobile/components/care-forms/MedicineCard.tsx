import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { suggestMedicineNames } from '../../services/care/suggestions';
import { Card, FormTextField, IconButton } from '../ui';
import { useCareFormContext } from './CareFormContext';
import { DaysField } from './DaysField';
import { DoseField } from './DoseField';
import { FieldAnchor } from './FieldAnchor';
import type { MedicineFieldProps } from './service-field-props';
import { SuggestionChips } from './SuggestionChips';

interface MedicineCardProps extends MedicineFieldProps {
  onRemove: () => void;
}

export function MedicineCard({ control, index, onRemove }: MedicineCardProps): ReactElement {
  const { t } = useTranslation('careForms');
  const { history, scroller } = useCareFormContext();
  const rowName = `medicines.${index}` as const;
  const name = `${rowName}.name` as const;
  const { value: typedText, onChange } = useController({ control, name }).field;
  const diagnosis = useWatch({ control, name: 'diagnosisText' });
  const number = index + 1;

  return (
    <FieldAnchor name={rowName}>
      <Card role="group" aria-label={t('medicine.numbered', { number })} className="gap-3">
        <FormTextField
          control={control}
          name={name}
          label={t('medicine.name')}
          autoCorrect={false}
          onFocus={() => void scroller.scrollToField(rowName)}
          trailing={
            <IconButton
              variant="plain"
              tone="neutral"
              icon="trash-2"
              label={t('medicine.remove', { number })}
              onPress={onRemove}
            />
          }
        />
        {typedText !== '' && (
          <SuggestionChips
            fieldLabel={t('medicine.name')}
            suggestions={suggestMedicineNames(history, { diagnosis, typedText })}
            onChoose={onChange}
          />
        )}

        <DoseField control={control} index={index} />
        <DaysField control={control} index={index} />
      </Card>
    </FieldAnchor>
  );
}
