import Cloud from 'lucide-react-native/icons/cloud';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { observeSettings } from '../../database/settings';
import { getSummaryStatus } from '../../domain/summary/getSummaryStatus';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { useExclusiveAction, useObservableValue, useQuery, useServices } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import { Button, Icon, spacing, Text, useTheme } from '../../ui';

/** Names the summary's source and offers the cloud request that applies, if any. */
export function SummarySource({ record }: { record: VisitRecord }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { cloudSummary } = useServices();
  const language = useInterfaceLanguage();
  const isCloudEnabled = useQuery(observeSettings)?.isCloudSummaryEnabled ?? false;
  const isRequesting = useObservableValue(cloudSummary.requestingVisitIds).includes(
    record.visit.id,
  );
  const [regenerateSummary] = useExclusiveAction(() =>
    cloudSummary.regenerateSummary(record.visit.id),
  );
  const status = isRequesting ? 'requesting' : getSummaryStatus(record, language, isCloudEnabled);
  const color = status === 'outdated' ? 'targetText' : 'textSecondary';
  const icon = status === 'device' || status === 'eligible' ? ShieldCheck : Cloud;

  return (
    <View style={styles.row}>
      {isRequesting ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon icon={icon} size={14} color={color} />
      )}
      <Text aria-live="polite" variant="caption" color={color} style={styles.label}>
        {t(`summary.statuses.${status === 'eligible' ? 'device' : status}`)}
      </Text>
      {(status === 'eligible' || status === 'waiting' || status === 'outdated') && (
        <Button
          variant="secondary"
          size="small"
          label={t(`cloudSummary.actions.${status}`)}
          onPress={() => regenerateSummary()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm },
  label: { flex: 1 },
});
