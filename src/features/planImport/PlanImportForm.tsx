import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Hall } from '../../domain/show/hall';
import { useCloseSheet } from '../../hooks';
import { Banner, ProgressBar, SCREEN_MARGIN, SheetLayout, spacing, Text } from '../../ui';
import { PermissionBanner } from '../permissions';
import { HallField } from './HallField';
import { KeepPositionsField } from './KeepPositionsField';
import { RemovePlanRow } from './RemovePlanRow';
import { SourceRows } from './SourceRows';
import { useHallSelection } from './useHallSelection';
import { type PlanSource, useSavePlan } from './useSavePlan';

interface PlanImportFormProps {
  showId: string;
  halls: readonly Hall[];
  /** Null selects a new hall. */
  initialHallId: string | null;
}

export function PlanImportForm({ showId, halls, initialHallId }: PlanImportFormProps) {
  const { t } = useTranslation();
  const selection = useHallSelection(halls, initialHallId);
  const [shouldKeepPositions, setShouldKeepPositions] = useState(true);
  const { savePlan, progress, errorMessage, isCameraDenied } = useSavePlan();
  const closeSheet = useCloseSheet(selection.hasTypedName);
  const { hall } = selection;

  function selectSource(source: PlanSource) {
    const hallName = selection.validateHallName();
    if (hallName !== null) savePlan(source, { showId, hallName, shouldKeepPositions });
  }

  return (
    <SheetLayout
      title={t(hall?.planImagePath ? 'planImport.replaceTitle' : 'planImport.addTitle')}
      closeLabel={t('common.close')}
      onClose={closeSheet}
    >
      {progress === null ? (
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          {isCameraDenied && <PermissionBanner kind="camera" />}
          <HallField halls={halls} selection={selection} />
          {hall && (
            <KeepPositionsField
              hallId={hall.id}
              isChecked={shouldKeepPositions}
              onChange={setShouldKeepPositions}
            />
          )}
          <View style={styles.rows}>
            <SourceRows onSelect={selectSource} />
            {hall?.planImagePath ? <RemovePlanRow hall={hall} /> : null}
          </View>
        </>
      ) : (
        <View style={styles.progress}>
          <Text color="textSecondary">{t('planImport.saving')}</Text>
          <ProgressBar label={t('planImport.saving')} progress={progress} />
        </View>
      )}
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SCREEN_MARGIN },
  progress: { gap: spacing.md, paddingVertical: spacing.lg },
});
