import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useValidationMessage } from '../../hooks/useValidationMessage';
import { Field, FormTextField, Text } from '../ui';
import { FieldAnchor } from './FieldAnchor';
import type { ServiceFieldProps } from './service-field-props';

export function AgeField({ control }: ServiceFieldProps): ReactElement {
  const { t } = useTranslation('careForms');
  const { errors } = useFormState({ control, name: 'ageYears' });
  const error = useValidationMessage(errors.ageYears);
  return (
    <FieldAnchor name="ageYears">
      <Field error={error}>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="label">{t('service.age')}</Text>
            <Text variant="caption" tone="neutral">
              {t('service.ageHint')}
            </Text>
          </View>
          <FormTextField
            control={control}
            name="ageYears"
            label={t('service.age')}
            hideLabel
            hideError
            inputMode="numeric"
            selectTextOnFocus
            className="w-24"
          />
        </View>
      </Field>
    </FieldAnchor>
  );
}
