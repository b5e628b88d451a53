import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { observeFollowUp, updateFollowUp } from '../../database/followUps';
import { addIsoDays } from '../../domain/followUp/parseDeadline';
import type { IsoDate } from '../../domain/time/time';
import { useCloseSheet, useExclusiveAction, useQuery, useServices, useToday } from '../../hooks';
import { formatDate, useInterfaceLanguage } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { Button, Chip, SelectField, SheetLayout, spacing, Text } from '../../ui';

const PRESETS = [
  { name: 'today', dayCount: 0 },
  { name: 'tomorrow', dayCount: 1 },
  { name: 'nextWeek', dayCount: 7 },
] as const;

export function DueDateSheet({ navigation, route }: ScreenProps<'DueDate'>) {
  const { followUpId } = route.params;
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const today = useToday();
  const { database, platform } = useServices();
  const { DatePicker } = platform.views;
  const followUp = useQuery(observeFollowUp, followUpId);
  const dueDate = followUp?.dueDate;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const closeSheet = useCloseSheet(false);

  const [saveDueDate] = useExclusiveAction(async (date: IsoDate | null) => {
    await updateFollowUp(database, followUpId, { dueDate: date, isEdited: true });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <SheetLayout
      title={t('followUps.dueDate.title')}
      closeLabel={t('common.close')}
      onClose={closeSheet}
      footer={
        dueDate && (
          <Button
            variant="neutral"
            label={t('followUps.dueDate.remove')}
            onPress={() => saveDueDate(null)}
          />
        )
      }
    >
      <Text color="textSecondary" numberOfLines={3}>
        {followUp?.text}
      </Text>
      <View style={styles.presets}>
        {PRESETS.map(({ name, dayCount }) => {
          const date = addIsoDays(today, dayCount);
          return (
            <Chip
              key={name}
              label={t(`followUps.dueDate.presets.${name}`)}
              isSelected={date === dueDate}
              onPress={() => saveDueDate(date)}
            />
          );
        })}
      </View>
      <SelectField
        label={t('followUps.dueDate.date')}
        value={dueDate ? formatDate(dueDate, language) : t('followUps.dueDate.choose')}
        icon={Calendar}
        isExpanded={isCalendarOpen}
        onPress={() => setIsCalendarOpen(!isCalendarOpen)}
      />
      {isCalendarOpen && (
        <DatePicker
          value={dueDate ?? today}
          language={language}
          onSelect={saveDueDate}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
