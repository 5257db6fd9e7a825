import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback, HapticService } from '../types';

const FEEDBACK_EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: HapticService = {
  triggerFeedback(feedback) {
    // A device without a vibrator rejects, which must not fail the action.
    FEEDBACK_EFFECTS[feedback]().catch(() => undefined);
  },
};
