import { addCalendarDays } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useValidationMessage } from '../../hooks/useValidationMessage';
import { useTimeStore } from '../../stores/time-store';
import { Chip, ChipGroup, DateField } from '../ui';
import { FieldAnchor } from './FieldAnchor';
import type { ServiceFieldProps } from './service-field-props';

const FOLLOW_UP_DAY_COUNTS = [3, 7, 14, 30];

export function FollowUpField({ control }: ServiceFieldProps): ReactElement {
  const { t } = useTranslation(['careForms', 'common']);
  const today = useTimeStore((state) => state.today);
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'followUpDate' });
  const error = useValidationMessage(fieldState.error);

  return (
    <FieldAnchor name="followUpDate">
      <DateField
        label={t('common:optionalLabel', { label: t('service.followUp') })}
        value={value ?? null}
        minimumDate={addCalendarDays(today, 1)}
        error={error}
        onChange={onChange}
      >
        <ChipGroup label={t('service.followUpAfter')}>
          {FOLLOW_UP_DAY_COUNTS.map((count) => {
            const date = addCalendarDays(today, count);
            return (
              <Chip
                key={count}
                label={t('common:days', { count })}
                selected={date === value}
                onPress={() => onChange(date)}
              />
            );
          })}
        </ChipGroup>
      </DateField>
    </FieldAnchor>
  );
}
