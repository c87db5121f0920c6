import * as Haptics from 'expo-haptics';

type HapticKind = 'selection' | 'success' | 'error';

const NOTIFICATION_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playHaptic(kind: HapticKind): void {
  void (kind === 'selection'
    ? Haptics.selectionAsync()
    : Haptics.notificationAsync(NOTIFICATION_TYPES[kind]));
}
