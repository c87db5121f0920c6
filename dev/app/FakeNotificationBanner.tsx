import { useEffect } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { useFakeNotification } from './fakePush';

const DISPLAY_DURATION_MS = 8000;

function dismissNotification(): void {
  useFakeNotification.setState(null, true);
}

/** Stands in for the system's notification, so it is drawn over the app and ignores its theme. */
export function FakeNotificationBanner() {
  const notification = useFakeNotification();

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(dismissNotification, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${notification.title}. ${notification.message}`}
      style={styles.banner}
      onPress={() => {
        dismissNotification();
        notification.open();
      }}
    >
      <Text style={styles.title}>{notification.title}</Text>
      <Text style={styles.message}>{notification.message}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    alignSelf: 'center',
    width: '94%',
    maxWidth: 420,
    gap: 2,
    padding: 14,
    borderRadius: 18,
    backgroundColor: '#39414f',
  },
  title: { color: '#ffffff', fontSize: 15, fontWeight: '600' },
  message: { color: '#ffffff', fontSize: 14 },
});
