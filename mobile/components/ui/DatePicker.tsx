import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { calendarDateSchema, type CalendarDate } from '@shanko/domain';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface DatePickerProps {
  label: string;
  /** The value as a screen reader should say it. */
  valueText: string;
  value: CalendarDate | null;
  minimumDate: CalendarDate;
  onChange: (date: CalendarDate) => void;
  children: ReactNode;
}

// The native pickers work in the device's time zone, as do parseISO and formatISO.
function toCalendarDate(localDate: Date): CalendarDate {
  return formatISO(localDate, { representation: 'date' });
}

function IosCalendar({
  value,
  minimumDate,
  onChange,
}: Pick<DatePickerProps, 'value' | 'minimumDate' | 'onChange'>): ReactElement {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(parseISO(value ?? minimumDate));
  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        locale={i18n.language}
        value={selectedDate}
        minimumDate={parseISO(minimumDate)}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button label={t('done')} onPress={() => onChange(toCalendarDate(selectedDate))} />
    </>
  );
}

function NativeDatePicker({
  label,
  valueText,
  value,
  minimumDate,
  onChange,
  children,
}: DatePickerProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      setIsSheetOpen(true);
      return;
    }
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value ?? minimumDate),
      minimumDate: parseISO(minimumDate),
      onValueChange: (_event, date) => onChange(toCalendarDate(date)),
    });
  }

  function confirmDate(date: CalendarDate): void {
    setIsSheetOpen(false);
    onChange(date);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        className="active:opacity-60"
      >
        {children}
      </Pressable>
      <Sheet visible={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <IosCalendar value={value} minimumDate={minimumDate} onChange={confirmDate} />
      </Sheet>
    </>
  );
}

function WebDatePicker({
  label,
  value,
  minimumDate,
  onChange,
  children,
}: DatePickerProps): ReactElement {
  return (
    <View>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        min={minimumDate}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => {
          if (calendarDateSchema.safeParse(target.value).success) onChange(target.value);
        }}
        className="absolute h-full w-full cursor-pointer opacity-0"
      />
    </View>
  );
}

/** Opens the platform's calendar when its children are pressed. */
export const DatePicker = Platform.OS === 'web' ? WebDatePicker : NativeDatePicker;
