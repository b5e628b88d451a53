import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { observeActiveVisitSummary } from '../../database/activeVisitSummary';
import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { useQuery } from '../../hooks';
import { BottomBar, Button, spacing } from '../../ui';
import { ActiveVisitBar } from './ActiveVisitBar';
import { useStartVisit } from './useStartVisit';

interface StartVisitBarProps {
  exhibitor: Exhibitor;
  secondaryAction?: { label: string; onPress: () => void };
}

/** A screen footer with Start visit. While a visit is active, resuming it is the primary action. */
export function StartVisitBar({ exhibitor, secondaryAction }: StartVisitBarProps) {
  const { t } = useTranslation();
  const activeVisit = useQuery(observeActiveVisitSummary);
  const [startVisit, isPending] = useStartVisit();
  const canStart = activeVisit?.exhibitorId !== exhibitor.id;
  return (
    <BottomBar>
      {(canStart || secondaryAction) && (
        <View style={styles.actions}>
          {secondaryAction && (
            <Button {...secondaryAction} variant="neutral" style={!canStart && styles.wideButton} />
          )}
          {canStart && (
            <Button
              label={t('activeVisit.start')}
              variant={activeVisit ? 'secondary' : 'primary'}
              isLoading={isPending}
              onPress={() => startVisit(exhibitor)}
              style={styles.wideButton}
            />
          )}
        </View>
      )}
      <ActiveVisitBar isEmbedded />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  wideButton: { flex: 1 },
});
