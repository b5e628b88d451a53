import {
  addDays,
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  format,
  parseISO,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { DatePickerProps } from '../../src/platform/views';
import { useSystemColors } from './useSystemColors';

const DAYS_PER_WEEK = 7;
const CALENDAR_FORMATS = {
  en: { locale: enUS, monthPattern: 'MMMM yyyy' },
  ko: { locale: ko, monthPattern: 'yyyy년 M월' },
};

/** An inline calendar. Each day is a button labelled with its `yyyy-MM-dd` date. */
export function FakeDatePicker({ value, minimumDate = '', language, onSelect }: DatePickerProps) {
  const colors = useSystemColors();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const { locale, monthPattern } = CALENDAR_FORMATS[language];
  const gridStart = startOfWeek(month);

  return (
    <View style={styles.calendar}>
      <View style={styles.grid}>
        <Text style={[styles.month, { color: colors.text }]}>
          {format(month, monthPattern, { locale })}
        </Text>
        <CalendarButton
          label="Previous month"
          text="‹"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <CalendarButton label="Next month" text="›" onPress={() => setMonth(addMonths(month, 1))} />
      </View>
      <View style={styles.grid}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
          <Text
            key={index}
            style={[styles.column, styles.weekday, { color: colors.secondaryText }]}
          >
            {format(addDays(gridStart, index), 'EEE', { locale })}
          </Text>
        ))}
        {eachDayOfInterval({ start: gridStart, end: endOfMonth(month) }).map((day) => {
          const date = format(day, 'yyyy-MM-dd');
          if (day < month) return <View key={date} style={styles.column} />;
          return (
            <CalendarButton
              key={date}
              label={date}
              text={format(day, 'd')}
              isSelected={date === value}
              isDisabled={date < minimumDate}
              onPress={() => onSelect(date)}
            />
          );
        })}
      </View>
    </View>
  );
}

interface CalendarButtonProps {
  readonly label: string;
  readonly text: string;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

function CalendarButton({ label, text, isSelected, isDisabled, onPress }: CalendarButtonProps) {
  const colors = useSystemColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.column,
        styles.button,
        isSelected && { backgroundColor: colors.tint },
        isDisabled && styles.disabled,
      ]}
    >
      <Text style={[styles.buttonText, { color: isSelected ? colors.onTint : colors.text }]}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Seven 44 pt columns overflow a card's padding on a 360 pt screen.
  calendar: { width: '100%', minWidth: 7 * 44, alignSelf: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  column: { width: '14.28%' },
  month: { flex: 1, paddingLeft: 12, fontSize: 17, fontWeight: '600' },
  weekday: { paddingVertical: 4, fontSize: 12, fontWeight: '600', textAlign: 'center' },
  button: { height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
  buttonText: { fontSize: 18 },
  disabled: { opacity: 0.3 },
});
