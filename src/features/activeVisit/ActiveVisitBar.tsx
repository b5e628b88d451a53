import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { observeActiveVisitSummary } from '../../database/activeVisitSummary';
import { useObservableValue, useQuery, useServices } from '../../hooks';
import {
  BottomBar,
  createThemedStyles,
  Icon,
  Pressable,
  radii,
  shadows,
  spacing,
  Text,
} from '../../ui';
import { ElapsedTime } from './ElapsedTime';

interface ActiveVisitBarProps {
  /** Omits the margins and the safe-area inset, for use inside a screen's own BottomBar. */
  isEmbedded?: boolean;
}

/** Opens the active visit. Renders nothing while no visit is active. */
export function ActiveVisitBar({ isEmbedded = false }: ActiveVisitBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const activeVisit = useQuery(observeActiveVisitSummary);
  const { recorder } = useServices();
  const recorderState = useObservableValue(recorder.state);
  if (!activeVisit) return null;

  const name = activeVisit.companyName ?? t('common.unnamedCompany');
  const status =
    recorderState.status !== 'idle' && recorderState.request.visitId === activeVisit.id
      ? recorderState.status
      : 'idle';
  const button = (
    <Pressable
      aria-label={t(`activeVisit.resume.${status}`, { name })}
      onPress={() => navigation.navigate('Visit', { visitId: activeVisit.id })}
      style={[styles.button, status === 'recording' && styles.recording]}
    >
      <View style={styles.text}>
        <Text variant="caption" color="textOnFill">
          {t(`activeVisit.status.${status}`)}
        </Text>
        <Text variant="headline" color="textOnFill" numberOfLines={1}>
          {name}
        </Text>
      </View>
      <ElapsedTime startedAt={activeVisit.startedAt} variant="headline" color="textOnFill" />
      <Icon icon={ChevronRight} color="textOnFill" />
    </Pressable>
  );
  return isEmbedded ? (
    button
  ) : (
    <BottomBar variant="plain" style={styles.bar}>
      {button}
    </BottomBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Without top padding, scrolling content is clipped at the button's edge.
  bar: { paddingTop: 0, paddingHorizontal: spacing.sm },
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.accentFill,
    boxShadow: shadows.floating,
  },
  recording: { backgroundColor: colors.dangerFill },
  text: { flex: 1 },
}));
