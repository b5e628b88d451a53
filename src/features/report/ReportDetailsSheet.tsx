import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { observeSettings, updateSettings } from '../../database/settings';
import { observeShow, updateShow } from '../../database/shows';
import type { Settings } from '../../domain/settings/settings';
import type { Show } from '../../domain/show/show';
import { useAction, useCloseSheet, useQuery, useServices } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { Button, radii, SheetLayout, Skeleton, Text, TextField } from '../../ui';

const AUTHOR_FIELDS = ['authorName', 'department'] as const;

function DetailsFields({ show, settings }: { show: Show; settings: Settings }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const [initialValues] = useState({ ...settings, reportPurpose: show.reportPurpose });
  const saveSettings = useAction((changes: Partial<Settings>) => updateSettings(database, changes));
  const savePurpose = useAction((text: string) =>
    updateShow(database, show.id, { reportPurpose: text.trim() }),
  );

  return (
    <>
      <Text variant="footnote" color="textSecondary">
        {t('report.details.hint')}
      </Text>
      {AUTHOR_FIELDS.map((field) => (
        <TextField
          key={field}
          label={t(`report.details.${field}.label`)}
          placeholder={t(`report.details.${field}.placeholder`)}
          defaultValue={initialValues[field]}
          autoCapitalize="words"
          onChangeText={(text) => saveSettings({ [field]: text.trim() })}
        />
      ))}
      <TextField
        multiline
        label={t('report.details.purpose.label')}
        placeholder={t('report.details.purpose.placeholder')}
        defaultValue={initialValues.reportPurpose}
        onChangeText={savePurpose}
      />
    </>
  );
}

export function ReportDetailsSheet({ route }: ScreenProps<'ReportDetails'>) {
  const { t } = useTranslation();
  const show = useQuery(observeShow, route.params.showId);
  const settings = useQuery(observeSettings);
  const closeSheet = useCloseSheet(false);

  return (
    <SheetLayout
      title={t('report.details.title')}
      closeLabel={t('common.close')}
      onClose={closeSheet}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      {show && settings ? (
        <DetailsFields show={show} settings={settings} />
      ) : (
        <Skeleton height={300} radius={radii.card} />
      )}
    </SheetLayout>
  );
}
