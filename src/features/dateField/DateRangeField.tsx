import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { DateRange, IsoDate } from '../../domain/time/time';
import { useServices } from '../../hooks';
import { formatDate, useInterfaceLanguage } from '../../i18n';
import { SelectField, spacing } from '../../ui';

const BOUNDS = ['startDate', 'endDate'] as const;

interface DateRangeFieldProps {
  value: DateRange;
  onChange: (value: DateRange) => void;
}

/** Two date fields whose end never precedes the start. */
export function DateRangeField({ value, onChange }: DateRangeFieldProps) {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const { DatePicker } = useServices().platform.views;
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);

  function toggleBound(bound: keyof DateRange) {
    Keyboard.dismiss();
    setEditedBound(bound === editedBound ? null : bound);
  }

  function selectDate(bound: keyof DateRange, date: IsoDate) {
    const { startDate, endDate }: DateRange = { ...value, [bound]: date };
    setEditedBound(null);
    onChange({ startDate, endDate: endDate < startDate ? startDate : endDate });
  }

  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        {BOUNDS.map((bound) => (
          <View key={bound} style={styles.field}>
            <SelectField
              label={t(`common.${bound}`)}
              value={formatDate(value[bound], language, 'compact')}
              icon={Calendar}
              isExpanded={bound === editedBound}
              onPress={() => toggleBound(bound)}
            />
          </View>
        ))}
      </View>
      {editedBound && (
        <DatePicker
          key={editedBound}
          value={value[editedBound]}
          minimumDate={editedBound === 'endDate' ? value.startDate : undefined}
          language={language}
          onSelect={(date) => selectDate(editedBound, date)}
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
