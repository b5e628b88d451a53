import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  BottomBar,
  Button,
  createThemedStyles,
  IconButton,
  radii,
  SCREEN_MARGIN,
  shadows,
  spacing,
  Text,
} from '../../ui';
import { ActiveVisitBar } from '../activeVisit';

const DISMISS_DISTANCE = 48;
const SLIDE_TIMING = { duration: 200 };

interface PlanSheetProps {
  title: string;
  subtitle?: string;
  action?: { label: string; onPress: () => void };
  /** Applies the bottom safe-area inset. Defaults to the active visit. */
  footer?: ReactNode;
  children?: ReactNode;
  onBack?: () => void;
  onClose: () => void;
}

/** A non-modal sheet, so the plan above it stays interactive. Dragging its header down closes it. */
export function PlanSheet({
  title,
  subtitle,
  action,
  footer,
  children,
  onBack,
  onClose,
}: PlanSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const offsetY = useSharedValue(DISMISS_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted && translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, slideStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.grabber} />
          <View style={styles.header}>
            {onBack && (
              <IconButton
                icon={ChevronLeft}
                label={t('floorPlan.booth.backToList')}
                onPress={onBack}
                style={styles.backButton}
              />
            )}
            <View style={styles.titles}>
              <Text role="heading" variant="headline" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="footnote" color="textSecondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {action && <Button {...action} variant="plain" size="small" />}
            <IconButton icon={X} label={t('common.close')} variant="neutral" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {children}
      {footer ?? (
        <BottomBar variant="plain" style={styles.footer}>
          <ActiveVisitBar isEmbedded />
        </BottomBar>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  grabber: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.sm,
  },
  backButton: { marginLeft: -spacing.md },
  titles: { flex: 1 },
  footer: { paddingTop: 0 },
}));
