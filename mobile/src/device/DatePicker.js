import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

// The native pickers work in the phone's zone, so a calendar date goes in and out as local noon.
function toLocalNoon(date) {
  return date ? new Date(`${date}T12:00:00`) : undefined;
}

function toCalendarDate(localTime) {
  const parts = [localTime.getFullYear(), localTime.getMonth() + 1, localTime.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** A calendar while it is mounted: inline on iOS, and a dialog on Android. */
export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  theme,
  language,
  onChange,
  onDismiss,
}) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={toLocalNoon(value)}
      minimumDate={toLocalNoon(minimumDate)}
      maximumDate={toLocalNoon(maximumDate)}
      locale={language}
      themeVariant={theme.scheme}
      accentColor={theme.colors.brand}
      onValueChange={(_, localTime) => onChange(toCalendarDate(localTime))}
      onDismiss={onDismiss}
    />
  );
}
