import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { getErrorMessage, isLimitError } from '@/api/errors';
import { createThemedStyles, MAX_CONTENT_WIDTH, radii, spacing, type Tone } from '@/theme';

import { useModalStack } from './modalStack';
import { StatusDot } from './StatusPill';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
// Clears the tab bar and a screen's footer.
const BOTTOM_CLEARANCE = 84;

const useToastStore = create<{ toast: { message: string; tone: Tone } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, tone: Tone = 'neutral'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showRequestError(error: Error): void {
  // A plan limit opens the Paywall, which explains it.
  if (!isLimitError(error)) showToast(getErrorMessage(error), 'negative');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** A modal covers the app's own host, so the top modal renders one with `isInModal`. */
export function ToastHost({ isInModal = false }: { isInModal?: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottom = Math.max(insets.bottom + BOTTOM_CLEARANCE, keyboardHeight + spacing.md);
  const isCovered = useModalStack(({ modals }) => !isInModal && modals.length > 0);
  const toast = useToastStore((state) => (isCovered ? null : state.toast));

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {toast && (
        <View style={styles.toast}>
          {toast.tone !== 'neutral' && <StatusDot tone={toast.tone} />}
          <Text>{toast.message}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.control,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
}));
