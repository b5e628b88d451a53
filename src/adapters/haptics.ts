import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Logger } from '../platform/device';
import type { HapticEffect, Haptics } from '../platform/systemUi';

const EFFECT_PLAYERS: Readonly<Record<HapticEffect, () => Promise<void>>> = {
  selection: () => selectionAsync(),
  recordingStart: () => impactAsync(ImpactFeedbackStyle.Medium),
  recordingStop: () => impactAsync(ImpactFeedbackStyle.Rigid),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createHaptics(logger: Logger): Haptics {
  return {
    playEffect(effect) {
      EFFECT_PLAYERS[effect]().catch((error: unknown) =>
        logger.logError(`playEffect(${effect}) failed`, error),
      );
    },
  };
}
