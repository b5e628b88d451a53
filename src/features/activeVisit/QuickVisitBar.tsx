import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { observeActiveVisitSummary } from '../../database/activeVisitSummary';
import { useQuery } from '../../hooks';
import { BottomBar, Button, IconButton } from '../../ui';
import { ActiveVisitBar } from './ActiveVisitBar';
import { useStartVisit } from './useStartVisit';

/** A screen footer that starts a visit without an exhibitor, beside any active visit. */
export function QuickVisitBar({ showId }: { showId: string }) {
  const { t } = useTranslation();
  const [startVisit] = useStartVisit();
  const activeVisit = useQuery(observeActiveVisitSummary);
  const action = {
    icon: Zap,
    label: t('activeVisit.quickVisit'),
    accessibilityHint: t('activeVisit.quickVisitHint'),
    onPress: () => startVisit({ showId }),
  };

  return (
    <BottomBar direction="row">
      <View style={styles.primaryAction}>
        {activeVisit ? <ActiveVisitBar isEmbedded /> : <Button {...action} />}
      </View>
      {activeVisit && <IconButton {...action} caption={action.label} />}
    </BottomBar>
  );
}

const styles = StyleSheet.create({ primaryAction: { flex: 1 } });
