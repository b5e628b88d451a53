import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../../platform/views';

/** parseISO and formatISO use the device's time zone, as the system picker does. */
export function DatePicker({ value, minimumDate, language, onSelect, onDismiss }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={language}
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      onValueChange={(_event, date) => onSelect(formatISO(date, { representation: 'date' }))}
      onDismiss={onDismiss}
    />
  );
}
