import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/** An inline calendar on iOS. On Android, mounting it opens the system dialog. */
export function DatePicker({ value, minimumDate, locale, onSelect, onDismiss }) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value}
      minimumDate={minimumDate}
      locale={locale}
      onValueChange={(_event, date) => onSelect(date)}
      onDismiss={onDismiss}
    />
  );
}
