import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../components/common/Button';

// The native pickers work in the phone's zone, so a calendar date goes in and out as local noon.
function toLocalNoon(date) {
  return date ? new Date(`${date}T12:00:00`) : undefined;
}

function toCalendarDate(localTime) {
  const parts = [localTime.getFullYear(), localTime.getMonth() + 1, localTime.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

function buildPickerOptions({ value, minimumDate, maximumDate }, onDate) {
  return {
    mode: 'date',
    value: toLocalNoon(value),
    minimumDate: toLocalNoon(minimumDate),
    maximumDate: toLocalNoon(maximumDate),
    onValueChange: (_, localTime) => onDate(toCalendarDate(localTime)),
  };
}

/** iOS reports every turn of the month and year wheels, and no press on the selected day. */
function InlineCalendar({ theme, language, onSelectionChange, onChange, ...dates }) {
  const { t } = useTranslation();
  return (
    <>
      <DateTimePicker
        {...buildPickerOptions(dates, onSelectionChange)}
        display="inline"
        locale={language}
        themeVariant={theme.scheme}
        accentColor={theme.colors.brandForeground}
      />
      <Button variant="tinted" label={t('common.done')} onPress={() => onChange(dates.value)} />
    </>
  );
}

/** The library's component would reset the open dialog on each render with new callbacks. */
function CalendarDialog({ onChange, onDismiss, ...dates }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...buildPickerOptions(dates, onChange), onDismiss }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/**
 * A calendar while it is mounted. `onChange` gets the confirmed date, and on iOS `onSelectionChange`
 * gets each date that is selected before that.
 */
export const DatePicker = Platform.OS === 'ios' ? InlineCalendar : CalendarDialog;
