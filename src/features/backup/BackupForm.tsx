import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { observeShowSummaries } from '../../database/showSummaries';
import type { BackupScope } from '../../domain/backup/backup';
import { useAction, useQuery } from '../../hooks';
import { formatDateRange, joinDetails, useInterfaceLanguage } from '../../i18n';
import {
  Banner,
  BottomBar,
  Button,
  Card,
  ListGroup,
  ScrollScreen,
  SelectField,
  spacing,
  Text,
} from '../../ui';
import { useOptionPicker } from '../optionPicker';
import { AudioOptionRow } from './AudioOptionRow';
import type { BackupFailure } from './useBackupTask';

interface BackupFormProps {
  scope: BackupScope;
  failure: BackupFailure | null;
  onChange: (changes: Partial<BackupScope>) => void;
  onSubmit: () => void;
}

export function BackupForm({ scope, failure, onChange, onSubmit }: BackupFormProps) {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const pickOption = useOptionPicker();
  const summaries = useQuery(observeShowSummaries) ?? [];
  const options = [
    {
      value: null,
      label: t('backup.create.everything'),
      description: t('backup.create.everythingDescription'),
    },
    ...summaries.map(({ show, visitCount }) => ({
      value: show.id,
      label: show.name,
      description: joinDetails([
        formatDateRange(show.startDate, show.endDate, language),
        t('shows.counts.visits', { count: visitCount }),
      ]),
    })),
  ];

  const pickShow = useAction(async () => {
    const title = t('backup.create.scope');
    const showId = await pickOption<string | null>({ title, options, selectedValue: scope.showId });
    if (showId !== undefined) onChange({ showId });
  });

  const canSplit = failure?.code === 'archiveTooLarge' && scope.showId === null;
  const footer = (
    <BottomBar variant="plain">
      <Button icon={Share} label={t('backup.create.submit')} onPress={() => onSubmit()} />
    </BottomBar>
  );

  return (
    <ScrollScreen footer={footer}>
      {failure ? (
        <Banner
          tone="danger"
          title={failure.title}
          message={failure.message}
          action={canSplit ? { label: t('backup.chooseShow'), onPress: pickShow } : undefined}
        />
      ) : (
        <Card variant="inverse" style={styles.introduction}>
          <Text role="heading" variant="title" color="textOnInverse">
            {t('backup.create.heading')}
          </Text>
          <Text color="textSecondaryOnInverse">{t('backup.create.message')}</Text>
        </Card>
      )}
      <SelectField
        label={t('backup.create.scope')}
        value={options.find(({ value }) => value === scope.showId)?.label ?? ''}
        onPress={pickShow}
      />
      <ListGroup role="radiogroup">
        {[true, false].map((includesAudio) => (
          <AudioOptionRow
            key={`${scope.showId}:${includesAudio}`}
            showId={scope.showId}
            includesAudio={includesAudio}
            isSelected={includesAudio === scope.includesAudio}
            onSelect={() => onChange({ includesAudio })}
          />
        ))}
      </ListGroup>
      <Text variant="footnote" color="textSecondary" style={styles.note}>
        {t('backup.create.privacy')}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  note: { paddingHorizontal: spacing.xs },
});
