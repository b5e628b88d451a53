import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { getPlanPosition } from '../../domain/plan/booths';
import type { Hall } from '../../domain/show/hall';
import { Banner, SCREEN_MARGIN, spacing } from '../../ui';
import { StartVisitBar } from '../activeVisit';
import { ExhibitorRow, formatHallName } from '../exhibitors';
import { PlanSheet } from './PlanSheet';

interface ExhibitorSheetProps {
  exhibitor: Exhibitor;
  hall: Hall;
  onSetPosition: () => void;
  onBack?: () => void;
  onClose: () => void;
}

export function ExhibitorSheet({
  exhibitor,
  hall,
  onSetPosition,
  ...sheetProps
}: ExhibitorSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnPlan = getPlanPosition(exhibitor, hall) !== null;
  const detailsAction = {
    label: t('floorPlan.booth.details'),
    onPress: () => navigation.navigate('ExhibitorDetail', { exhibitorId: exhibitor.id }),
  };
  return (
    <PlanSheet
      {...sheetProps}
      title={t('floorPlan.booth.title', { code: exhibitor.boothCode }).trim()}
      action={{
        label: t(isOnPlan ? 'floorPlan.position.move' : 'floorPlan.position.set'),
        onPress: onSetPosition,
      }}
      footer={<StartVisitBar exhibitor={exhibitor} secondaryAction={detailsAction} />}
    >
      <ScrollView alwaysBounceVertical={false}>
        <ExhibitorRow exhibitor={exhibitor} />
        {!isOnPlan && (
          <Banner
            tone={exhibitor.position ? 'warning' : 'neutral'}
            message={
              exhibitor.position
                ? t('floorPlan.position.outside', { hall: formatHallName(t, hall.name) })
                : t('floorPlan.position.missing')
            }
            style={styles.banner}
          />
        )}
      </ScrollView>
    </PlanSheet>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.md },
});
