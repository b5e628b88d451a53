import Cloud from 'lucide-react-native/icons/cloud';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { observeSettings } from '../../database/settings';
import type { Settings } from '../../domain/settings/settings';
import { getLocalDate } from '../../domain/time/time';
import { useQuery, useServices } from '../../hooks';
import { formatDate, useInterfaceLanguage } from '../../i18n';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  SectionHeader,
  spacing,
  Text,
  TextField,
  useTheme,
} from '../../ui';
import { useCloudSummarySettings } from './useCloudSummarySettings';

function CloudSummaryForm({ settings }: { settings: Settings }) {
  const { isCloudSummaryEnabled, consentAt } = settings;
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const { clock } = useServices().platform;
  const { colors } = useTheme();
  const [initialUrl] = useState(settings.backendUrl);
  const { errorCode, isReachable, isTesting, saveUrl, setEnabled, testConnection } =
    useCloudSummarySettings(initialUrl);
  const date =
    consentAt && formatDate(getLocalDate(consentAt, clock.getUtcOffsetMinutes()), language);

  return (
    <ListGroup>
      <ListRow
        icon={Cloud}
        title={t('cloudSummary.settings.toggle')}
        subtitle={
          date ? t('cloudSummary.settings.enabled', { date }) : t('cloudSummary.settings.disabled')
        }
        trailing={
          <Switch
            aria-label={t('cloudSummary.settings.toggle')}
            value={isCloudSummaryEnabled}
            onValueChange={setEnabled}
            hitSlop={spacing.md}
            thumbColor={colors.textOnFill}
            trackColor={{ false: colors.borderStrong, true: colors.accentFill }}
          />
        }
      />
      <View style={styles.form}>
        <Text variant="footnote" color="textSecondary">
          {t('cloudSummary.settings.description')}
        </Text>
        <TextField
          label={t('cloudSummary.settings.address')}
          placeholder={t('cloudSummary.settings.addressPlaceholder')}
          defaultValue={initialUrl}
          error={errorCode ? t(`cloudSummary.settings.addressErrors.${errorCode}`) : undefined}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={saveUrl}
        />
        {isCloudSummaryEnabled && (
          <Text variant="footnote" color="textSecondary">
            {t('cloudSummary.settings.addressHint')}
          </Text>
        )}
        <Button
          variant="secondary"
          size="small"
          label={t('cloudSummary.settings.testConnection')}
          isLoading={isTesting}
          onPress={() => testConnection()}
        />
        {isReachable !== null && (
          <Banner
            tone={isReachable ? 'success' : 'danger'}
            message={t(
              `cloudSummary.settings.connection.${isReachable ? 'reachable' : 'unreachable'}`,
            )}
          />
        )}
      </View>
    </ListGroup>
  );
}

export function CloudSummarySection() {
  const { t } = useTranslation();
  const settings = useQuery(observeSettings);
  return (
    <View>
      <SectionHeader title={t('cloudSummary.settings.title')} />
      {settings && <CloudSummaryForm settings={settings} />}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md, padding: spacing.lg } });
