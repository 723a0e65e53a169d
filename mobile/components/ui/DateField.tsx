import type { CalendarDate } from '@shanko/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { DatePicker } from './DatePicker';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { PickerDisplay } from './PickerDisplay';

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  /** Called with null when the date is cleared. */
  onChange: (date: CalendarDate | null) => void;
  /** The calendar also opens on this date while there is no value. */
  minimumDate: CalendarDate;
  error?: string;
  /** Shortcuts, such as chips, between the label and the field. */
  children?: ReactNode;
}

export function DateField({
  label,
  value,
  onChange,
  minimumDate,
  error,
  children,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const valueText = value ? formatDate(value) : t('chooseDate');
  return (
    <Field label={label} error={error}>
      {children}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <DatePicker
            label={label}
            valueText={valueText}
            value={value || null}
            minimumDate={minimumDate}
            onChange={onChange}
          >
            <PickerDisplay
              icon="calendar"
              text={valueText}
              isPlaceholder={!value}
              hasError={Boolean(error)}
            />
          </DatePicker>
        </View>
        {value ? (
          <IconButton icon="x" label={t('clearDate')} onPress={() => onChange(null)} />
        ) : null}
      </View>
    </Field>
  );
}
