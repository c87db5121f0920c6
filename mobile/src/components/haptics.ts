import * as Haptics from 'expo-haptics';

export type HapticKind = 'selection' | 'success' | 'warning' | 'error';

const NOTIFICATION_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playHaptic(kind: HapticKind): void {
  void (kind === 'selection'
    ? Haptics.selectionAsync()
    : Haptics.notificationAsync(NOTIFICATION_TYPES[kind]));
}
